import type { Database } from './database';
import type { DeletableTableName } from './synced-tables';

export function isLiveRow(database: Database, table: DeletableTableName, id: string): boolean {
  return database.selectRow(`SELECT 1 FROM ${table} WHERE id = ? AND tombstone = 0`, [id]) !== null;
}
