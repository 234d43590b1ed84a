import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { ChartCard } from '../../components/charts/chart-card';
import type { ChartSeries } from '../../components/charts/chart-layout';
import { MonthChart } from '../../components/charts/month-chart';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, listMonths, type Month } from '../../core/foundation/dates/month';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const MAX_MONTHLY_ROW_COUNT = 24;

type Balances = Pick<ChartSeries, 'name' | 'amounts'>;

interface BalanceScheduleProps {
  /** The month of the first amount. */
  balanceMonth: Month;
  balances: Balances;
  /** The accessibility label of the chart. */
  chartLabel: string;
  /** Drawn as a dashed line. It is at least as long as `balances`. */
  baseline: Balances | null;
}

/** A chart of future balances, and the same balances as a list by month or, for a long schedule, by year. */
export function BalanceSchedule({ balanceMonth, balances, chartLabel, baseline }: BalanceScheduleProps): ReactElement {
  const t = useTranslator();
  const lastIndex = balances.amounts.length - 1;
  const months = listMonths(balanceMonth, addMonths(balanceMonth, (baseline ?? balances).amounts.length - 1));
  const baselineSeries: ChartSeries[] = baseline ? [{ ...baseline, color: 'textSecondary', isDashed: true }] : [];
  const rowStep = lastIndex > MAX_MONTHLY_ROW_COUNT ? 12 : 1;
  const rows = balances.amounts
    .map((amount, index) => ({ amount, month: addMonths(balanceMonth, index) }))
    .filter((_, index) => index % rowStep === 0 || index === lastIndex);
  return (
    <>
      <ChartCard>
        <MonthChart
          label={chartLabel}
          data={{ type: 'line', months, series: [{ ...balances, color: 'accent' }, ...baselineSeries] }}
          initialIndex={Math.min(12, lastIndex)}
        />
      </ChartCard>
      <Section title={balances.name} footer={t('An estimate at a constant rate, without fees or taxes.')}>
        {rows.map(({ month, amount }) => (
          <ListRow key={month} title={formatMonth(t, month)} value={<AmountText amount={amount} />} />
        ))}
      </Section>
    </>
  );
}
