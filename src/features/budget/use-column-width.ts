import { useWindowDimensions } from 'react-native';
import { toActivity } from '../../core/domain/budget/category-progress';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { VIEW_OPTIONS } from '../../core/domain/budget/view-settings';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';

/** The mean width of a digit or separator in the caption type, and the width of the widest column heading. */
const CHARACTER_WIDTH = 7.4;
const HEADING_WIDTH = 60;

/** The width of a Compact column that fits the month's longest amount. Null in the Clean view and with large text. */
export function useColumnWidth({ groups }: BudgetView): number | null {
  const [{ layout }] = useSetting(VIEW_OPTIONS);
  const { formatAmount } = useMoneyFormatter();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (layout === 'clean' || isLargeText) {
    return null;
  }
  const amounts = groups
    .flatMap((group) => [group, ...group.categories])
    .flatMap(({ budgeted, spent, balance, isIncome }) => [budgeted, toActivity(spent, isIncome), balance]);
  const extremes = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const amountWidths = extremes.map((amount) => formatAmount(amount).length * CHARACTER_WIDTH);
  return Math.max(HEADING_WIDTH, ...amountWidths) * fontScale;
}
