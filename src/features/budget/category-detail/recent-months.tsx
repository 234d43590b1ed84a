import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listRecentCategoryMonths } from '../../../core/domain/budget/category-activity';
import { toActivity } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import type { Amount } from '../../../core/foundation/money/amount';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useToday } from '../../../hooks/runtime/use-today';
import { Touchable } from '../../../ui/controls/touchable';
import { ProgressBar } from '../../../ui/elements/progress-bar';
import { Text } from '../../../ui/elements/text';
import { Section } from '../../../ui/lists/section';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

/** The months before `month`. The bars share one scale, so they compare the months with each other. */
export function RecentMonths({ month, category }: { month: Month; category: CategoryView }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const { id: categoryId, isIncome, isBudgetable } = category;
  const rows = useBudgetQuery(listRecentCategoryMonths, { categoryId, month, currentMonth: getMonth(useToday()) }).map(
    (row) => ({
      ...row,
      activity: toActivity(row.spent, isIncome),
    }),
  );
  const maxActivity = Math.max(1, ...rows.map(({ activity }) => activity));

  function formatSummary({ activity, budgeted }: (typeof rows)[number], toText: (amount: Amount) => string): string {
    const values = { activity: toText(activity), budgeted: toText(budgeted) };
    if (!isBudgetable) {
      return t('Received {{activity}}', values);
    }
    return isIncome
      ? t('Received {{activity}}, budgeted {{budgeted}}', values)
      : t('Spent {{activity}}, budgeted {{budgeted}}', values);
  }

  // `navigate` would change the month of the open screen, so that Back skipped it.
  function openMonth(earlierMonth: Month): void {
    router.push({ pathname: '/category', params: { categoryId, month: earlierMonth } });
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('Recent Months')}>
      {rows.map((row) => (
        <Touchable
          key={row.month}
          aria-label={`${formatMonth(t, row.month)}, ${formatSummary(row, describeAmount)}`}
          onPress={() => openMonth(row.month)}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text>{formatMonth(t, row.month, 'month')}</Text>
            <Text variant="caption" color="textSecondary" style={styles.summary}>
              {formatSummary(row, formatAmount)}
            </Text>
          </View>
          <ProgressBar fraction={isHidden ? 0 : row.activity / maxActivity} />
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
  summary: { fontVariant: ['tabular-nums'] },
}));
