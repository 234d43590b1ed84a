import type { Database } from '../../storage/database/database';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import type { SyncedTableName } from '../../storage/database/synced-tables';

export type StoredRow = Record<string, SqlValue | undefined>;

/** Returns the raw columns of a row, whether or not it is deleted. Empty when there is no such row. */
export function readStoredRow(database: Database, table: SyncedTableName, rowId: SqlValue = null): StoredRow {
  return database.selectRow<StoredRow>(`SELECT * FROM ${table} WHERE id = ?`, [rowId]) ?? {};
}

/** Returns the name of row `rowId`, whether or not it is deleted, or null when it has none. */
export function readStoredName(database: Database, table: SyncedTableName, rowId: SqlValue = null): string | null {
  const { name = null } = readStoredRow(database, table, rowId);
  return name === null ? null : String(name);
}
