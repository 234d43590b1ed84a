import type { Database } from '../database/database';
import { fromStoredMonth, toStoredMonth, type Month } from '../dates/month';
import type { Amount } from '../money/amount';

export type BudgetTableName = 'zero_budgets' | 'reflect_budgets';

/** Everything that is stored about one month. The records are keyed by category id. */
export interface MonthInputs {
  budgetTable: BudgetTableName;
  spent: Record<string, Amount>;
  budgeted: Record<string, Amount>;
  carryover: Record<string, 0 | 1>;
  /** The amount that the user holds for the next month. */
  buffered: Amount;
}

const createMonthInputsCache = (): Map<Month, MonthInputs> => new Map();

/** Returns the same object until a write affects `month`, so callers can compare by identity. */
export function getMonthInputs(database: Database, budgetTable: BudgetTableName, month: Month): MonthInputs {
  const cache = database.getCache(createMonthInputsCache);
  let inputs = cache.get(month);
  if (inputs?.budgetTable !== budgetTable) {
    inputs = loadMonthInputs(database, budgetTable, month);
    cache.set(month, inputs);
  }
  return inputs;
}

export function invalidateMonthInputs(database: Database, storedMonths: readonly number[]): void {
  const cache = database.getCache(createMonthInputsCache);
  new Set(storedMonths).forEach((storedMonth) => cache.delete(fromStoredMonth(storedMonth)));
}

export function invalidateAllMonthInputs(database: Database): void {
  database.getCache(createMonthInputsCache).clear();
}

/** SQLite builds one JSON value, which is much cheaper to transfer than one row for each category. */
function loadMonthInputs(database: Database, budgetTable: BudgetTableName, month: Month): MonthInputs {
  const row = database.selectRow<{ json: string }>(
    `SELECT json_object(
       'spent', json((
         SELECT json_group_object(categoryId, amount) FROM (
           SELECT m.transferId AS categoryId, sum(s.amount) AS amount
           FROM client_category_sums s CROSS JOIN category_mapping m ON m.id = s.category_id
           WHERE s.month = ? AND m.transferId IS NOT NULL
           GROUP BY m.transferId))),
       'budgeted', json_group_object(category, IFNULL(amount, 0) + 0),
       'carryover', json_group_object(category, 1) FILTER (WHERE carryover = 1),
       'buffered', IFNULL((SELECT buffered + 0 FROM zero_budget_months WHERE id = ?), 0)
     ) AS json
     FROM ${budgetTable}
     WHERE month = ? AND category IS NOT NULL`,
    [toStoredMonth(month), month, toStoredMonth(month)],
  );
  return { budgetTable, ...JSON.parse(row?.json ?? '{}') };
}
