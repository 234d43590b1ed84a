import type { Database } from '../database/database';
import { buildDropClientObjectStatements, buildTagConstraintStatements } from '../database/schema-statements';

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

// An imported budget starts a new log, as after a sync reset. kvcache holds figures that our edits have outdated.
const RESET_SYNC_SQL = `
  DELETE FROM messages_crdt;
  DELETE FROM messages_clock;
  DELETE FROM kvcache;
  DELETE FROM kvcache_key`;

/** The SQL that turns a copy of this phone's database into a file of the official app. It reads only the schema. */
export function buildExportScript(database: Database): string {
  return [
    'BEGIN',
    // A trigger in a picked file would run during this script.
    ...buildDropClientObjectStatements(database),
    ...buildTagConstraintStatements(database, { isUnique: true }),
    KEEP_UNAPPLIED_MESSAGES_SQL,
    RESET_SYNC_SQL,
    'COMMIT',
  ].join(';\n');
}
