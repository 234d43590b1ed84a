import { addMonths, listMonths, toStoredMonth, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import type { Transaction } from '../transactions/transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from '../transactions/transaction-queries';
import { getBudgetTable, getBudgetType } from './budget-type';
import { getFirstMonth } from './month-range';

const RECENT_MONTH_COUNT = 6;

interface RecentCategoryMonth {
  month: Month;
  budgeted: Amount;
  spent: Amount;
}

/** Returns the amounts of `categoryId` in up to `RECENT_MONTH_COUNT` months before `month`, newest first. */
export function listRecentCategoryMonths(
  database: Database,
  { categoryId, month, currentMonth }: { categoryId: string; month: Month; currentMonth: Month },
): RecentCategoryMonth[] {
  const budgetTable = getBudgetTable(getBudgetType(database));
  const firstMonth = getFirstMonth(database, currentMonth);
  return listMonths(addMonths(month, -RECENT_MONTH_COUNT), addMonths(month, -1))
    .filter((recentMonth) => recentMonth >= firstMonth)
    .reverse()
    .map((recentMonth) => {
      const { budgeted, spent } = getMonthInputs(database, budgetTable, recentMonth);
      return { month: recentMonth, budgeted: budgeted[categoryId] ?? 0, spent: spent[categoryId] ?? 0 };
    });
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
