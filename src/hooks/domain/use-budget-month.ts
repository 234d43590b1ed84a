import { getBudgetMonth, type BudgetMonth } from '../../core/domain/budget/get-budget-month';
import { getMonthRange, isMonthInRange } from '../../core/domain/budget/month-range';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../data/use-budget-query';
import { useToday } from '../runtime/use-today';

/** Returns the calculated budget of `month`, which defaults to the current month. */
export function useBudgetMonth(month?: Month): BudgetMonth {
  const currentMonth = getMonth(useToday());
  return useBudgetQuery(getBudgetMonth, month ?? currentMonth, currentMonth);
}

/** Returns the current month unless `requestedMonth`, which can come from a link, is one of the budget's months. */
export function useRequestedMonth(requestedMonth = ''): Month {
  const currentMonth = getMonth(useToday());
  const range = useBudgetQuery(getMonthRange, currentMonth);
  return isMonthInRange(requestedMonth, range) ? requestedMonth : currentMonth;
}
