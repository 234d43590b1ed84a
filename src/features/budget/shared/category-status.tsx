import type { ReactElement } from 'react';
import {
  calculateGoalShortfall,
  calculateProgress,
  getCategoryStatus,
  type CategoryStatus,
} from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { HIDDEN_PROGRESS_CATEGORY_IDS, INVERSE_PROGRESS_CATEGORY_IDS } from '../../../core/domain/budget/view-settings';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { ProgressBar } from '../../../ui/elements/progress-bar';
import type { ColorRole } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { useIdFlag } from './use-id-flag';

/**
 * Returns the status of `category`. It is `neutral` with Hide Balances, because a status reveals the sign of the
 * balance.
 */
export function useCategoryStatus(category: CategoryView): CategoryStatus {
  return useMoneyFormatter().isHidden ? 'neutral' : getCategoryStatus(category);
}

/** Returns the text and color of the goal of `category`, or null without a goal and with Hide Balances. */
export function useGoalStatus(category: CategoryView): { text: string; color: ColorRole } | null {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  if (category.goal === null || isHidden) {
    return null;
  }
  const shortfall = calculateGoalShortfall(category.goal, category);
  return shortfall === 0
    ? { text: t('Funded'), color: 'positive' }
    : { text: t('{{amount}} to go', { amount: formatAmount(shortfall) }), color: 'warning' };
}

export function CategoryProgressBar({ category }: { category: CategoryView }): ReactElement | null {
  const { isHidden: areAmountsHidden } = useMoneyFormatter();
  const [isBarHidden] = useIdFlag(HIDDEN_PROGRESS_CATEGORY_IDS, category.id);
  const [isInverse] = useIdFlag(INVERSE_PROGRESS_CATEGORY_IDS, category.id);
  const status = useCategoryStatus(category);
  if (isBarHidden || !category.isBudgetable) {
    return null;
  }
  return (
    <ProgressBar
      fraction={areAmountsHidden ? 0 : calculateProgress(category, isInverse)}
      color={status === 'overspent' ? 'negative' : 'positive'}
    />
  );
}
