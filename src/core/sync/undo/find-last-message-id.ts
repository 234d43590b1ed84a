import type { RowChange } from '../../storage/changes/change';
import { serializeValue } from '../../storage/crdt/message';
import { getLowerBoundTimestamp } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';

/** The id of a history entry's last message. `rowChanges` are the entry's writes in their original order. */
export function findLastMessageId(
  database: Database,
  rowChanges: readonly RowChange[],
  entryTimeMs: number,
): number | null {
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
