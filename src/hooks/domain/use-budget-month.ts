import { getBudgetMonth, type BudgetMonth } from '../../core/domain/budget/get-budget-month';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../data/use-budget-query';
import { useToday } from '../runtime/use-today';

/** Defaults to the current month. */
export function useBudgetMonth(month?: Month): BudgetMonth {
  const currentMonth = getMonth(useToday());
  return useBudgetQuery(getBudgetMonth, month ?? currentMonth, currentMonth);
}
