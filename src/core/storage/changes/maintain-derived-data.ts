import type { Database } from '../database/database';
import { VALUE_LIST_SQL, type SqlCondition } from '../database/sql-condition';
import type { BudgetTableName } from '../database/synced-tables';
import { toStoredMonth } from '../../foundation/dates/month';
import { invalidateMonthInputs } from './month-inputs';
import { maintainStoredSums } from './stored-sums';
import type { CellsByRow } from './write-cells';

/** The columns of `transactions` that the sums depend on. */
const SUMMED_COLUMNS = [
  'acct',
  'amount',
  'category',
  'cleared',
  'date',
  'isChild',
  'isParent',
  'parent_id',
  'tombstone',
];

/** The tables that `scanPaymentGroups` reads. */
const PAYMENT_TABLES = ['transactions', 'accounts', 'payees', 'payee_mapping'];

/** Runs `writeRows`, and keeps the stored sums and the caches equal to a full recalculation. */
export function maintainDerivedData(
  database: Database,
  table: string,
  cellsByRow: CellsByRow,
  writeRows: () => void,
): void {
  const rowIds = [...cellsByRow.keys()];
  if (PAYMENT_TABLES.includes(table)) {
    database.caches.cadenceFits = {};
  }
  switch (table) {
    case 'transactions':
      database.caches.foldedNotes.clear();
      return maintainStoredSums(database, buildTransactionCondition(database, cellsByRow), writeRows);
    case 'accounts':
      return maintainStoredSums(database, buildAccountCondition(database, cellsByRow), writeRows);
    case 'zero_budgets':
    case 'reflect_budgets':
      // A message can move a row to another month.
      invalidateMonthInputs(database, listBudgetRowMonths(database, table, rowIds));
      writeRows();
      return invalidateMonthInputs(database, listBudgetRowMonths(database, table, rowIds));
    case 'zero_budget_months':
      writeRows();
      return invalidateMonthInputs(database, rowIds.map(toStoredMonth));
    case 'category_mapping':
      writeRows();
      return invalidateMonthInputs(database, listCategorySumMonths(database, rowIds));
    default:
      return writeRows();
  }
}

/** Returns a condition for the transactions whose sums `cellsByRow` affects. A parent also affects its split lines. */
function buildTransactionCondition(database: Database, cellsByRow: CellsByRow): SqlCondition {
  const transactionIds: string[] = [];
  const otherIds: string[] = [];
  cellsByRow.forEach((cells, id) => {
    const affectsSums = SUMMED_COLUMNS.some((column) => cells.has(column));
    (affectsSums ? transactionIds : otherIds).push(id);
  });
  // A message for any column can create the parent of split lines that have already arrived.
  const absentRows = database.selectRows<{ value: string }>(
    `${VALUE_LIST_SQL} WHERE NOT EXISTS (SELECT 1 FROM transactions t WHERE t.id = value)`,
    [JSON.stringify(otherIds)],
  );
  const idsJson = JSON.stringify(transactionIds.concat(absentRows.map((row) => row.value)));
  return {
    sql: `id IN (${VALUE_LIST_SQL} UNION ALL SELECT id FROM transactions WHERE parent_id IN (${VALUE_LIST_SQL}))`,
    parameters: [idsJson, idsJson],
  };
}

/** Returns a condition for the transactions of each account that `cellsByRow` creates, or moves on or off budget. */
function buildAccountCondition(database: Database, cellsByRow: CellsByRow): SqlCondition {
  const existingIds = new Set(database.selectRows<{ id: string }>('SELECT id FROM accounts').map((row) => row.id));
  const accountIds = [...cellsByRow]
    .filter(([accountId, cells]) => cells.has('offbudget') || !existingIds.has(accountId))
    .map(([accountId]) => accountId);
  return { sql: `accountId IN (${VALUE_LIST_SQL})`, parameters: [JSON.stringify(accountIds)] };
}

function listBudgetRowMonths(database: Database, table: BudgetTableName, rowIds: string[]): number[] {
  return database
    .selectRows<{ month: number }>(`SELECT DISTINCT month FROM ${table} WHERE id IN (${VALUE_LIST_SQL})`, [
      JSON.stringify(rowIds),
    ])
    .map((row) => row.month);
}

function listCategorySumMonths(database: Database, categoryIds: string[]): number[] {
  const sql = `SELECT DISTINCT month FROM client_category_sums WHERE category_id IN (${VALUE_LIST_SQL})`;
  return database.selectRows<{ month: number }>(sql, [JSON.stringify(categoryIds)]).map((row) => row.month);
}
