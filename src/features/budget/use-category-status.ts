import { getCategoryStatus, type CategoryStatus } from '../../core/domain/budget/category-progress';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';

/** Always neutral while Hide Balances is on, because a status reveals the sign of the balance. */
export function useCategoryStatus(category: CategoryView): CategoryStatus {
  return useMoneyFormatter().isHidden ? 'neutral' : getCategoryStatus(category);
}
