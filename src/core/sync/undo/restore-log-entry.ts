import { listBrokenTransactions, listRelatedTransactionIds } from '../../domain/history/list-broken-transactions';
import { findLogEntry, type LogEntry } from '../../domain/history/log/log-entry';
import { readWithRevertedRows, revertRowChanges } from '../../domain/history/row-changes';
import type { UndoRejection } from '../../domain/history/undo-rejection';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Change, RowChange } from '../../storage/changes/change';
import type { Timestamp } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { planRevert } from './plan-undo';

/** Selects a deleted transaction whose bank record has been imported again, as another row with a later message. */
const REIMPORTED_SQL = `
  SELECT 1 FROM transactions deleted CROSS JOIN transactions other ON other.financial_id = deleted.financial_id
  WHERE deleted.id IN (${VALUE_LIST_SQL}) AND +deleted.tombstone = 1
    AND +other.tombstone = 0 AND +other.acct = deleted.acct AND other.amount = deleted.amount
    AND EXISTS (SELECT 1 FROM messages_crdt
      WHERE dataset = 'transactions' AND "row" = other.id AND "column" = 'financial_id' AND +id > ?)`;

/** Returns whether History offers to restore the state before `entry`. An added row is deleted on its own screen. */
export function isRestorable({ table, action }: LogEntry): boolean {
  return action === 'edited' || action === 'deleted' || table.endsWith('_budgets');
}

/** Writes the previous values of the log entry at `timestamp`. */
export function restoreLogEntry(change: Change, timestamp: Timestamp): Result<void, UndoRejection> {
  const plan = planRestore(change.database, timestamp);
  if (!plan.isOk) {
    return plan;
  }
  revertRowChanges(change, plan.value);
  return createSuccess();
}

/** Resolves with the reason why `restoreLogEntry` would be rejected, or with null. It yields first, so a list can render. */
export async function findRestoreRejection(
  database: Database,
  signal: AbortSignal | undefined,
  timestamp: Timestamp,
): Promise<UndoRejection | null> {
  await yieldToEventLoop(signal);
  const plan = planRestore(database, timestamp);
  return plan.isOk ? null : plan.rejection;
}

function planRestore(database: Database, timestamp: Timestamp): Result<RowChange[], UndoRejection> {
  const entry = findLogEntry(database, timestamp);
  if (entry === null) {
    return createRejection('changedSince');
  }
  if (!entry.isComplete) {
    return createRejection('tooLarge');
  }
  if (entry.rowChanges.some(({ cells }) => cells.some((cell) => cell.isPreviousValueUnknown))) {
    return createRejection('previousValueUnknown');
  }
  const lastMessageId = Math.max(...entry.messageIds);
  const plan = planRevert(database, entry.rowChanges, lastMessageId);
  const rejection = plan.isOk ? findTransactionRejection(database, plan.value, lastMessageId) : null;
  return rejection === null ? plan : createRejection(rejection);
}

/**
 * Returns the reason why reverting `rowChanges` would duplicate or break a transaction. `planRevert` accepts any state that
 * existed before the writes, but a log entry can start in the middle of a slow action.
 */
function findTransactionRejection(
  database: Database,
  rowChanges: RowChange[],
  lastMessageId: number,
): UndoRejection | null {
  const transactionIds = listRelatedTransactionIds(database, rowChanges);
  if (transactionIds.length === 0) {
    return null;
  }
  if (database.selectRow(REIMPORTED_SQL, [JSON.stringify(transactionIds), lastMessageId]) !== null) {
    return 'importedAgain';
  }
  const existingKeys = new Set(listBrokenTransactions(database, transactionIds).map(({ key }) => key));
  const violations = readWithRevertedRows(database, rowChanges, () => listBrokenTransactions(database, transactionIds));
  return violations.find(({ key }) => !existingKeys.has(key))?.rejection ?? null;
}
