import { getBudgetView, type BudgetView } from '../../core/budget/get-budget-view';
import { getMonthRange, isMonthInRange } from '../../core/budget/month-range';
import { getMonth } from '../../core/dates/month';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useToday } from '../../hooks/use-today';

/** Reads the current month unless `requestedMonth` is one of the budget's months. */
export function useBudgetView(requestedMonth = ''): BudgetView {
  const currentMonth = getMonth(useToday());
  const range = useBudgetQuery(getMonthRange, currentMonth);
  return useBudgetQuery(
    getBudgetView,
    isMonthInRange(requestedMonth, range) ? requestedMonth : currentMonth,
    currentMonth,
  );
}
