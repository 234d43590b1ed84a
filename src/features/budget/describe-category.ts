import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import type { ViewOptions } from '../../core/domain/budget/view-settings';
import type { MoneyFormatter } from '../../hooks/data/use-money-formatter';
import { getActivityFigure, getMainFigure, type Figure } from './budget-figures';

/** The accessibility label of a category's row. */
export function describeCategory(category: CategoryView, { describeAmount }: MoneyFormatter): string {
  const describeFigure = ({ amount, label }: Figure): string => `${describeAmount(amount)} ${label.toLowerCase()}`;
  const summary = `${category.name}, ${describeFigure(getMainFigure(category))}`;
  return category.isBudgetable
    ? `${summary}, ${describeFigure(getActivityFigure(category))} of ${describeAmount(category.budgeted)}`
    : summary;
}

/** Continues the label. Null when nothing is carried over, and with Hide Balances on, because it reveals a sign. */
export function describeCarriedAmount(
  { carried }: CategoryView,
  { describeAmount, isHidden }: MoneyFormatter,
): string | null {
  return carried === 0 || isHidden
    ? null
    : `${carried > 0 ? 'plus' : 'minus'} ${describeAmount(Math.abs(carried))} carried over`;
}

/** The line under the bar of a Clean row. Without the carried amount, spending saved money would read as overspending. */
export function formatCategoryCaption(
  category: CategoryView,
  { showsSpent, hidesBudgeted }: ViewOptions,
  { formatAmount, isHidden }: MoneyFormatter,
): string | null {
  const { isBudgetable, budgeted, carried } = category;
  if (!isBudgetable) {
    return null;
  }
  const { label, amount } = getActivityFigure(category);
  const activityText = `${label} ${formatAmount(amount)}`;
  if (hidesBudgeted) {
    return showsSpent ? activityText : null;
  }
  const caption = `${showsSpent ? `${activityText} of` : 'Budgeted'} ${formatAmount(budgeted)}`;
  return carried === 0 || isHidden
    ? caption
    : `${caption} ${carried > 0 ? '+' : '−'} ${formatAmount(Math.abs(carried))} carried`;
}
