import { calculateGoalShortfall } from '../../core/domain/budget/category-goals';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import type { ColorRole } from '../../ui/theme/theme';

/** Null without a goal, and while Hide Balances is on. */
export function useGoalStatus(category: CategoryView): { text: string; color: ColorRole } | null {
  const { formatAmount, isHidden } = useMoneyFormatter();
  if (category.goal === null || isHidden) {
    return null;
  }
  const shortfall = calculateGoalShortfall(category.goal, category);
  return shortfall === 0
    ? { text: 'Funded', color: 'positive' }
    : { text: `${formatAmount(shortfall)} to go`, color: 'warning' };
}
