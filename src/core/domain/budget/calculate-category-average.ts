import { addMonths, listMonths, toStoredMonth, type Month } from '../../foundation/dates/month';
import { roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import type { BudgetTableName } from '../../storage/database/synced-tables';
import { getBudgetMinorUnit } from '../preferences/format-preferences';
import { getBudgetTable, getBudgetType } from './budget-type';

interface AverageWindow {
  /** The month that is being budgeted. */
  month: Month;
  currentMonth: Month;
  monthCount: number;
}

/**
 * Returns the signed monthly mean of the transactions of `categoryId`, negative for spending. The window has up to
 * `monthCount` complete months before `month`, and none before the category's first budget row or transaction.
 */
export function calculateCategoryAverage(database: Database, request: AverageWindow & { categoryId: string }): Amount {
  return createAverageCalculator(database, request)(request.categoryId);
}

/** Lists the last `monthCount` months that precede both `month` and `currentMonth`, oldest first. */
export function listAveragedMonths({ month, currentMonth, monthCount }: AverageWindow): Month[] {
  const lastMonth = addMonths(month < currentMonth ? month : currentMonth, -1);
  return listMonths(addMonths(lastMonth, 1 - monthCount), lastMonth);
}

/** Loads the window once, and returns `calculateCategoryAverage` as a function of the category id. */
export function createAverageCalculator(
  database: Database,
  { month, currentMonth, monthCount }: AverageWindow,
): (categoryId: string) => Amount {
  const budgetTable = getBudgetTable(getBudgetType(database));
  const minorUnit = getBudgetMinorUnit(database);
  const windowMonths = listAveragedMonths({ month, currentMonth, monthCount }).map((windowMonth) => ({
    storedMonth: toStoredMonth(windowMonth),
    ...getMonthInputs(database, budgetTable, windowMonth),
  }));
  let firstMonthsByCategoryId: Map<string, number> | undefined;

  function countActiveMonths(categoryId: string): number {
    const [oldestMonth] = windowMonths;
    if (oldestMonth?.budgeted[categoryId] !== undefined || oldestMonth?.spent[categoryId]) {
      return monthCount;
    }
    firstMonthsByCategoryId ??= getFirstActivityMonths(database, budgetTable);
    const firstStoredMonth = firstMonthsByCategoryId.get(categoryId) ?? 0;
    return windowMonths.filter(({ storedMonth }) => storedMonth >= firstStoredMonth).length;
  }

  return (categoryId) => {
    const total = sumAmounts(windowMonths, ({ spent }) => spent[categoryId] ?? 0);
    if (total === 0) {
      return 0;
    }
    return roundAmount(total / countActiveMonths(categoryId), minorUnit);
  };
}

/**
 * Returns the first month (`YYYYMM`) with a budget row or a transaction, by category id. A stored sum of 0 counts only
 * when live transactions cancel out, not when all were deleted.
 */
function getFirstActivityMonths(database: Database, budgetTable: BudgetTableName): Map<string, number> {
  const rows = database.selectRows<{ category: string; month: number }>(`
    WITH first_sums AS (
      SELECT s.category_id, min(s.month) AS month FROM client_category_sums s
      WHERE s.amount != 0 OR EXISTS (
        SELECT 1 FROM client_live_transactions t
        WHERE t.unmappedCategoryId = s.category_id AND t.date BETWEEN s.month * 100 AND s.month * 100 + 99
          AND t.isParent = 0 AND ${IS_ON_BUDGET_SQL})
      GROUP BY s.category_id)
    SELECT category, min(month) AS month FROM (
      SELECT category, month FROM ${budgetTable}
      UNION ALL
      SELECT m.transferId, s.month FROM first_sums s JOIN category_mapping m ON m.id = s.category_id)
    GROUP BY category`);
  return new Map(rows.map(({ category, month }) => [category, month]));
}
