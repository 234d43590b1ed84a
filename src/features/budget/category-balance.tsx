import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Chip } from '../../ui/controls/chip';
import { createStyles } from '../../ui/theme/create-styles';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { getActivityFigure, getMainFigure } from './budget-figures';
import { CategoryProgressBar } from './category-progress-bar';
import { HeadlineFigure } from './headline-figure';
import { useGoalStatus } from './use-goal-status';

/** The top card of a category's detail: its balance, the terms of that balance, and the main actions. */
export function CategoryBalance({ month, category }: { month: Month; category: CategoryView }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const { formatAmount } = useMoneyFormatter();
  const goalStatus = useGoalStatus(category);
  const { id: categoryId, goal, carried, budgeted, isIncome, isBudgetable } = category;
  const mainFigure = getMainFigure(category);
  const terms = [
    { label: 'Carried Over', amount: carried },
    { label: 'Budgeted', amount: budgeted },
    getActivityFigure(category),
  ];

  return (
    <Section>
      <View style={styles.card}>
        <HeadlineFigure label={`${mainFigure.label} in ${formatMonth(month)}`} amount={mainFigure.amount} />
        <CategoryProgressBar category={category} />
        {isBudgetable && (
          <View style={styles.terms}>
            {terms.map(({ label, amount }) => (
              <View key={label} accessible style={styles.term}>
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
                <AmountText amount={amount} variant="headline" />
              </View>
            ))}
          </View>
        )}
      </View>
      {goal !== null && (
        <ListRow
          title={`${goal.isLongTerm ? 'Balance' : 'Monthly'} goal of ${formatAmount(goal.amount)}`}
          value={
            goalStatus && (
              <Text variant="secondary" color={goalStatus.color}>
                {goalStatus.text}
              </Text>
            )
          }
        />
      )}
      <View style={styles.actions}>
        {!isIncome && (
          <Chip
            label="Move Money"
            icon={ICONS.transfer}
            onPress={() => router.navigate({ pathname: '/move-money', params: { month, categoryId } })}
          />
        )}
        <Chip
          label="Add Transaction"
          icon={ICONS.add}
          onPress={() => router.navigate({ pathname: '/add-transaction', params: { categoryId } })}
        />
      </View>
    </Section>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  term: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
  },
}));
