import type { Database } from '../database/database';
import type { SyncedTables } from '../database/synced-tables';
import { fromStoredMonth, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';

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

interface CategorySum {
  month: Month;
  /** Not resolved through `category_mapping`. */
  categoryId: string;
  amount: Amount;
}

interface CachedMonth {
  budgetRows: Omit<MonthInputs, 'spent'>;
  /** A copy of the month's `client_category_sums`, by unmapped category id. */
  sums: Map<string, Amount>;
  /** Built from the other two fields on the first read after they change. */
  inputs: MonthInputs | null;
}

const createMonthCache = (): Map<Month, CachedMonth> => new Map();
const createMappingCache = (): Map<string, string | null> => new Map();

/** Returns the same object until a write affects `month`, so callers can compare by identity. */
export function getMonthInputs(database: Database, budgetTable: BudgetTableName, month: Month): MonthInputs {
  const cache = database.getCache(createMonthCache);
  let cachedMonth = cache.get(month);
  if (cachedMonth?.budgetRows.budgetTable !== budgetTable) {
    cachedMonth = loadMonth(database, budgetTable, month);
    cache.set(month, cachedMonth);
  }
  cachedMonth.inputs ??= { ...cachedMonth.budgetRows, spent: mapCategorySums(database, cachedMonth.sums) };
  return cachedMonth.inputs;
}

export function hasCachedMonths(database: Database): boolean {
  return database.getCache(createMonthCache).size > 0;
}

/** Copies changed rows of `client_category_sums` into the cache, which is cheaper than loading their months again. */
export function updateCachedSums(database: Database, rows: readonly CategorySum[]): void {
  const cache = database.getCache(createMonthCache);
  for (const { month, categoryId, amount } of rows) {
    const cachedMonth = cache.get(month);
    if (cachedMonth !== undefined) {
      cachedMonth.sums.set(categoryId, amount);
      cachedMonth.inputs = null;
    }
  }
}

export function invalidateMonthInputs(database: Database, storedMonths: readonly number[]): void {
  const cache = database.getCache(createMonthCache);
  storedMonths.forEach((storedMonth) => cache.delete(fromStoredMonth(storedMonth)));
}

export function invalidateAllMonthInputs(database: Database): void {
  database.getCache(createMonthCache).clear();
  database.getCache(createMappingCache).clear();
}

/** The sum of a deleted category counts towards the category that took over its transactions. */
function mapCategorySums(database: Database, sums: Map<string, Amount>): Record<string, Amount> {
  const targetIds = database.getCache(createMappingCache);
  if (targetIds.size === 0) {
    const rows = database.selectRows<SyncedTables['category_mapping']>('SELECT id, transferId FROM category_mapping');
    rows.forEach(({ id, transferId }) => targetIds.set(id, transferId));
  }
  // Without a prototype the object is a hash table, so the engine creates no hidden class for each month's set of keys.
  const spent: Record<string, Amount> = Object.create(null);
  sums.forEach((amount, categoryId) => {
    const targetId = targetIds.get(categoryId);
    if (targetId) {
      spent[targetId] = (spent[targetId] ?? 0) + amount;
    }
  });
  return spent;
}

/** SQLite builds JSON values, which are much cheaper to transfer than one row for each category. */
function loadMonth(database: Database, budgetTable: BudgetTableName, month: Month): CachedMonth {
  const row = database.selectRow<{ sumsJson: string; budgetRowsJson: string }>(
    `SELECT
       (SELECT json_group_array(json_array(category_id, amount)) FROM client_category_sums WHERE month = ?) AS sumsJson,
       json_object(
         'budgeted', json_group_object(category, IFNULL(amount, 0) + 0),
         'carryover', json_group_object(category, 1) FILTER (WHERE carryover = 1),
         'buffered', IFNULL((SELECT buffered + 0 FROM zero_budget_months WHERE id = ?), 0)
       ) AS budgetRowsJson
     FROM ${budgetTable}
     WHERE month = ? AND category IS NOT NULL`,
    [toStoredMonth(month), month, toStoredMonth(month)],
  );
  return {
    budgetRows: { ...JSON.parse(row?.budgetRowsJson ?? '{}'), budgetTable },
    sums: new Map(JSON.parse(row?.sumsJson ?? '[]')),
    inputs: null,
  };
}
