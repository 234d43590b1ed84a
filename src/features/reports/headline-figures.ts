import type { Translator } from '../../core/foundation/i18n/translator';
import type { IncomeReport } from '../../core/reports/calculate-income-report';
import type { NetWorthReport } from '../../core/reports/calculate-net-worth-report';
import type { Comparison } from '../../core/reports/calculate-spending-report';
import type { HeadlineValues } from './report-headline';

export function getSpendingHeadline({ current, previous }: Comparison, caption: string): HeadlineValues {
  return { amount: current.amount, difference: current.amount - previous.amount, caption };
}

export function getNetWorthHeadline(
  t: Translator,
  { netWorth, difference, differenceMonthCount }: NetWorthReport,
): HeadlineValues {
  return differenceMonthCount === 0
    ? { amount: netWorth, caption: t('Assets minus debts') }
    : {
        amount: netWorth,
        difference,
        caption: t('in {{count}} months', {
          count: differenceMonthCount,
          context: 'elapsed',
          defaultValue_one: 'in {{count}} month',
        }),
      };
}

export function getIncomeHeadline(t: Translator, { net, months }: IncomeReport): HeadlineValues {
  return {
    amount: net,
    caption: t('Income minus spending in {{count}} months', {
      count: months.length,
      defaultValue_one: 'Income minus spending in {{count}} month',
    }),
  };
}
