import { getBudgetMonth, type BudgetMonth } from '../core/budget/get-budget-month';
import { getMonth, type Month } from '../core/dates/month';
import { useBudgetQuery } from './use-budget-query';
import { useToday } from './use-today';

/** Defaults to the current month. */
export function useBudgetMonth(month?: Month): BudgetMonth {
  const currentMonth = getMonth(useToday());
  return useBudgetQuery(getBudgetMonth, month ?? currentMonth, currentMonth);
}
