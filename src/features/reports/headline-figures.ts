import { formatCount } from '../../core/foundation/i18n/format-count';
import type { IncomeReport } from '../../core/reports/calculate-income-report';
import type { NetWorthReport } from '../../core/reports/calculate-net-worth-report';
import type { Comparison } from '../../core/reports/calculate-spending-report';
import type { HeadlineFigures } from './report-headline';

export function getSpendingFigures({ current, previous }: Comparison, caption: string): HeadlineFigures {
  return { amount: current.amount, change: current.amount - previous.amount, caption };
}

export function getNetWorthFigures({ netWorth, change, changeMonthCount }: NetWorthReport): HeadlineFigures {
  return changeMonthCount === 0
    ? { amount: netWorth, caption: 'Assets minus debts' }
    : { amount: netWorth, change, caption: `in ${formatCount(changeMonthCount, 'month')}` };
}

export function getIncomeFigures({ net, months }: IncomeReport): HeadlineFigures {
  return { amount: net, caption: `Income minus spending in ${formatCount(months.length, 'month')}` };
}
