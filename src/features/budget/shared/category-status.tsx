import type { ReactElement } from 'react';
import {
  calculateGoalShortfall,
  calculateProgress,
  getCategoryStatus,
  type CategoryStatus,
} from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { HIDDEN_PROGRESS_CATEGORY_IDS, INVERSE_PROGRESS_CATEGORY_IDS } from '../../../core/domain/budget/view-settings';
import { formatDate } from '../../../core/foundation/dates/format-date';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { ProgressBar } from '../../../ui/elements/progress-bar';
import { Text } from '../../../ui/elements/text';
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

interface StatusText {
  text: string;
  color: ColorRole;
}

/** Returns the progress of the goal of `category`, or null without a goal and with Hide Balances. */
export function useGoalStatus(category: CategoryView): StatusText | null {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  if (category.goal === null || isHidden) {
    return null;
  }
  const shortfall = calculateGoalShortfall(category.goal, category);
  if (shortfall === 0) {
    return { text: t('Funded'), color: 'positive' };
  }
  const amount = formatAmount(shortfall);
  return category.goal.isLongTerm
    ? { text: t('{{amount}} to go', { amount }), color: 'textSecondary' }
    : { text: t('Needs {{amount}}', { amount }), color: 'warning' };
}

/** Returns the due bills of `category`, as a warning when they exceed its balance, or null without any. */
export function useBillStatus({ dueBills, balance }: CategoryView): StatusText | null {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const lastDate = dueBills?.dates.at(-1);
  if (dueBills === null || lastDate === undefined) {
    return null;
  }
  const values = { amount: formatAmount(dueBills.amount), date: formatDate(t, lastDate, dateFormat, 'shortMonthDay') };
  return {
    text: dueBills.dates.length === 1 ? t('{{amount}} due {{date}}', values) : t('{{amount}} due by {{date}}', values),
    color: dueBills.amount > balance && !isHidden ? 'warning' : 'text',
  };
}

export function StatusCaption({ status }: { status: StatusText }): ReactElement {
  return (
    <Text variant="caption" color={status.color} style={{ fontVariant: ['tabular-nums'] }}>
      {status.text}
    </Text>
  );
}

export function CategoryProgressBar({ category }: { category: CategoryView }): ReactElement | null {
  const { isHidden: areAmountsHidden } = useMoneyFormatter();
  const [isBarHidden] = useIdFlag(HIDDEN_PROGRESS_CATEGORY_IDS, category.id);
  const [isInverse] = useIdFlag(INVERSE_PROGRESS_CATEGORY_IDS, category.id);
  const status = useCategoryStatus(category);
  if (isBarHidden || !category.isBudgetable || category.isOwed) {
    return null;
  }
  return (
    <ProgressBar
      fraction={areAmountsHidden ? 0 : calculateProgress(category, isInverse)}
      color={status === 'overspent' ? 'negative' : 'positive'}
    />
  );
}
