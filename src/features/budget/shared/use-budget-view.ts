import { getBudgetView, type BudgetView } from '../../../core/domain/budget/get-budget-view';
import { getMonth } from '../../../core/foundation/dates/month';
import { calculateMonthForecast, type MonthForecast } from '../../../core/planning/needs/calculate-month-forecast';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useStableBudgetScan } from '../../../hooks/data/use-budget-scan';
import { useRequestedMonth } from '../../../hooks/domain/use-budget-month';
import { useToday } from '../../../hooks/runtime/use-today';

export function useBudgetView(requestedMonth?: string): BudgetView {
  return useBudgetQuery(getBudgetView, useRequestedMonth(requestedMonth), getMonth(useToday()));
}

/**
 * Like `useBudgetView`, and adds the needs and due bills once they are calculated. Until then, and in a month that has
 * ended, `forecast` is null and `view` has the stored goals.
 */
export function useBudgetViewWithForecast(requestedMonth?: string): {
  view: BudgetView;
  forecast: MonthForecast | null;
} {
  const today = useToday();
  const month = useRequestedMonth(requestedMonth);
  const { data } = useStableBudgetScan(calculateMonthForecast, month, today);
  const forecast = data?.month === month ? data : null;
  return { view: useBudgetQuery(getBudgetView, month, getMonth(today), forecast), forecast };
}
