import { MAX_PROJECTION_MONTH_COUNT, type AccountTerms } from '../../core/planning/calculators/account-terms';
import type { IconSource } from '../../ui/elements/icon';

export const CALCULATORS: Record<AccountTerms['kind'], { title: string; pathname: string; icon: IconSource }> = {
  loan: {
    title: 'Loan Payoff',
    pathname: '/loan-payoff',
    icon: { ios: 'chart.line.downtrend.xyaxis', material: 'trending_down' },
  },
  savings: {
    title: 'Savings Growth',
    pathname: '/savings-growth',
    icon: { ios: 'chart.line.uptrend.xyaxis', material: 'trending_up' },
  },
};

/** The outcomes of a projection that have no schedule. */
export const PROJECTION_STATUS_TITLES = {
  nothingOwed: 'Nothing owed',
  neverPaidOff: 'Never paid off',
  tooLong: `More than ${MAX_PROJECTION_MONTH_COUNT / 12} years to pay off`,
  ended: 'The term has ended',
  outOfRange: 'Too large to estimate',
};
