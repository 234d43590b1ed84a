import { fromStoredMonth, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { MonthInputs } from '../database/budget-caches';
import type { Database } from '../database/database';
import type { BudgetTableName } from '../database/synced-tables';

/** Returns what is stored about `month`. The object keeps its identity until a write affects that month. */
export function getMonthInputs(database: Database, budgetTable: BudgetTableName, month: Month): MonthInputs {
  let inputs = database.caches.monthInputs.get(month);
  if (inputs?.budgetTable !== budgetTable) {
    inputs = { ...selectBudgetRows(database, budgetTable, month), budgetTable, spent: sumSpending(database, month) };
    database.caches.monthInputs.set(month, inputs);
  }
  return inputs;
}

export function invalidateMonthInputs(database: Database, storedMonths: readonly number[]): void {
  new Set(storedMonths).forEach((storedMonth) => database.caches.monthInputs.delete(fromStoredMonth(storedMonth)));
}

// Both queries return one JSON value, which is much cheaper to transfer than one row for each category.

function selectBudgetRows(
  database: Database,
  budgetTable: BudgetTableName,
  month: Month,
): Pick<MonthInputs, 'budgeted' | 'carryover' | 'buffered'> {
  const row = database.selectRow<{ json: string }>(
    `SELECT json_object(
       'budgeted', json_group_object(category, IFNULL(amount, 0) + 0),
       'carryover', json_group_object(category, 1) FILTER (WHERE carryover = 1),
       'buffered', IFNULL((SELECT buffered + 0 FROM zero_budget_months WHERE id = ?), 0)
     ) AS json
     FROM ${budgetTable} WHERE month = ? AND category IS NOT NULL`,
    [month, toStoredMonth(month)],
  );
  return JSON.parse(row?.json ?? '{}');
}

/** Returns the sums of `month` by category id. A deleted category counts towards the one that it was merged into. */
function sumSpending(database: Database, month: Month): Record<string, Amount> {
  const row = database.selectRow<{ json: string }>(
    `SELECT json_group_array(json_array(mapping.transferId, sums.amount)) AS json
     FROM client_category_sums sums JOIN category_mapping mapping ON mapping.id = sums.category_id
     WHERE sums.month = ? AND mapping.transferId != ''`,
    [toStoredMonth(month)],
  );
  const sums: [categoryId: string, amount: Amount][] = JSON.parse(row?.json ?? '[]');
  const spent: Record<string, Amount> = {};
  for (const [categoryId, amount] of sums) {
    spent[categoryId] = (spent[categoryId] ?? 0) + amount;
  }
  return spent;
}
