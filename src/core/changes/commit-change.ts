import { notifyCommit, type Budget } from './budget';
import { Change } from './change';
import { addToOutbox } from './outbox';

export interface CommittedChange<Result> {
  result: Result;
  /** Null when the command changed no synced row. */
  historyEntryId: number | null;
}

/**
 * The only write path. The rows, the message log, the outbox and the history entry are one SQLite transaction.
 * `description` is the entry's title in History, in the user's words and without amounts.
 */
export function commitChange<Result>(
  budget: Budget,
  description: string,
  runCommand: (change: Change) => Result,
): CommittedChange<Result> {
  const committedChange = budget.database.runTransaction(() => {
    const change = new Change(budget);
    const result = runCommand(change);
    return { result, historyEntryId: change.rowChanges.length === 0 ? null : recordChange(change, description) };
  });
  notifyCommit(budget, committedChange.historyEntryId === null ? 'device' : 'edit');
  return committedChange;
}

function recordChange({ database, time, rowChanges, timestamps }: Change, description: string): number {
  const latestEntry = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM client_history');
  const historyEntryId = (latestEntry?.id ?? 0) + 1;
  database.runStatement('INSERT INTO client_history (id, created_at, description, row_changes) VALUES (?, ?, ?, ?)', [
    historyEntryId,
    time,
    description,
    JSON.stringify(rowChanges),
  ]);
  addToOutbox(database, historyEntryId, timestamps);
  return historyEntryId;
}
