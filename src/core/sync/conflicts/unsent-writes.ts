import { restoreRows } from '../../storage/changes/apply-messages';
import type { Budget } from '../../storage/changes/budget';
import { Change, type RowChange } from '../../storage/changes/change';
import { removeMessages, type LoggedMessage } from '../../storage/changes/message-log';
import { addToOutbox, removeFromOutbox } from '../../storage/changes/outbox';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';

/** A write of a history entry, limited to the cells whose messages are in the outbox. */
export interface UnsentWrite extends RowChange {
  entryId: number;
  isUndone: boolean;
  /** The entry's unsent messages for this row. */
  messages: LoggedMessage[];
  /** The log id of the first of `messages`. The write was made without knowledge of any message with a higher id. */
  messageId: number;
}

export function getRowKey({ table, rowId }: { table: string; rowId: string }): string {
  return `${table}/${rowId}`;
}

/** Returns the unsent writes in their original order. It leaves out tags, which `discardDuplicateTags` handles. */
export function listUnsentWrites(database: Database): UnsentWrite[] {
  const outboxMessages = database.selectRows<LoggedMessage & { entryId: number }>(
    `SELECT id, timestamp, dataset, "row", "column", value, history_id AS entryId
     FROM client_outbox CROSS JOIN messages_crdt USING (timestamp) WHERE dataset != 'tags' ORDER BY id`,
  );
  const messagesByRow = Map.groupBy(outboxMessages, ({ entryId, dataset, row }) => `${entryId}/${dataset}/${row}`);
  const entries = database.selectRows<{ entryId: number; isUndone: Flag }>(
    `SELECT id AS entryId, is_undone AS isUndone FROM client_history
     WHERE id IN (SELECT history_id FROM client_outbox) ORDER BY id`,
  );
  return entries.flatMap(({ entryId, isUndone }) =>
    readRowChanges(database, entryId).flatMap((rowChange) => {
      const messages = messagesByRow.get(`${entryId}/${getRowKey(rowChange)}`) ?? [];
      const cells = rowChange.cells.filter((cell) => messages.some(({ column }) => column === cell.column));
      const messageId = messages[0]?.id ?? 0;
      return cells.length === 0 ? [] : { ...rowChange, cells, entryId, isUndone: isUndone === 1, messages, messageId };
    }),
  );
}

/**
 * Removes `writes` from the rows, the log, the outbox and the history, as if they had never been made. `writes` must
 * hold every unsent write to its rows, in their original order.
 */
export function retractWrites(database: Database, writes: readonly UnsentWrite[]): void {
  const messages = [...new Set(writes.flatMap((write) => write.messages))];
  removeFromOutbox(database, messages);
  removeMessages(database, messages);
  restoreRows(database, writes);
  for (const [entryId, entryWrites] of Map.groupBy(writes, (write) => write.entryId)) {
    const rowKeys = new Set(entryWrites.map(getRowKey));
    const remainingChanges = readRowChanges(database, entryId).filter((row) => !rowKeys.has(getRowKey(row)));
    storeRowChanges(database, entryId, remainingChanges);
  }
}

/** Runs `runCommand`, and adds its writes to the unsent history entry `entryId`. Call it inside a transaction. */
export function amendEntry(budget: Budget, entryId: number, runCommand: (change: Change) => void): void {
  const { database } = budget;
  const change = new Change(budget);
  runCommand(change);
  storeRowChanges(database, entryId, readRowChanges(database, entryId).concat(change.rowChanges));
  addToOutbox(database, entryId, change.timestamps);
}

function readRowChanges(database: Database, entryId: number): RowChange[] {
  const entry = database.selectRow<{ json: string }>(
    'SELECT row_changes AS json FROM client_history WHERE id = ? AND json_valid(row_changes)',
    [entryId],
  );
  return JSON.parse(entry?.json ?? '[]');
}

function storeRowChanges(database: Database, entryId: number, rowChanges: RowChange[]): void {
  database.runStatement('UPDATE client_history SET row_changes = ? WHERE id = ?', [
    JSON.stringify(rowChanges),
    entryId,
  ]);
}
