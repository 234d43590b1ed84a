import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Touchable, type TouchableProps } from '../../../ui/controls/touchable';
import { Separator } from '../../../ui/elements/separator';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { useBillStatus, useGoalStatus } from '../shared/category-status';
import type { BudgetRowActions } from './budget-rows';
import { useCategoryIndicators } from './category-name';
import { CleanRowContent } from './clean-row-content';
import { CompactRowContent } from './compact-row-content';
import { describeCarriedAmount, describeCategory } from './describe-category';

interface CategoryRowProps {
  category: CategoryView;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  /** Null in the Clean view. */
  columnWidth: number | null;
  actions: BudgetRowActions;
}

export const CategoryRow = memo(function CategoryRow({
  category,
  isFirst,
  isLast,
  isSelected,
  columnWidth,
  actions,
}: CategoryRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const formatter = useMoneyFormatter();
  const goalStatus = useGoalStatus(category);
  const billStatus = useBillStatus(category);
  const { id, isIncome, isBudgetable } = category;
  const isClean = columnWidth === null;
  const menuAction = { name: 'longpress', label: t('Category Actions') };
  const moveAction = { name: 'moveMoney', label: t('Move Money') };
  const indicatorLabels = useCategoryIndicators(category).map(({ label }) => label);
  const states = [
    describeCarriedAmount(t, category, formatter),
    goalStatus?.text,
    billStatus?.text,
    ...indicatorLabels,
  ].filter(Boolean);

  const selectRow = (): void => (isBudgetable ? actions.openKeypad(id) : actions.openDetails(id));
  const openMenu = (): void => actions.openMenu(id);
  const openMoveMoney = (): void => actions.openMoveMoney(id);
  // The row is one accessibility element, so a screen reader reaches `BalancePill` through the Move Money action.
  const pillProps: TouchableProps = {
    role: 'none',
    accessible: false,
    focusable: false,
    onPress: isIncome ? selectRow : openMoveMoney,
    onLongPress: openMenu,
  };

  return (
    <View style={[styles.row, isClean && [styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]]}>
      {!isFirst && <Separator />}
      <Touchable
        aria-label={describeCategory(t, category, formatter)}
        aria-valuetext={states.length > 0 ? states.join(', ') : undefined}
        aria-selected={isSelected}
        accessibilityActions={isIncome ? [menuAction] : [moveAction, menuAction]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === moveAction.name ? openMoveMoney() : openMenu()
        }
        onPress={selectRow}
        onLongPress={openMenu}
        style={isSelected && styles.selected}
      >
        {isClean ? (
          <CleanRowContent category={category} pillProps={pillProps} />
        ) : (
          <CompactRowContent category={category} columnWidth={columnWidth} pillProps={pillProps} />
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  card: { marginHorizontal: SPACING.lg, overflow: 'hidden' },
  cardTop: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  cardBottom: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  selected: { backgroundColor: colors.accentFill },
}));
