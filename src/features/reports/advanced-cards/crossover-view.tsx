import type { ReactElement } from 'react';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard } from '../../../components/charts/chart-card';
import type { ChartData } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { formatMonthCount } from '../../../core/foundation/dates/format-month-count';
import type { CrossoverData, CrossoverMeta } from '../../../core/reports/advanced-cards/crossover-card';
import { createMonthPeriod } from '../../../core/reports/period';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { useTranslator } from '../../../ui/use-translator';
import type { CardBodyProps, CardFullViewProps, CardView } from '../cards/card-view';
import { ReportAmountRow } from '../cards/report-amount-link';
import { ReportList } from '../cards/report-list';
import { CrossoverSettings } from './crossover-settings';
import { DurationHeadline } from './duration-headline';

export const CROSSOVER_VIEW: CardView<CrossoverMeta, CrossoverData> = {
  icon: { ios: 'flag.checkered', material: 'sports_score' },
  Body: CrossoverBody,
  FullView: CrossoverFullView,
  Settings: CrossoverSettings,
};

function useCrossoverChart({ history, projection, targetIncome }: CrossoverData): ChartData {
  const t = useTranslator();
  const points = [...history, ...projection];
  return {
    type: 'line',
    axis: useIntervalAxis(
      points.map(({ month }) => month),
      'Monthly',
    ),
    series: [
      { name: t('Investment income'), color: 'positive', amounts: points.map((point) => point.investmentIncome) },
      {
        name: t('Expenses'),
        color: 'accent',
        amounts: [...history.map(({ expenses }) => expenses), ...projection.map(() => targetIncome)],
      },
    ],
  };
}

function CrossoverHeadline({ data: { projection, remainingMonthCount } }: { data: CrossoverData }): ReactElement {
  const t = useTranslator();
  const lastPoint = projection.at(-1);
  if (lastPoint === undefined) {
    return <Text color="textSecondary">{t('Edit this card to choose the accounts that you will live on.')}</Text>;
  }
  return remainingMonthCount === null ? (
    <DurationHeadline duration={t('N/A')} caption={t('Investments don’t cover expenses within 50 years')} />
  ) : (
    <DurationHeadline
      duration={formatMonthCount(t, remainingMonthCount)}
      caption={t('Could cover expenses from {{month}}', { month: formatMonth(t, lastPoint.month) })}
    />
  );
}

function CrossoverBody({ data }: CardBodyProps<CrossoverMeta, CrossoverData>): ReactElement {
  const chart = useCrossoverChart(data);
  return (
    <>
      <CrossoverHeadline data={data} />
      {data.history.length > 0 && <ChartPreview data={chart} />}
    </>
  );
}

function CrossoverFullView({ data, name }: CardFullViewProps<CrossoverMeta, CrossoverData>): ReactElement {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const chart = useCrossoverChart(data);
  const { history, projection, expenseFilter } = data;
  return (
    <ReportList
      rows={[...history].reverse()}
      getRowKey={({ month }) => month}
      renderRow={({ month, expenses, investmentIncome }) => (
        <ReportAmountRow
          title={formatMonth(t, month)}
          subtitle={t('Investment income {{amount}}', { amount: formatAmount(investmentIncome) })}
          reportAmount={{ amount: expenses, filter: { ...createMonthPeriod(month), filters: [expenseFilter] } }}
        />
      )}
      headings={[t('Month'), t('Expenses')]}
      footer={t(
        'Investment income is what the withdrawal rate allows each month. Later months are a projection from this card’s settings.',
      )}
    >
      <ChartCard>
        <CrossoverHeadline data={data} />
        {history.length > 0 && (
          <SeriesChart
            label={name}
            data={chart}
            details={[
              {
                name: t('Balance'),
                amounts: [...history, ...projection].map(({ investedBalance }) => investedBalance),
              },
            ]}
          />
        )}
      </ChartCard>
    </ReportList>
  );
}
