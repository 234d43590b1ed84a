import type { Timestamp } from '../crdt/timestamp';
import type { Database } from '../database/database';
import { quoteIdentifier } from '../database/sql-condition';
import type { SqlValue } from '../database/sqlite-connection';

interface Cell {
  timestamp: Timestamp;
  value: SqlValue;
}

/** Row id → column name → cell. */
export type CellsByRow = Map<string, Map<string, Cell>>;

/**
 * Creates or updates the rows of `cellsByRow`. The caller has checked the names against the schema. A cell that violates
 * a constraint is skipped, so that one message cannot block sync.
 */
export function writeCells(database: Database, table: string, cellsByRow: CellsByRow): void {
  const tableName = quoteIdentifier(table);
  const insertSqlByColumns = new Map<string, string>();
  cellsByRow.forEach((cells, rowId) => {
    const columns = ['id', ...cells.keys()];
    const columnsKey = columns.join();
    const insertSql = insertSqlByColumns.get(columnsKey) ?? buildInsertSql(tableName, columns);
    insertSqlByColumns.set(columnsKey, insertSql);

    const parameters: SqlValue[] = [rowId];
    cells.forEach((cell) => parameters.push(cell.value));
    if (database.runStatement(insertSql, parameters) === 0) {
      updateCells(database, tableName, rowId, cells);
    }
  });
}

function buildInsertSql(tableName: string, columns: string[]): string {
  return `INSERT OR IGNORE INTO ${tableName} (${columns.map(quoteIdentifier).join()}) VALUES (${columns.map(() => '?').join()})`;
}

function updateCells(database: Database, tableName: string, rowId: string, cells: Map<string, Cell>): void {
  cells.forEach(({ value }, column) => {
    const updateSql = `UPDATE OR IGNORE ${tableName} SET ${quoteIdentifier(column)} = ? WHERE id = ?`;
    // The row is still absent when a constraint rejected its insert.
    if (database.runStatement(updateSql, [value, rowId]) === 0) {
      database.runStatement(buildInsertSql(tableName, ['id', column]), [rowId, value]);
    }
  });
}
