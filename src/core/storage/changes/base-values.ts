import type { Database } from '../database/database';
import { quoteIdentifier, VALUE_LIST_SQL } from '../database/sql-condition';
import type { SyncedTableName } from '../database/synced-tables';
import type { CellsByRow } from './write-cells';

/** The tables whose logged changes History can revert. */
const REVERTIBLE_TABLES: readonly string[] = [
  'accounts',
  'categories',
  'category_groups',
  'category_mapping',
  'payees',
  'reflect_budgets',
  'rules',
  'schedules',
  'schedules_next_date',
  'transactions',
  'zero_budget_months',
  'zero_budgets',
] satisfies SyncedTableName[];

/**
 * Stores the current value of each cell of `cellsByRow` that has no message up to id `lastMessageId`. Such a value came from
 * a snapshot or a default, so the log alone could not say what the new message replaces.
 */
export function storeBaseValues(
  database: Database,
  table: string,
  cellsByRow: CellsByRow,
  lastMessageId: number,
): void {
  if (!REVERTIBLE_TABLES.includes(table)) {
    return;
  }
  const existingCells = database
    .selectRows<{ id: string }>(`SELECT id FROM ${table} WHERE id IN (${VALUE_LIST_SQL})`, [
      JSON.stringify([...cellsByRow.keys()]),
    ])
    .flatMap(({ id }) => [...(cellsByRow.get(id)?.keys() ?? [])].map((column) => ({ id, column })));
  for (const [column, cells] of Map.groupBy(existingCells, (cell) => cell.column)) {
    database.runStatement(
      `INSERT OR IGNORE INTO client_base_values (dataset, "row", "column", value)
       SELECT ?, id, ?, ${quoteIdentifier(column)} FROM ${table} stored
       WHERE id IN (${VALUE_LIST_SQL}) AND NOT EXISTS (
         SELECT 1 FROM messages_crdt WHERE dataset = ? AND "row" = stored.id AND "column" = ? AND +id <= ?)`,
      [table, column, JSON.stringify(cells.map(({ id }) => id)), table, column, lastMessageId],
    );
  }
}
