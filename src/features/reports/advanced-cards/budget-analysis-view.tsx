import type { ReactElement } from 'react';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard } from '../../../components/charts/chart-card';
import type { ChartData, ChartSeries } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { getMonth } from '../../../core/foundation/dates/month';
import { negateAmount } from '../../../core/foundation/money/amount';
import type { BudgetAnalysisData, BudgetAnalysisMeta } from '../../../core/reports/advanced-cards/budget-analysis-card';
import { createMonthPeriod } from '../../../core/reports/period';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import { CardHeadline } from '../cards/card-headline';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from '../cards/card-view';
import { ReportAmountRow } from '../cards/report-amount-link';
import { ReportList } from '../cards/report-list';

type BodyProps = CardBodyProps<BudgetAnalysisMeta, BudgetAnalysisData>;

export const BUDGET_ANALYSIS_VIEW: CardView<BudgetAnalysisMeta, BudgetAnalysisData> = {
  icon: { ios: 'chart.bar.xaxis', material: 'analytics' },
  hasFilter: true,
  Body: BudgetAnalysisBody,
  FullView: BudgetAnalysisFullView,
  Settings: BudgetAnalysisSettings,
};

function useAnalysisChart({ meta, data: { points } }: BodyProps): ChartData {
  const t = useTranslator();
  const { graphType, showBalance = true, balanceOnly = false } = meta;
  const axis = useIntervalAxis(
    points.map(({ month }) => month),
    'Monthly',
  );
  const balanceSeries: ChartSeries = {
    name: t('Balance'),
    color: 'text',
    amounts: points.map(({ balance }) => balance),
    isLine: true,
  };
  if (balanceOnly) {
    return { type: 'line', axis, series: [{ ...balanceSeries, color: 'accent' }] };
  }
  return {
    type: graphType === 'Line' ? 'line' : 'bar',
    axis,
    series: [
      { name: t('Budgeted'), color: 1, amounts: points.map(({ budgeted }) => budgeted) },
      { name: t('Spent'), color: 0, amounts: points.map(({ spent }) => negateAmount(spent)) },
      ...(showBalance ? [balanceSeries] : []),
    ],
  };
}

function BalanceHeadline({ data: { balance, period } }: Pick<BodyProps, 'data'>): ReactElement {
  const t = useTranslator();
  const month = formatMonth(t, getMonth(period.endDate));
  return (
    <CardHeadline
      amount={balance}
      color={balance < 0 ? 'negative' : undefined}
      caption={t('Balance in {{month}}', { month })}
    />
  );
}

function BudgetAnalysisBody(props: BodyProps): ReactElement {
  return (
    <>
      <BalanceHeadline data={props.data} />
      <ChartPreview data={useAnalysisChart(props)} />
    </>
  );
}

function BudgetAnalysisFullView({
  meta,
  data,
  name,
}: CardFullViewProps<BudgetAnalysisMeta, BudgetAnalysisData>): ReactElement {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  const chart = useAnalysisChart({ meta, data });
  const { points, filters } = data;
  return (
    <ReportList
      rows={[...points].reverse()}
      getRowKey={({ month }) => month}
      renderRow={({ month, budgeted, spent }) => (
        <ReportAmountRow
          title={formatMonth(t, month)}
          subtitle={t('Budgeted {{amount}}', { amount: formatAmount(budgeted) })}
          reportAmount={{ amount: negateAmount(spent), filter: { ...createMonthPeriod(month), filters } }}
        />
      )}
      headings={[t('Month'), t('Spent')]}
      footer={t(
        'The balance is what the categories have left. Overspending is cleared in the next month, unless it rolls over. Only a filter on categories applies.',
      )}
    >
      <ChartCard>
        <BalanceHeadline data={data} />
        {points.length > 0 && (
          <SeriesChart
            label={name}
            data={chart}
            details={[
              { name: t('Overspending adjustment'), amounts: points.map((point) => point.overspendingAdjustment) },
            ]}
          />
        )}
      </ChartCard>
    </ReportList>
  );
}

function BudgetAnalysisSettings({ meta, onChange }: CardSettingsProps<BudgetAnalysisMeta>): ReactElement {
  const t = useTranslator();
  const { graphType = 'Bar', showBalance = true, balanceOnly = false, showHiddenCategories = false } = meta;
  return (
    <Section>
      <ChoiceRow
        title={t('Chart')}
        options={[
          { id: 'Bar', title: t('Bars') },
          { id: 'Line', title: t('Lines', { context: 'chart' }) },
          { id: 'balance', title: t('Balance Only') },
        ]}
        selectedId={balanceOnly ? 'balance' : graphType}
        onSelect={(id) => onChange(id === 'balance' ? { balanceOnly: true } : { balanceOnly: false, graphType: id })}
      />
      {!balanceOnly && (
        <SwitchRow
          title={t('Show Balance')}
          value={showBalance}
          onValueChange={(isOn) => onChange({ showBalance: isOn })}
        />
      )}
      <SwitchRow
        title={t('Include Hidden Categories')}
        value={showHiddenCategories}
        onValueChange={(isOn) => onChange({ showHiddenCategories: isOn })}
      />
    </Section>
  );
}
