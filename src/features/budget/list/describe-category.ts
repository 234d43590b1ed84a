import { toActivity } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import type { ViewOptions } from '../../../core/domain/budget/view-settings';
import type { Translator } from '../../../core/foundation/i18n/translator';
import type { MoneyFormatter } from '../../../hooks/data/use-money-formatter';

/** Returns the accessibility label of the row of `category`. */
export function describeCategory(t: Translator, category: CategoryView, { describeAmount }: MoneyFormatter): string {
  const { name, isIncome, isBudgetable } = category;
  const activity = describeAmount(toActivity(category.spent, isIncome));
  if (!isBudgetable) {
    return t('{{name}}, {{activity}} received', { name, activity });
  }
  const values = {
    name,
    activity,
    balance: describeAmount(category.balance),
    budgeted: describeAmount(category.budgeted),
  };
  return isIncome
    ? t('{{name}}, {{balance}} expected, {{activity}} received of {{budgeted}}', values)
    : t('{{name}}, {{balance}} available, {{activity}} spent of {{budgeted}}', values);
}

/** Returns the accessibility text of `carried`. It is null for 0, and with Hide Balances, because it reveals a sign. */
export function describeCarriedAmount(
  t: Translator,
  { carried }: CategoryView,
  { describeAmount, isHidden }: MoneyFormatter,
): string | null {
  if (carried === 0 || isHidden) {
    return null;
  }
  const amount = describeAmount(Math.abs(carried));
  return carried > 0 ? t('plus {{amount}} carried over', { amount }) : t('minus {{amount}} carried over', { amount });
}

/**
 * Returns the line under the progress bar of `category` in the Clean view. It includes the carried amount, without
 * which spending saved money would read as overspending.
 */
export function formatCategoryCaption(
  t: Translator,
  category: CategoryView,
  { showsSpent, hidesBudgeted }: ViewOptions,
  { formatAmount, isHidden }: MoneyFormatter,
): string | null {
  const { isBudgetable, isIncome, carried } = category;
  if (!isBudgetable || (hidesBudgeted && !showsSpent)) {
    return null;
  }
  const activity = formatAmount(toActivity(category.spent, isIncome));
  if (hidesBudgeted) {
    return isIncome ? t('Received {{activity}}', { activity }) : t('Spent {{activity}}', { activity });
  }
  const budgeted = formatAmount(category.budgeted);
  const activityCaption = isIncome
    ? t('Received {{activity}} of {{budgeted}}', { activity, budgeted })
    : t('Spent {{activity}} of {{budgeted}}', { activity, budgeted });
  const caption = showsSpent ? activityCaption : t('Budgeted {{budgeted}}', { budgeted });
  if (carried === 0 || isHidden) {
    return caption;
  }
  const values = { caption, amount: formatAmount(Math.abs(carried)) };
  return carried > 0 ? t('{{caption}} + {{amount}} carried', values) : t('{{caption}} − {{amount}} carried', values);
}
