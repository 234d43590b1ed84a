import type { Month } from '../dates/month';
import { negateAmount, type Amount } from '../money/amount';
import type { AccountTerms } from './account-terms';
import { calculateLoanPayoff, type LoanPayoff } from './calculate-loan-payoff';
import { calculateSavingsGrowth, type SavingsGrowth } from './calculate-savings-growth';

export type Projection = LoanPayoff | SavingsGrowth;

/** The principal of a loan is positive, while the balance of its account is negative. */
export function toPrincipal(balance: Amount, kind: AccountTerms['kind']): Amount {
  return kind === 'loan' ? negateAmount(balance) : balance;
}

export function calculateProjection(principal: Amount, terms: AccountTerms, currentMonth: Month): Projection {
  return terms.kind === 'loan'
    ? calculateLoanPayoff(principal, terms, currentMonth)
    : calculateSavingsGrowth(principal, terms, currentMonth);
}
