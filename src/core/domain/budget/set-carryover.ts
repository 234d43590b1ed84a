import type { Change } from '../../storage/changes/change';
import { getMonth, listMonths, type Month } from '../../foundation/dates/month';
import { getMonthRange } from './month-range';
import { writeBudgetRows } from './write-budget-rows';

/** Sets the flag in `month` and in every later month of the budget, as Actual does. */
export function setCarryover(
  change: Change,
  { month, categoryId, hasCarryover }: { month: Month; categoryId: string; hasCarryover: boolean },
): void {
  const { lastMonth } = getMonthRange(change.database, getMonth(change.today));
  writeBudgetRows(
    change,
    listMonths(month, lastMonth).map((laterMonth) => ({ month: laterMonth, categoryId, hasCarryover })),
  );
}
