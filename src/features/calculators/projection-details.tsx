import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { PROJECTION_STATUS_TITLES } from '../../components/accounts/projection-displays';
import { formatMonthCount } from '../../core/foundation/dates/format-month-count';
import type { Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import type { AccountTerms, LoanTerms, SavingsTerms } from '../../core/planning/calculators/account-terms';
import {
  calculateLoanPayoff,
  type LoanPayoff,
  type LoanSchedule,
} from '../../core/planning/calculators/calculate-loan-payoff';
import { calculateSavingsGrowth } from '../../core/planning/calculators/calculate-savings-growth';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { BalanceSchedule } from './balance-schedule';

interface DetailsProps<Terms> {
  principal: Amount;
  terms: Terms;
  balanceMonth: Month;
}

/** Renders nothing for a projection without a schedule. */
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
