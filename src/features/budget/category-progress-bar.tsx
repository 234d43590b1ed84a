import type { ReactElement } from 'react';
import { calculateProgress } from '../../core/domain/budget/category-progress';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { HIDDEN_PROGRESS_CATEGORY_IDS, INVERSE_PROGRESS_CATEGORY_IDS } from '../../core/domain/budget/view-settings';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { useCategoryStatus } from './use-category-status';
import { useIdFlag } from './use-id-flag';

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
