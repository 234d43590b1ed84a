import { notifyCommit, type Budget } from './budget';
import { Change } from './change';
import type { ChangeDescription } from './change-description';
import { addToOutbox } from './outbox';

export interface CommittedChange<Value> {
  result: Value;
  /** Null when the command changed no synced row. */
  historyEntryId: number | null;
}

/**
 * The only write path. The rows, the message log, the outbox and the history entry are one SQLite transaction.
 * `description` identifies the change in History.
 */
export function commitChange<Value>(
  budget: Budget,
  description: ChangeDescription,
  runCommand: (change: Change) => Value,
): CommittedChange<Value> {
  return createBatchCommitter(budget, description)(runCommand);
}

/** Like `commitChange`. `historyEntryId` is that of the whole batch, and null until a chunk has changed a synced row. */
export type CommitChunk = <Value>(runCommand: (change: Change) => Value) => CommittedChange<Value>;

/** Returns a function that commits the chunks of long work. Together they are one history entry with one undo. */
export function createBatchCommitter(budget: Budget, description: ChangeDescription): CommitChunk {
  let historyEntryId: number | null = null;
  return (runCommand) => {
    const { result, chunkId } = budget.database.runTransaction(() => {
      const change = new Change(budget);
      return { result: runCommand(change), chunkId: recordChange(change, description, historyEntryId) };
    });
    historyEntryId ??= chunkId;
    notifyCommit(budget, chunkId === null ? 'device' : 'edit');
    return { result, historyEntryId };
  };
}

/** Returns the id of the new row of `client_history`, or null when the change has no message. */
function recordChange(
  { database, time, rowChanges, timestamps, historyListeners }: Change,
  description: ChangeDescription,
  batchId: number | null,
): number | null {
  if (timestamps.length === 0) {
    return null;
  }
  const latestRow = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM client_history');
  const id = (latestRow?.id ?? 0) + 1;
  database.runStatement(
    'INSERT INTO client_history (id, batch_id, created_at, description, row_changes) VALUES (?, ?, ?, ?, ?)',
    [id, batchId, time, JSON.stringify(description), JSON.stringify(rowChanges)],
  );
  addToOutbox(database, id, timestamps);
  historyListeners.forEach((listener) => listener(id));
  return id;
}
