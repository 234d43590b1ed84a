import type { Database } from '../database/database';
import { quoteIdentifier } from '../database/query-builder';

/** Removes the parts of a downloaded schema that would change how this app's statements behave. */
export function sanitizeSnapshot(database: Database): void {
  // The file's query statistics date from when it was nearly empty, and make SQLite scan tables instead of indexes.
  database.runScript('DROP TABLE IF EXISTS sqlite_stat1; DROP TABLE IF EXISTS sqlite_stat4');
  dropForeignObjects(database);
  dropUniqueTagConstraint(database);
}

/** A trigger would write rows without messages, and `client_` tables would bring another phone's node id and outbox. */
function dropForeignObjects(database: Database): void {
  const objects = database.selectRows<{ type: string; name: string }>(`
    SELECT type, name FROM sqlite_master
    WHERE lower(type) = 'trigger' OR (lower(type) IN ('table', 'view', 'index') AND lower(name) GLOB 'client_*')`);
  for (const { type, name } of objects) {
    database.runScript(`DROP ${type} IF EXISTS ${quoteIdentifier(name)}`);
  }
}

/** Two devices can create the same tag. With the constraint, the row that keeps its name would depend on arrival order. */
function dropUniqueTagConstraint(database: Database): void {
  const table = database.selectRow<{ sql: string }>(
    "SELECT sql FROM sqlite_master WHERE type = 'table' AND name = 'tags'",
  );
  if (table !== null) {
    database.runScript('CREATE TEMP TABLE copied_tags AS SELECT * FROM tags; DROP TABLE tags');
    database.runStatement(table.sql.replace(/\btag TEXT UNIQUE\b/i, 'tag TEXT'));
    database.runScript('INSERT INTO tags SELECT * FROM copied_tags; DROP TABLE copied_tags');
  }
}
