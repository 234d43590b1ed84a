import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { addMonths, listMonths, type Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { getBudgetTable, getBudgetType } from './budget-type';
import { getFirstMonth } from './month-range';

const RECENT_MONTH_COUNT = 6;

export interface RecentCategoryMonth {
  month: Month;
  budgeted: Amount;
  spent: Amount;
}

/** Up to six months before `month`, newest first. */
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
