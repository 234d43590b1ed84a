import type { RowChange } from '../changes/change';
import { toggleTrieTimestamps } from '../changes/stored-trie';
import type { Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';

const UNSENT_NAMES_SQL = `
  SELECT "row" AS id, substr(value, 3) AS tag FROM messages_crdt CROSS JOIN client_outbox USING (timestamp)
  WHERE dataset = 'tags' AND "column" = 'tag'`;

export function hasUnsentTagNames(database: Database): boolean {
  return database.selectRow(UNSENT_NAMES_SQL) !== null;
}

/**
 * Reverts the unsent writes of each tag row whose new name another device has used meanwhile. Sending them would stop
 * sync for the official clients until a reset. Notes refer to a tag by name, so they use the other device's row.
 */
export function discardDuplicateTags(database: Database): void {
  const duplicateRows = database.selectRows<{ id: string }>(`
    WITH unsent AS (${UNSENT_NAMES_SQL})
    SELECT DISTINCT unsent.id FROM unsent JOIN tags USING (tag)
    WHERE tags.id NOT IN (SELECT id FROM unsent)`);
  for (const { id } of duplicateRows) {
    database.runTransaction(() => discardUnsentWrites(database, id));
  }
}

function discardUnsentWrites(database: Database, tagId: string): void {
  const messages = database.selectRows<{ timestamp: Timestamp; rowChangesJson: string }>(
    `SELECT timestamp, row_changes AS rowChangesJson
     FROM messages_crdt CROSS JOIN client_outbox USING (timestamp) JOIN client_history h ON h.id = history_id
     WHERE dataset = 'tags' AND "row" = ? ORDER BY history_id DESC`,
    [tagId],
  );
  for (const { timestamp, rowChangesJson } of messages) {
    const rowChanges: RowChange[] = JSON.parse(rowChangesJson);
    for (const rowChange of rowChanges.filter(({ rowId }) => rowId === tagId).reverse()) {
      revertTagRow(database, rowChange);
    }
    database.runStatement('DELETE FROM messages_crdt WHERE timestamp = ?', [timestamp]);
    database.runStatement('DELETE FROM client_outbox WHERE timestamp = ?', [timestamp]);
    toggleTrieTimestamps(database, [timestamp]);
  }
}

function revertTagRow(database: Database, { rowId, isInsert, cells }: RowChange): void {
  const previousValues = Object.fromEntries(cells.map(({ column, previousValue }) => [column, previousValue]));
  database.runStatement(
    isInsert
      ? queryBuilder.deleteFrom('tags').where('id', '=', rowId)
      : queryBuilder.updateTable('tags').set(previousValues).where('id', '=', rowId),
  );
}
