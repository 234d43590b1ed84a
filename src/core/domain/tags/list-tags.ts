import { parseTags } from '../../foundation/text/parse-tags';
import type { Database } from '../../storage/database/database';

export interface Tag {
  id: string;
  /** Without the `#`. */
  name: string;
  /** `#RRGGBB`, or null for the default color. */
  color: string | null;
  /** A hidden tag is left out of suggestions. */
  isHidden: boolean;
}

const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/**
 * Returns the tags that have a `tags` row, by name. It reads no transaction, so it lacks tags that exist only in notes.
 */
export function listTags(database: Database): Tag[] {
  // Older budget files have no `hidden` column.
  const rows = database.selectRows<{ id: string; tag: string | null; color: string | null; hidden?: number | null }>(
    'SELECT * FROM tags WHERE tombstone = 0 ORDER BY tag COLLATE NOCASE',
  );
  return rows.flatMap(({ id, tag, color, hidden }) =>
    tag ? [{ id, name: tag, color: COLOR_PATTERN.test(color ?? '') ? color : null, isHidden: hidden === 1 }] : [],
  );
}

/** Returns the names of deleted tags, to which the UNIQUE constraint of the official clients still applies. */
export function listDeletedTagNames(database: Database): string[] {
  const sql = 'SELECT tag FROM tags WHERE tombstone IS NOT 0 AND tag IS NOT NULL';
  return database.selectRows<{ tag: string }>(sql).map((row) => row.tag);
}

/** Returns a name that two rows share, which stops sync in the official clients, or null. */
export function findDuplicateTagName(database: Database): string | null {
  const sql = 'SELECT tag FROM tags WHERE tag IS NOT NULL GROUP BY tag HAVING count(*) > 1';
  return database.selectRow<{ tag: string }>(sql)?.tag ?? null;
}

/** The timestamp of the last write to the notes of transaction `txn` or of its parent. It is empty after a reset. */
export const NOTES_TIMESTAMP_SQL = `(
  SELECT IFNULL(max(timestamp), '') FROM messages_crdt
  WHERE dataset = 'transactions' AND "row" IN (txn.id, txn.parentId) AND "column" = 'notes')`;

/** Returns a function that lists the tags of `notes`, without those that were deleted after `notesTimestamp`. */
export function createUsedTagParser(database: Database): (notes: string, notesTimestamp: string) => string[] {
  const deletions = database.selectRows<{ tag: string; timestamp: string }>(
    `SELECT tag, (
       SELECT IFNULL(max(timestamp), '') FROM messages_crdt
       WHERE dataset = 'tags' AND "row" = tags.id AND "column" = 'tombstone') AS timestamp
     FROM tags WHERE tombstone IS NOT 0`,
  );
  const deletionTimestamps = new Map(deletions.map(({ tag, timestamp }) => [tag, timestamp]));
  return (notes, notesTimestamp) =>
    parseTags(notes).filter((name) => {
      const deletionTimestamp = deletionTimestamps.get(name);
      return deletionTimestamp === undefined || deletionTimestamp < notesTimestamp;
    });
}
