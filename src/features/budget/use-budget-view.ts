import { getBudgetView, type BudgetView } from '../../core/budget/get-budget-view';
import { getMonth } from '../../core/dates/month';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useRequestedMonth } from '../../hooks/use-requested-month';
import { useToday } from '../../hooks/use-today';

export function useBudgetView(requestedMonth?: string): BudgetView {
  return useBudgetQuery(getBudgetView, useRequestedMonth(requestedMonth), getMonth(useToday()));
}
