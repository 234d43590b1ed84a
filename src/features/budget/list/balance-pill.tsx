import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { CategoryStatus } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { Icon, type IconSource } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING, type ColorRole } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { useCategoryStatus } from '../shared/category-status';
import { getPrimaryAmount } from '../shared/labeled-amounts';

export const PILL_PADDING = SPACING.sm;

export const STATUS_APPEARANCES: Record<CategoryStatus, { color: ColorRole; icon?: IconSource }> = {
  overspent: { color: 'negative', icon: ICONS.error },
  underfunded: { color: 'warning', icon: { ios: 'circle.lefthalf.filled', material: 'timelapse' } },
  funded: { color: 'positive', icon: ICONS.check },
  neutral: { color: 'text' },
};

/** Only a status that needs attention has a colored fill. A compact pill has no status icon, so that it fits its column. */
export function BalancePill({
  category,
  isCompact = false,
}: {
  category: CategoryView;
  isCompact?: boolean;
}): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const status = useCategoryStatus(category);
  const { color, icon } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.pill}>
      {!category.isIncome && <View style={[styles.fill, status === 'funded' ? styles.neutral : styles[status]]} />}
      {icon && !isCompact && <Icon source={icon} color={color} size={14} />}
      <AmountText
        amount={getPrimaryAmount(t, category).amount}
        variant={isCompact ? 'caption' : 'secondary'}
        color={color}
        style={styles.amount}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: PILL_PADDING,
  },
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  overspent: { backgroundColor: colors.negativeFill },
  underfunded: { backgroundColor: colors.warningFill },
  neutral: { backgroundColor: colors.separator, opacity: 0.5 },
  amount: { fontWeight: '600' },
}));
