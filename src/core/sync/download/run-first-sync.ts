import { deferStoredSums } from '../../storage/changes/stored-sums';
import { TRANSACTION_INDEX_STATEMENTS } from '../../storage/budget-file/transaction-indexes';
import { toAppError } from '../../foundation/errors/app-error';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { SyncContext } from '../exchange/exchange-messages';
import { syncWithoutFinalCheckpoint } from '../exchange/sync-budget';

/**
 * Completes a stored snapshot, which nothing else may use until then. Its indexes and sums are built once after the
 * sync, which is cheaper than maintaining them for each chunk. Every step can be repeated after an interruption.
 */
export async function runFirstSync(context: SyncContext): Promise<void> {
  const { budget, signal } = context;
  const { database } = budget;
  await deferStoredSums(database, async () => {
    await syncWithoutFinalCheckpoint(context).catch(ignoreOutOfSyncError);
    await yieldToEventLoop(signal);
    for (const statement of TRANSACTION_INDEX_STATEMENTS) {
      await database.runUnflushedScriptAsync(statement);
      await yieldToEventLoop(signal);
    }
  });
  // Once the caller registers the copy, a power loss must not undo any of the unflushed commits above.
  await database.runCheckpoint();
  await yieldToEventLoop(signal);
}

/** The copy has every message that the server returns, and another download would end the same way. */
function ignoreOutOfSyncError(error: unknown): void {
  if (toAppError(error).code !== 'outOfSync') {
    throw error;
  }
}
