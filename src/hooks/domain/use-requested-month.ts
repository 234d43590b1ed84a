import { getMonthRange, isMonthInRange } from '../../core/domain/budget/month-range';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../data/use-budget-query';
import { useToday } from '../runtime/use-today';

/** Returns the current month unless `requestedMonth`, which can come from a link, is one of the budget's months. */
export function useRequestedMonth(requestedMonth = ''): Month {
  const currentMonth = getMonth(useToday());
  const range = useBudgetQuery(getMonthRange, currentMonth);
  return isMonthInRange(requestedMonth, range) ? requestedMonth : currentMonth;
}
