import { restoreRows } from '../../storage/changes/apply-messages';
import type { Budget } from '../../storage/changes/budget';
import { Change, type RowChange } from '../../storage/changes/change';
import { removeMessages, type LoggedMessage } from '../../storage/changes/message-log';
import { addToOutbox, removeFromOutbox } from '../../storage/changes/outbox';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';

/** A write of a history entry, limited to the cells whose messages are in the outbox. */
export interface UnsentWrite extends RowChange {
  historyEntryId: number;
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
  const outboxMessages = database.selectRows<LoggedMessage & { historyEntryId: number }>(
    `SELECT id, timestamp, dataset, "row", "column", value, history_id AS historyEntryId
     FROM client_outbox CROSS JOIN messages_crdt USING (timestamp) WHERE dataset != 'tags' ORDER BY id`,
  );
  const messagesByRow = Map.groupBy(
    outboxMessages,
    ({ historyEntryId, dataset, row }) => `${historyEntryId}/${dataset}/${row}`,
  );
  const historyEntries = database.selectRows<{ historyEntryId: number; isUndone: Flag }>(
    `SELECT id AS historyEntryId, is_undone AS isUndone FROM client_history
     WHERE id IN (SELECT history_id FROM client_outbox) ORDER BY id`,
  );
  return historyEntries.flatMap(({ historyEntryId, isUndone }) =>
    readRowChanges(database, historyEntryId).flatMap((rowChange) => {
      const messages = messagesByRow.get(`${historyEntryId}/${getRowKey(rowChange)}`) ?? [];
      const cells = rowChange.cells.filter((cell) => messages.some(({ column }) => column === cell.column));
      const messageId = messages[0]?.id ?? 0;
      return cells.length === 0
        ? []
        : { ...rowChange, cells, historyEntryId, isUndone: isUndone === 1, messages, messageId };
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
  for (const [historyEntryId, changeWrites] of Map.groupBy(writes, (write) => write.historyEntryId)) {
    const rowKeys = new Set(changeWrites.map(getRowKey));
    const remainingChanges = readRowChanges(database, historyEntryId).filter((row) => !rowKeys.has(getRowKey(row)));
    storeRowChanges(database, historyEntryId, remainingChanges);
  }
}

/** Runs `runCommand`, and adds its writes to the unsent history entry `historyEntryId`. Call it inside a transaction. */
export function amendHistoryEntry(budget: Budget, historyEntryId: number, runCommand: (change: Change) => void): void {
  const { database } = budget;
  const change = new Change(budget);
  runCommand(change);
  storeRowChanges(database, historyEntryId, readRowChanges(database, historyEntryId).concat(change.rowChanges));
  addToOutbox(database, historyEntryId, change.timestamps);
}

function readRowChanges(database: Database, historyEntryId: number): RowChange[] {
  const row = database.selectRow<{ json: string }>(
    'SELECT row_changes AS json FROM client_history WHERE id = ? AND json_valid(row_changes)',
    [historyEntryId],
  );
  return JSON.parse(row?.json ?? '[]');
}

function storeRowChanges(database: Database, historyEntryId: number, rowChanges: RowChange[]): void {
  database.runStatement('UPDATE client_history SET row_changes = ? WHERE id = ?', [
    JSON.stringify(rowChanges),
    historyEntryId,
  ]);
}
