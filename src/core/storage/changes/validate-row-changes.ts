import type { Database } from '../database/database';
import type { SqlValue } from '../database/sqlite-connection';
import type { SyncedTableName } from '../database/synced-tables';
import { AppError } from '../../foundation/errors/app-error';

/** At most 300 kB of UTF-8, so that a message fits the 1 MB request limit that proxies commonly have. */
export const MAX_TEXT_LENGTH = 100_000;

export interface RowWrite {
  table: SyncedTableName;
  rowId: string;
  isInsert: boolean;
  /** Only a write that was reconstructed from the log can have an unknown previous value, which is then null. */
  cells: { column: string; previousValue: SqlValue; value: SqlValue; isPreviousValueUnknown?: true }[];
}

/** Throws for a write whose message would block sync, for this device or for the official clients, until a reset. */
export function validateRowChanges(database: Database, rowChanges: readonly RowWrite[]): void {
  const newTagNames = new Set<SqlValue>();
  for (const { table, cells } of rowChanges) {
    for (const { column, value } of cells) {
      if (typeof value === 'string' && value.length > MAX_TEXT_LENGTH) {
        throw new AppError('textTooLong', `${table}.${column} has length ${value.length}, above ${MAX_TEXT_LENGTH}`);
      }
      if (value === null && column === 'hidden' && table !== 'tags') {
        throw new Error(`${table}.hidden must not be null`);
      }
      if (table === 'tags' && column === 'tag' && value !== null) {
        if (newTagNames.has(value) || database.selectRow('SELECT 1 FROM tags WHERE tag = ?', [value]) !== null) {
          throw new AppError('duplicateName', 'tags.tag must be unique, also among deleted rows');
        }
        newTagNames.add(value);
      }
    }
  }
}
