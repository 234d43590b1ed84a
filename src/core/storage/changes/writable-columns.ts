import type { Database } from '../database/database';

/** Our own tables, and the bookkeeping tables of Actual and SQLite. */
const INTERNAL_TABLE_PATTERN = /^(client_|sqlite_|messages_|kvcache|__|spreadsheet_cells$)/i;

function loadWritableColumns(database: Database): Map<string, Set<string>> {
  const tables = database.selectRows<{ name: string; columnsJson: string }>(`
    SELECT t.name, json_group_array(c.name) AS columnsJson
    FROM sqlite_master t JOIN pragma_table_info(t.name) c
    WHERE t.type = 'table'
    GROUP BY t.name`);
  const columnsByTable = new Map<string, Set<string>>();
  for (const { name, columnsJson } of tables) {
    const columns = new Set<string>(JSON.parse(columnsJson));
    const hasIdColumn = columns.delete('id');
    if (hasIdColumn && !INTERNAL_TABLE_PATTERN.test(name)) {
      columnsByTable.set(name, columns);
    }
  }
  return columnsByTable;
}

/** Returns the columns that a message may set, by table, read from the file's real schema. */
export function getWritableColumns(database: Database): ReadonlyMap<string, ReadonlySet<string>> {
  database.caches.writableColumns ??= loadWritableColumns(database);
  return database.caches.writableColumns;
}
