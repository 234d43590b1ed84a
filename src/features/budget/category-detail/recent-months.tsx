import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CHART_CARD_STYLE } from '../../../components/charts/chart-card';
import type { ChartSeries } from '../../../components/charts/chart-layout';
import { MonthChart } from '../../../components/charts/month-chart';
import { listRecentCategoryMonths } from '../../../core/domain/budget/category-activity';
import { toActivity } from '../../../core/domain/budget/category-progress';
import type { CategoryView } from '../../../core/domain/budget/get-budget-view';
import { getMonth, type Month } from '../../../core/foundation/dates/month';
import { createMonthPeriod } from '../../../core/reports/period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useToday } from '../../../hooks/runtime/use-today';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';

/** The complete months before `month` as bars, with their average. */
export function RecentMonths({ month, category }: { month: Month; category: CategoryView }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { id: categoryId, name, isIncome, isBudgetable } = category;
  const { months: rows, average } = useBudgetQuery(listRecentCategoryMonths, {
    categoryId,
    month,
    currentMonth: getMonth(useToday()),
  });
  const months = rows.map((row) => row.month);
  const series: ChartSeries[] = [
    {
      name: isIncome ? t('Received') : t('Spent'),
      amounts: rows.map(({ spent }) => toActivity(spent, isIncome)),
      color: 'accent',
    },
    {
      name: t('Average'),
      amounts: rows.map(() => toActivity(average, isIncome)),
      color: 'textSecondary',
      isDashed: true,
    },
  ];

  function openRegister(): void {
    const dates = createMonthPeriod(months[0] ?? month, months.at(-1));
    router.navigate({ pathname: '/transactions', params: { title: name, categoryId, ...dates } });
  }

  if (rows.every(({ spent, budgeted }) => spent === 0 && budgeted === 0)) {
    return null;
  }
  return (
    <Section title={t('Recent Months')}>
      <View style={CHART_CARD_STYLE}>
        <MonthChart
          label={t('Recent Months')}
          data={{ type: 'bar', months, series }}
          details={isBudgetable ? [{ name: t('Budgeted'), amounts: rows.map(({ budgeted }) => budgeted) }] : []}
        />
      </View>
      <ListRow title={t('Show Transactions')} titleColor="accent" onPress={openRegister} />
    </Section>
  );
}
