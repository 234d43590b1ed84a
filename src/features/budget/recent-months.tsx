import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CategoryView } from '../../core/domain/budget/get-budget-view';
import { listRecentCategoryMonths } from '../../core/domain/budget/list-recent-category-months';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { createStyles } from '../../ui/theme/create-styles';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { getActivityFigure } from './budget-figures';

/** The months before `month`. The bars share one scale, so they compare the months with each other. */
export function RecentMonths({ month, category }: { month: Month; category: CategoryView }): ReactElement | null {
  const styles = useStyles();
  const router = useRouter();
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const { id: categoryId, isIncome, isBudgetable } = category;
  const rows = useBudgetQuery(listRecentCategoryMonths, { categoryId, month, currentMonth: getMonth(useToday()) }).map(
    (row) => ({
      ...row,
      activity: getActivityFigure({ spent: row.spent, isIncome }),
    }),
  );
  const maxActivity = Math.max(1, ...rows.map(({ activity }) => activity.amount));

  function formatSummary({ activity, budgeted }: (typeof rows)[number], toText: (amount: Amount) => string): string {
    const summary = `${activity.label} ${toText(activity.amount)}`;
    return isBudgetable ? `${summary}, budgeted ${toText(budgeted)}` : summary;
  }

  // `navigate` would change the month of the open screen, so that Back skipped it.
  function openMonth(earlierMonth: Month): void {
    router.push({ pathname: '/category', params: { categoryId, month: earlierMonth } });
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Recent Months">
      {rows.map((row) => (
        <Touchable
          key={row.month}
          aria-label={`${formatMonth(row.month)}, ${formatSummary(row, describeAmount)}`}
          onPress={() => openMonth(row.month)}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text>{formatMonth(row.month, 'MMMM')}</Text>
            <Text variant="caption" color="textSecondary" style={styles.figures}>
              {formatSummary(row, formatAmount)}
            </Text>
          </View>
          <ProgressBar fraction={isHidden ? 0 : row.activity.amount / maxActivity} />
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
