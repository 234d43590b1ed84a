import type { Database } from '../database/database';
import { quoteIdentifier } from '../database/sql-condition';

export function hasTable(database: Database, table: string): boolean {
  return database.selectRow("SELECT 1 FROM sqlite_master WHERE type = 'table' AND name = ?", [table]) !== null;
}

/** Returns SQL that drops what a file of the official app never has: triggers, and this app's tables, views and indexes. */
export function buildDropClientObjectStatements(database: Database): string[] {
  const objects = database.selectRows<{ type: string; name: string }>(`
    SELECT type, name FROM sqlite_master
    WHERE lower(type) = 'trigger' OR (lower(type) IN ('table', 'view', 'index') AND lower(name) GLOB 'client_*')`);
  return objects.map(({ type, name }) => `DROP ${type} IF EXISTS ${quoteIdentifier(name)}`);
}

/** Returns SQL that rebuilds `tags` with or without its UNIQUE constraint. Of rows that violate it, a live one stays. */
export function buildTagConstraintStatements(database: Database, { isUnique }: { isUnique: boolean }): string[] {
  const table = database.selectRow<{ sql: string }>(
    "SELECT sql FROM sqlite_master WHERE type = 'table' AND name = 'tags'",
  );
  if (table === null || /\bUNIQUE\b/i.test(table.sql) === isUnique) {
    return [];
  }
  // SQLite ignores whatever follows the first statement of a stored definition, and a script would run it.
  const [definition = ''] = table.sql.split(';');
  return [
    'CREATE TEMP TABLE copied_tags AS SELECT * FROM tags',
    'DROP TABLE tags',
    definition.replace(/\btag TEXT( UNIQUE)?\b/i, isUnique ? 'tag TEXT UNIQUE' : 'tag TEXT'),
    `INSERT OR IGNORE INTO tags SELECT * FROM copied_tags ${isUnique ? 'ORDER BY tombstone IS NOT 0, id' : ''}`,
    'DROP TABLE copied_tags',
  ];
}
