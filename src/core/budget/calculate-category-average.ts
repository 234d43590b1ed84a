import { getMonthInputs, type BudgetTableName } from '../changes/month-inputs';
import type { Database } from '../database/database';
import { addMonths, listMonths, toStoredMonth, type Month } from '../dates/month';
import { sumAmounts, type Amount } from '../money/amount';
import { getBudgetTable, getBudgetType } from './budget-type';

interface AverageWindow {
  /** The month that is being budgeted. */
  month: Month;
  currentMonth: Month;
  monthCount: number;
}

/**
 * The signed monthly mean of the category's transactions, negative for spending. The window holds up to `monthCount`
 * complete months before `month`, and none before the category's first budget row or transaction.
 */
export function calculateCategoryAverage(database: Database, request: AverageWindow & { categoryId: string }): Amount {
  return createAverageCalculator(database, request)(request.categoryId);
}

/** Loads the window once, and returns `calculateCategoryAverage` as a function of the category id. */
export function createAverageCalculator(
  database: Database,
  { month, currentMonth, monthCount }: AverageWindow,
): (categoryId: string) => Amount {
  const budgetTable = getBudgetTable(getBudgetType(database));
  const lastMonth = addMonths(month < currentMonth ? month : currentMonth, -1);
  const windowMonths = listMonths(addMonths(lastMonth, 1 - monthCount), lastMonth).map((windowMonth) => ({
    storedMonth: toStoredMonth(windowMonth),
    spent: getMonthInputs(database, budgetTable, windowMonth).spent,
  }));
  return (categoryId) => {
    const total = sumAmounts(windowMonths, ({ spent }) => spent[categoryId] ?? 0);
    if (total === 0) {
      return 0;
    }
    const firstStoredMonth = findFirstActivityMonth(database, budgetTable, categoryId) ?? 0;
    const activeMonthCount = windowMonths.filter(({ storedMonth }) => storedMonth >= firstStoredMonth).length;
    // Actual rounds a half towards positive infinity. Adding 0 turns -0 into 0.
    return Math.round(total / activeMonthCount) + 0;
  };
}

/** Returns `YYYYMM`. A stored sum of 0 is activity only when live transactions cancel out, not when all were deleted. */
function findFirstActivityMonth(database: Database, budgetTable: BudgetTableName, categoryId: string): number | null {
  const row = database.selectRow<{ month: number | null }>(
    `SELECT min(month) AS month FROM (
       SELECT min(month) AS month FROM ${budgetTable} WHERE category = ?
       UNION ALL
       SELECT min(s.month) FROM client_category_sums s
       WHERE s.category_id IN (SELECT id FROM category_mapping WHERE transferId = ?)
         AND (s.amount != 0 OR EXISTS (
           SELECT 1 FROM client_live_transactions t
           WHERE t.unmappedCategoryId = s.category_id AND t.date BETWEEN s.month * 100 AND s.month * 100 + 99
             AND t.isParent = 0 AND +t.accountId IN (SELECT id FROM accounts WHERE offbudget = 0))))`,
    [categoryId, categoryId],
  );
  return row?.month ?? null;
}
