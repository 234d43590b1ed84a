import type { Database } from '../../storage/database/database';
import { foldText } from '../../foundation/text/fold-text';
import type { TagAtCursor } from '../../foundation/text/parse-tags';
import { createUsedTagParser, NOTES_TIMESTAMP_SQL } from './list-tags';

const RECENT_TRANSACTION_COUNT = 2000;
const MAX_SUGGESTION_COUNT = 12;

/** Returns the tags in the notes of the latest transactions, most recent first. Many of them have no `tags` row. */
export function listRecentTagNames(database: Database): string[] {
  const rows = database.selectRows<{ notes: string; timestamp: string }>(
    `SELECT notes, ${NOTES_TIMESTAMP_SQL} AS timestamp
     FROM (SELECT id, parentId, notes FROM client_live_transactions ORDER BY date DESC LIMIT ?) AS txn
     WHERE instr(notes, '#') > 0`,
    [RECENT_TRANSACTION_COUNT],
  );
  const parseUsedTags = createUsedTagParser(database);
  return [...new Set(rows.flatMap(({ notes, timestamp }) => parseUsedTags(notes, timestamp)))];
}

/** Returns the names that start with `prefix`, then those that contain it. Letter case and accents are ignored. */
export function suggestTags(names: readonly string[], prefix: string): string[] {
  const searchTerm = foldText(prefix);
  const matches = new Set([
    ...names.filter((name) => foldText(name).startsWith(searchTerm)),
    ...names.filter((name) => foldText(name).includes(searchTerm)),
  ]);
  return [...matches].slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the partly typed tag with `name` and a space. */
export function completeTag(notes: string, { startIndex, endIndex }: TagAtCursor, name: string): string {
  return `${notes.slice(0, startIndex)}#${name} ${notes.slice(endIndex).replace(/^ /, '')}`;
}
