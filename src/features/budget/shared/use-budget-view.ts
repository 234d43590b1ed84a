import { getBudgetView, type BudgetView } from '../../../core/domain/budget/get-budget-view';
import { getMonth } from '../../../core/foundation/dates/month';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useRequestedMonth } from '../../../hooks/domain/use-budget-month';
import { useToday } from '../../../hooks/runtime/use-today';

export function useBudgetView(requestedMonth?: string): BudgetView {
  return useBudgetQuery(getBudgetView, useRequestedMonth(requestedMonth), getMonth(useToday()));
}
