import type { ReactElement } from 'react';
import { PROJECTION_STATUS_TITLES } from '../../components/accounts/projection-displays';
import { AmountText } from '../../components/amounts/amount-text';
import { ChartCard } from '../../components/charts/chart-card';
import type { ChartSeries } from '../../components/charts/chart-layout';
import { MonthChart } from '../../components/charts/month-chart';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import { addMonths, listMonths, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import type { AccountTerms, LoanTerms, SavingsTerms } from '../../core/planning/calculators/account-terms';
import {
  calculateLoanPayoff,
  calculateSavingsGrowth,
  type LoanPayoff,
  type LoanSchedule,
} from '../../core/planning/calculators/calculate-projection';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const MAX_MONTHLY_ROW_COUNT = 24;

interface DetailsProps<Terms> {
  principal: Amount;
  terms: Terms;
  balanceMonth: Month;
}

/** Renders the future balances of a projection, or nothing when it has no schedule. */
export function ProjectionDetails({ terms, ...props }: DetailsProps<AccountTerms>): ReactElement {
  return terms.kind === 'loan' ? <LoanDetails terms={terms} {...props} /> : <SavingsDetails terms={terms} {...props} />;
}

function LoanDetails({ principal, terms, balanceMonth }: DetailsProps<LoanTerms>): ReactElement | null {
  const t = useTranslator();
  const payoff = calculateLoanPayoff(principal, terms, balanceMonth);
  if (payoff.status !== 'scheduled') {
    return null;
  }
  const baseline =
    terms.extraPayment > 0 ? calculateLoanPayoff(principal, { ...terms, extraPayment: 0 }, balanceMonth) : null;
  return (
    <>
      {baseline && <ExtraPaymentEffect payoff={payoff} baseline={baseline} />}
      <BalanceSchedule
        balanceMonth={balanceMonth}
        chartLabel={t('Still owed chart')}
        balances={{ name: t('Still owed'), amounts: payoff.balances }}
        baseline={baseline?.status === 'scheduled' ? { name: t('Without extra'), amounts: baseline.balances } : null}
      />
    </>
  );
}

function ExtraPaymentEffect({ payoff, baseline }: { payoff: LoanSchedule; baseline: LoanPayoff }): ReactElement {
  const t = useTranslator();
  return baseline.status === 'scheduled' ? (
    <Section title={t('With the Extra Payment')}>
      <ListRow title={t('Time Saved')} value={formatMonthCount(t, baseline.monthCount - payoff.monthCount)} />
      <ListRow
        title={t('Interest Saved')}
        value={<AmountText amount={baseline.totalInterest - payoff.totalInterest} color="positive" showSymbol />}
      />
    </Section>
  ) : (
    <Section title={t('Without the Extra Payment')}>
      <ListRow title={PROJECTION_STATUS_TITLES[baseline.status](t)} />
    </Section>
  );
}

function SavingsDetails({ principal, terms, balanceMonth }: DetailsProps<SavingsTerms>): ReactElement | null {
  const t = useTranslator();
  const growth = calculateSavingsGrowth(principal, terms, balanceMonth);
  return growth.status === 'scheduled' ? (
    <BalanceSchedule
      balanceMonth={balanceMonth}
      chartLabel={t('Balance chart')}
      balances={{ name: t('Balance'), amounts: growth.balances }}
      baseline={{ name: t('Without interest'), amounts: growth.balancesWithoutInterest }}
    />
  ) : null;
}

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

/** Renders a chart of future balances, and the same balances as a list by month or, for a long schedule, by year. */
function BalanceSchedule({ balanceMonth, balances, chartLabel, baseline }: BalanceScheduleProps): ReactElement {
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
