import type { RowChange } from '../changes/change';
import { serializeValue } from '../crdt/message';
import { getLowerBoundTimestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import type { SyncedTableName } from '../database/synced-tables';

/** The columns of a row that an edit or a sync wrote after a history entry. */
export type ListLaterColumns = (table: SyncedTableName, rowId: string) => string[];

/**
 * `rowChanges` are the entry's writes in their original order. Messages are compared by id, which is their order of
 * arrival, because a sync can deliver an older timestamp later. Messages logged after this call are ignored.
 */
export function createLaterColumnLister(
  database: Database,
  rowChanges: readonly RowChange[],
  entryTimeMs: number,
): ListLaterColumns {
  const entryMessageId = findLastMessageId(database, rowChanges, entryTimeMs);
  const latestMessageId = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM messages_crdt')?.id;
  return (table, rowId) =>
    database
      .selectRows<{ column: string }>(
        'SELECT DISTINCT "column" FROM messages_crdt WHERE dataset = ? AND "row" = ? AND +id > ? AND +id <= ?',
        [table, rowId, entryMessageId ?? 0, latestMessageId ?? 0],
      )
      .map(({ column }) => column);
}

function findLastMessageId(database: Database, rowChanges: readonly RowChange[], entryTimeMs: number): number | null {
  const rowChange = rowChanges.at(-1);
  const cell = rowChange?.cells.at(-1);
  if (rowChange === undefined || cell === undefined) {
    return null;
  }
  const message = database.selectRow<{ id: number }>(
    `SELECT id FROM messages_crdt WHERE dataset = ? AND "row" = ? AND "column" = ? AND value = ? AND timestamp >= ?
     ORDER BY timestamp LIMIT 1`,
    [rowChange.table, rowChange.rowId, cell.column, serializeValue(cell.value), getLowerBoundTimestamp(entryTimeMs)],
  );
  return message?.id ?? null;
}
