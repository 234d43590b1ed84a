import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { VIEW_OPTIONS } from '../../../core/domain/budget/view-settings';
import { useSetting } from '../../../hooks/runtime/use-setting';
import { Touchable, type TouchableProps } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/elements/icon';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { CategoryProgressBar, StatusCaption, useBillStatus, useCategoryStatus } from '../shared/category-status';
import { listOptionalAmounts } from '../shared/labeled-amounts';
import { BalancePill, PILL_PADDING, STATUS_APPEARANCES } from './balance-pill';
import { CategoryName } from './category-name';

interface CompactRowContentProps {
  category: CategoryView;
  columnWidth: number;
  pillProps: TouchableProps;
}

export function CompactRowContent({ category, columnWidth, pillProps }: CompactRowContentProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [viewOptions] = useSetting(VIEW_OPTIONS);
  const { icon, color } = STATUS_APPEARANCES[useCategoryStatus(category)];
  const billStatus = useBillStatus(category);
  return (
    <View style={styles.content}>
      <View style={styles.title}>
        <View style={styles.name}>
          <CategoryName category={category} variant="secondary" />
          {icon && <Icon source={icon} color={color} size={14} />}
        </View>
        {billStatus ? <StatusCaption status={billStatus} /> : <CategoryProgressBar category={category} />}
      </View>
      {listOptionalAmounts(t, category, viewOptions).map(({ amount }, index) => (
        <View key={index} style={[styles.column, { minWidth: columnWidth }]}>
          <AmountText amount={amount} variant="caption" />
        </View>
      ))}
      <Touchable {...pillProps} style={[styles.column, { minWidth: columnWidth + 2 * PILL_PADDING }]}>
        <BalancePill category={category} isCompact />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(() => ({
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  column: { alignItems: 'flex-end', justifyContent: 'center' },
}));
