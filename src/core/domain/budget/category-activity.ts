import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import type { Transaction } from '../transactions/transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from '../transactions/transaction-queries';
import { getBudgetTable, getBudgetType } from './budget-type';
import { calculateCategoryAverage, listAveragedMonths } from './calculate-category-average';

const RECENT_MONTH_COUNT = 12;

interface RecentCategoryMonths {
  /** Oldest first. */
  months: { month: Month; budgeted: Amount; spent: Amount }[];
  /** See `calculateCategoryAverage`. */
  average: Amount;
}

/** Returns the amounts of `categoryId` in the last `RECENT_MONTH_COUNT` complete months before `month`. */
export function listRecentCategoryMonths(
  database: Database,
  { categoryId, month, currentMonth }: { categoryId: string; month: Month; currentMonth: Month },
): RecentCategoryMonths {
  const budgetTable = getBudgetTable(getBudgetType(database));
  const averageWindow = { month, currentMonth, monthCount: RECENT_MONTH_COUNT };
  return {
    months: listAveragedMonths(averageWindow).map((recentMonth) => {
      const { budgeted, spent } = getMonthInputs(database, budgetTable, recentMonth);
      return { month: recentMonth, budgeted: budgeted[categoryId] ?? 0, spent: spent[categoryId] ?? 0 };
    }),
    average: calculateCategoryAverage(database, { ...averageWindow, categoryId }),
  };
}

/** Returns the part of each category's `spent` in the month of `today` that is dated after `today`, by category id. */
export function sumLaterTransactions(database: Database, today: CalendarDate): Record<string, Amount> {
  const rows = database.selectRows<{ categoryId: string; amount: Amount }>(
    `SELECT categoryId, total(amount) AS amount FROM client_live_transactions
     WHERE date > ? AND date <= ? AND isParent = 0 AND +categoryId IS NOT NULL AND ${IS_ON_BUDGET_SQL}
     GROUP BY +categoryId`,
    [toStoredDate(today), toStoredMonth(getMonth(today)) * 100 + 99],
  );
  return Object.fromEntries(rows.map(({ categoryId, amount }) => [categoryId, amount]));
}

/** Returns the newest `limit` transactions and split lines that count as `spent` of `categoryId` in `month`. */
export function listCategoryTransactions(
  database: Database,
  { categoryId, month, limit }: { categoryId: string; month: Month; limit: number },
): Transaction[] {
  const storedMonthStart = toStoredMonth(month) * 100;
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions
     WHERE unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId = ?) AND date BETWEEN ? AND ?
       AND isParent = 0 AND ${IS_ON_BUDGET_SQL}
     ORDER BY +${REGISTER_ORDER_SQL} LIMIT ?`,
    [categoryId, storedMonthStart, storedMonthStart + 99, limit],
  );
  return loadTransactions(database, rows);
}
