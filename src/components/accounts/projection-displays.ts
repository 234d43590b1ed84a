import { MAX_PROJECTION_MONTH_COUNT, type AccountTerms } from '../../core/planning/calculators/account-terms';
import type { LazyText } from '../../core/foundation/i18n/translator';
import type { IconSource } from '../../ui/elements/icon';

export const CALCULATORS = {
  loan: {
    getTitle: (t) => t('Loan Payoff'),
    pathname: '/loan-payoff',
    icon: { ios: 'chart.line.downtrend.xyaxis', material: 'trending_down' },
  },
  savings: {
    getTitle: (t) => t('Savings Growth'),
    pathname: '/savings-growth',
    icon: { ios: 'chart.line.uptrend.xyaxis', material: 'trending_up' },
  },
} as const satisfies Record<AccountTerms['kind'], { getTitle: LazyText; pathname: string; icon: IconSource }>;

/** The outcomes of a projection that have no schedule. */
export const PROJECTION_STATUS_TITLES = {
  nothingOwed: (t) => t('Nothing owed'),
  neverPaidOff: (t) => t('Never paid off'),
  tooLong: (t) =>
    t('More than {{count}} years to pay off', {
      count: MAX_PROJECTION_MONTH_COUNT / 12,
      defaultValue_one: 'More than {{count}} year to pay off',
    }),
  ended: (t) => t('The term has ended'),
  outOfRange: (t) => t('Too large to estimate'),
} satisfies Record<string, LazyText>;
