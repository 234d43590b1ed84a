import { getMonthRange, isMonthInRange } from '../core/budget/month-range';
import { getMonth, type Month } from '../core/dates/month';
import { useBudgetQuery } from './use-budget-query';
import { useToday } from './use-today';

/** Returns the current month unless `requestedMonth`, which can come from a link, is one of the budget's months. */
export function useRequestedMonth(requestedMonth = ''): Month {
  const currentMonth = getMonth(useToday());
  const range = useBudgetQuery(getMonthRange, currentMonth);
  return isMonthInRange(requestedMonth, range) ? requestedMonth : currentMonth;
}
