import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import type { CategoryStatus } from '../../core/budget/category-progress';
import type { CategoryView } from '../../core/budget/get-budget-view';
import { createStyles } from '../../ui/create-styles';
import { Icon, type IconSource } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { RADIUS, SPACING, type ColorRole } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import { getMainFigure } from './budget-figures';
import { useCategoryStatus } from './use-category-status';

const ICON_SIZE = 12;
export const PILL_PADDING = SPACING.sm;
/** What a Compact column adds for the pill. An icon uses the room that its shorter amount leaves. */
export const PILL_DECORATION_WIDTH = 2 * PILL_PADDING;

const APPEARANCES: Record<CategoryStatus, { color: ColorRole; fill: ColorRole; icon?: IconSource }> = {
  overspent: { color: 'negative', fill: 'negativeFill', icon: ICONS.error },
  underfunded: {
    color: 'warning',
    fill: 'warningFill',
    icon: { ios: 'circle.lefthalf.filled', material: 'timelapse' },
  },
  funded: { color: 'positive', fill: 'positiveFill', icon: ICONS.check },
  neutral: { color: 'text', fill: 'background' },
};

export function BalancePill({
  category,
  variant,
}: {
  category: CategoryView;
  variant: 'secondary' | 'caption';
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, fill, icon } = APPEARANCES[useCategoryStatus(category)];
  return (
    <View style={[styles.pill, !category.isIncome && { backgroundColor: colors[fill] }]}>
      {icon && <Icon source={icon} color={color} size={ICON_SIZE} />}
      <AmountText amount={getMainFigure(category).amount} variant={variant} color={color} style={styles.amount} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  pill: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: PILL_PADDING,
    borderRadius: RADIUS.pill,
  },
  amount: { fontWeight: '600' },
}));
