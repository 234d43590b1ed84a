import type { Database } from '../../storage/database/database';
import {
  buildDropClientObjectStatements,
  buildTagConstraintStatements,
} from '../../storage/budget-file/schema-statements';
import { canStorePayeeLocations, ERASE_REMOVED_COORDINATES_STATEMENTS } from '../../domain/payees/payee-locations';
import { listUnsharedMigrations } from '../../storage/budget-file/migrate-actual-schema';
import { quoteIdentifier } from '../../storage/database/sql-condition';

// A value for a column that this file lacks exists only in the log. Actual 26.10 and later apply the rows of
// messages_pending after their migrations.
const KEEP_UNAPPLIED_MESSAGES_SQL = `
  CREATE TABLE IF NOT EXISTS messages_pending (
    dataset TEXT NOT NULL, "row" TEXT NOT NULL, "column" TEXT NOT NULL, timestamp TEXT NOT NULL, value TEXT NOT NULL,
    PRIMARY KEY (dataset, "row", "column"));

  DELETE FROM messages_pending AS pending WHERE timestamp < (
    SELECT max(timestamp) FROM messages_crdt
    WHERE (dataset, "row", "column") = (pending.dataset, pending."row", pending."column"));

  INSERT OR IGNORE INTO messages_pending (dataset, "row", "column", timestamp, value)
  SELECT dataset, "row", "column", max(timestamp), value FROM messages_crdt
  WHERE dataset NOT IN ('prefs', 'spreadsheet_cells') AND (dataset, "column") NOT IN (
    SELECT t.name, c.name FROM sqlite_master t JOIN pragma_table_info(t.name) c WHERE t.type = 'table')
  GROUP BY dataset, "row", "column"`;

// An imported budget starts a new log, as after a sync reset.
const RESET_SYNC_SQL = 'DELETE FROM messages_crdt; DELETE FROM messages_clock';

// kvcache holds totals that our edits have outdated.
const CLEAR_CACHE_SQL = 'DELETE FROM kvcache; DELETE FROM kvcache_key';

/**
 * Returns the SQL that turns a copy of this phone's database into a file of the official app. With `includesLog`, the file
 * keeps its messages, and so also the columns that they refer to.
 */
export function buildExportScript(database: Database, { includesLog = false } = {}): string {
  return [
    'BEGIN',
    // A trigger in a picked file would run during this script.
    ...buildDropClientObjectStatements(database),
    ...buildTagConstraintStatements(database, { isUnique: true }),
    ...(canStorePayeeLocations(database) ? ERASE_REMOVED_COORDINATES_STATEMENTS : []),
    ...(includesLog ? [] : [...buildRevertMigrationStatements(database), KEEP_UNAPPLIED_MESSAGES_SQL, RESET_SYNC_SQL]),
    CLEAR_CACHE_SQL,
    'COMMIT',
  ].join(';\n');
}

/**
 * Returns the SQL that reverts the migrations that only this client has applied. Actual 26.8 and earlier reject a file
 * with a migration that they do not know.
 */
function buildRevertMigrationStatements(database: Database): string[] {
  const statements = listUnsharedMigrations(database).flatMap(({ id, steps }) => [
    ...steps.flatMap(({ revertSql }) => revertSql ?? []),
    `DELETE FROM __migrations__ WHERE id = ${id}`,
  ]);
  if (statements.length === 0) {
    return [];
  }
  // Any invalid view makes DROP COLUMN fail. Actual creates its views again when their hash is missing.
  const views = database.selectRows<{ name: string }>("SELECT name FROM sqlite_master WHERE type = 'view'");
  return [
    ...views.map(({ name }) => `DROP VIEW IF EXISTS ${quoteIdentifier(name)}`),
    "DELETE FROM __meta__ WHERE key = 'view-hash'",
    ...statements.reverse(),
  ];
}
