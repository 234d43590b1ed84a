import type { Budget } from '../../storage/changes/budget';
import type { Change, RowChange } from '../../storage/changes/change';
import { createBatchCommitter, type CommitChunk } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import { requeueUndoneEntries } from '../../imports/queue/transitions';
import { runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import type { UndoRejection } from '../../domain/history/undo-rejection';
import { type Result, createRejection, createSuccess } from '../../foundation/errors/result';
import { listUndoableChunkIds, getHistoryChunk } from '../../domain/history/list-history-entries';
import { reverseDescription } from '../../storage/changes/change-description';
import { readStoredRow } from '../../domain/history/read-stored-row';
import { revertRowChanges } from '../../domain/history/row-changes';
import { planUndo } from './plan-undo';

type WrapCommand = (change: Change, runCommand: () => void) => void;

/**
 * Writes the previous values of history entry `historyEntryId` as a new change, which can be undone too. It yields between the
 * chunks of a batch. `wrapCommand` runs the writes of each chunk, as `guardClosedAccounts` does.
 */
export function undoHistoryEntry(
  budget: Budget,
  historyEntryId: number,
  wrapCommand?: WrapCommand,
): Promise<Result<void, UndoRejection>> {
  return runStepsInChunks(createUndoTask(budget, historyEntryId, wrapCommand), 1, undefined);
}

/** Resolves with the reason why an undo of history entry `historyEntryId` would be rejected now, or with null. */
export function findUndoRejection(
  database: Database,
  signal: AbortSignal | undefined,
  historyEntryId: number,
): Promise<UndoRejection | null> {
  return runStepsInChunks(checkChunks(database, listUndoableChunkIds(database, historyEntryId)), 1, signal);
}

function* createUndoTask(
  budget: Budget,
  historyEntryId: number,
  wrapCommand: WrapCommand = (_change, runCommand) => runCommand(),
): SteppedTask<Result<void, UndoRejection>> {
  const { database } = budget;
  const chunkIds = listUndoableChunkIds(database, historyEntryId);
  const rejection = chunkIds.length === 1 ? null : yield* checkChunks(database, chunkIds);
  if (rejection !== null) {
    return createRejection(rejection);
  }
  let commitChunk: CommitChunk | undefined;
  for (const [index, chunkId] of chunkIds.entries()) {
    if (chunkIds.length > 1) {
      yield;
    }
    const chunk = getHistoryChunk(database, chunkId);
    const plan = planUndo(database, chunk);
    if (!plan.isOk) {
      return index === 0 ? plan : createRejection('partlyUndone');
    }
    commitChunk ??= createBatchCommitter(budget, reverseDescription(chunk.description));
    commitChunk((change) => {
      wrapCommand(change, () => revertRowChanges(change, plan.value));
      database.runStatement('UPDATE client_history SET is_undone = 1 WHERE id = ?', [chunkId]);
      requeueUndoneEntries(database, chunkId);
    });
  }
  return createSuccess();
}

/**
 * Returns the first rejection among `chunkIds`, which are ordered newest first. It skips a chunk that writes or refers to a
 * row of a newer one, because that row has its expected values only after the newer chunk is undone.
 */
function* checkChunks(database: Database, chunkIds: readonly number[]): SteppedTask<UndoRejection | null> {
  const newerRowIds = new Set<unknown>();
  const dependsOnNewerRow = ({ table, rowId }: RowChange): boolean =>
    Object.values(readStoredRow(database, table, rowId)).some((value) => newerRowIds.has(value));
  for (const [index, chunkId] of chunkIds.entries()) {
    if (index > 0) {
      yield;
    }
    const chunk = getHistoryChunk(database, chunkId);
    const plan = chunk.rowChanges.some(dependsOnNewerRow) ? null : planUndo(database, chunk);
    if (plan !== null && !plan.isOk) {
      return plan.rejection;
    }
    chunk.rowChanges.forEach(({ rowId }) => newerRowIds.add(rowId));
  }
  return chunkIds.length === 0 ? 'alreadyUndone' : null;
}
