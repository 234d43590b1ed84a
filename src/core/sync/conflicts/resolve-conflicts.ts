// The server stores uploads in one order. Only the device that is later in that order resolves a conflict, so no two
// devices resolve the same one.
import { notifyCommit, type Budget } from '../../storage/changes/budget';
import type { Change, RowChange } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import { addToOutbox, type OutboxMessage } from '../../storage/changes/outbox';
import { readStoredRow, type StoredRow } from '../../domain/history/read-stored-row';
import { mergeRowChanges, revertRowChanges } from '../../domain/history/row-changes';
import { addConflictNotices, type Conflict } from './conflict-notices';
import { rebaseWrites } from './rebase-writes';
import { listUnsentWrites } from './unsent-writes';

/** Rebases the outbox. Call it only when every message of the server is received, which proves that it lacks these. */
export function rebaseUnsentChanges(budget: Budget): void {
  budget.database.runTransaction(() => addConflictNotices(budget, rebaseWrites(budget)));
  notifyCommit(budget, 'sync');
}

/**
 * Resolves the conflicts of `sentMessages` with an upload that reached the server just before them. They can no longer
 * be retracted, so this rebases them in a transaction that it rolls back, and writes the outcome as a new change.
 */
export function correctSentChanges(budget: Budget, sentMessages: readonly OutboxMessage[]): void {
  const { conflicts, mergedRows } = budget.database.runAndRollBack(() => previewRebase(budget, sentMessages));
  commitChange(budget, { type: 'mergeSentChanges' }, (change) => {
    // `mergedRows` includes the changes that are still unsent, which must not be merged again after this change.
    rebaseWrites(budget);
    mergedRows.forEach(({ write, row }) => writeMergedRow(change, write, row));
    addConflictNotices(budget, conflicts);
  });
}

function previewRebase(
  budget: Budget,
  sentMessages: readonly OutboxMessage[],
): { conflicts: Conflict[]; mergedRows: { write: RowChange; row: StoredRow }[] } {
  const { database } = budget;
  try {
    sentMessages.forEach(({ historyEntryId, timestamp }) => addToOutbox(database, historyEntryId, [timestamp]));
    const originalWrites = listUnsentWrites(database);
    const conflicts = rebaseWrites(budget);
    const writes = mergeRowChanges([...originalWrites, ...listUnsentWrites(database)]);
    const mergedRows = writes.map((write) => ({ write, row: readStoredRow(database, write.table, write.rowId) }));
    return { conflicts, mergedRows };
  } finally {
    database.clearCaches();
  }
}

function writeMergedRow(change: Change, write: RowChange, mergedRow: StoredRow): void {
  const { table, rowId, cells, isRelative } = write;
  if ('id' in mergedRow) {
    const values = Object.fromEntries(cells.map(({ column }) => [column, mergedRow[column]]));
    change.writeRows(table, [{ ...values, id: rowId }], { isRelative });
  } else if ('id' in readStoredRow(change.database, table, rowId)) {
    revertRowChanges(change, [write]);
  }
}
