import type { RowChange } from '../../storage/changes/change';
import { toggleTrieTimestamps } from '../../storage/changes/stored-trie';
import type { Timestamp } from '../../storage/crdt/timestamp';
import type { Database } from '../../storage/database/database';
import type { TagEdit } from '../../domain/tags/pending-tag-edits';

const UNSENT_NAMES_SQL = `
  SELECT "row" AS id, substr(value, 3) AS tag, timestamp FROM messages_crdt CROSS JOIN client_outbox USING (timestamp)
  WHERE dataset = 'tags' AND "column" = 'tag'`;

export function hasUnsentTagNames(database: Database): boolean {
  return database.selectRow(UNSENT_NAMES_SQL) !== null;
}

/** A new official client replays the log in timestamp order, so a name also conflicts if its row was renamed later. */
const DUPLICATE_ROWS_SQL = `
  WITH unsent AS (${UNSENT_NAMES_SQL}),
    names AS (
      SELECT "row" AS id, substr(value, 3) AS tag, lead(timestamp) OVER (PARTITION BY "row" ORDER BY timestamp) AS renamedAt
      FROM messages_crdt WHERE dataset = 'tags' AND "column" = 'tag'
      UNION SELECT id, tag, NULL FROM tags)
  SELECT DISTINCT tags.id, tags.tag AS name, tags.color
  FROM unsent JOIN names USING (tag) JOIN tags ON tags.id = unsent.id
  WHERE names.id NOT IN (SELECT id FROM unsent) AND (renamedAt IS NULL OR renamedAt > unsent.timestamp)`;

/**
 * Reverts the unsent writes of each tag row whose new name another device has used meanwhile, and returns the edits
 * that repeat them. Sending those writes would stop sync for the official clients until a reset.
 */
export function discardDuplicateTags(database: Database): TagEdit[] {
  const duplicateRows = database.selectRows<{ id: string; name: string; color: string | null }>(DUPLICATE_ROWS_SQL);
  return duplicateRows.map(({ id, name, color }) => {
    database.runTransaction(() => discardUnsentWrites(database, id));
    const previousName = database.selectRow<{ tag: string }>('SELECT tag FROM tags WHERE id = ?', [id])?.tag ?? name;
    return { previousName, name, ...(color !== null && { color }) };
  });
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
  if (isInsert) {
    database.runStatement('DELETE FROM tags WHERE id = ?', [rowId]);
    return;
  }
  for (const { column, previousValue } of cells) {
    database.runStatement(`UPDATE tags SET ${column} = ? WHERE id = ?`, [previousValue, rowId]);
  }
}
