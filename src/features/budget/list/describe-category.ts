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
 * Returns the line under the progress bar of `category` in the Clean view. It compares the activity with the budgeted
 * plus the carried amount, because spending saved money would otherwise read as overspending.
 */
export function formatCategoryCaption(
  t: Translator,
  category: CategoryView,
  { showsSpent, hidesBudgeted }: ViewOptions,
  formatter: MoneyFormatter,
): string | null {
  const { formatAmount, isHidden } = formatter;
  const { isBudgetable, isIncome, budgeted, carried, spent } = category;
  if (!isBudgetable || (hidesBudgeted && !showsSpent)) {
    return null;
  }
  if (category.isOwed) {
    return t('Rolls over until you are repaid');
  }
  if (!showsSpent) {
    return formatBudgetedCaption(t, category, formatter);
  }
  if (spent > 0 && !isIncome && !isHidden) {
    return t('{{amount}} refunded', { amount: formatAmount(spent) });
  }
  const activity = formatAmount(toActivity(spent, isIncome));
  const funds = budgeted + carried;
  if (hidesBudgeted || (funds < 0 && !isHidden)) {
    return isIncome ? t('Received {{activity}}', { activity }) : t('Spent {{activity}}', { activity });
  }
  return t('{{amount}} of {{total}}', { amount: activity, total: formatAmount(funds) });
}

function formatBudgetedCaption(
  t: Translator,
  { budgeted, carried }: CategoryView,
  { formatAmount, isHidden }: MoneyFormatter,
): string {
  const values = { budgeted: formatAmount(budgeted), carried: formatAmount(Math.abs(carried)) };
  if (carried === 0 || isHidden) {
    return t('Budgeted {{budgeted}}', values);
  }
  return carried > 0
    ? t('Budgeted {{budgeted}} + {{carried}} carried', values)
    : t('Budgeted {{budgeted}} − {{carried}} carried', values);
}
