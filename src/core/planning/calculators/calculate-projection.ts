import { getMaxMonth } from '../../domain/budget/month-range';
import type { Database } from '../../storage/database/database';
import { addMonths, fromStoredMonth, toStoredMonth, type Month } from '../../foundation/dates/month';
import { negateAmount, type Amount } from '../../foundation/money/amount';
import type { AccountTerms } from './account-terms';
import { calculateLoanPayoff, type LoanPayoff } from './calculate-loan-payoff';
import { calculateSavingsGrowth, type SavingsGrowth } from './calculate-savings-growth';

export type Projection = LoanPayoff | SavingsGrowth;

/** The principal of a loan is positive, while the balance of its account is negative. */
export function toPrincipal(balance: Amount, kind: AccountTerms['kind']): Amount {
  return kind === 'loan' ? negateAmount(balance) : balance;
}

/**
 * Returns the last month whose payment the balance of `accountId` includes. Until a payment is entered in
 * `currentMonth`, that is the month before, unless the account has no earlier transaction.
 */
export function getBalanceMonth(database: Database, accountId: string | null, currentMonth: Month): Month {
  const monthStart = toStoredMonth(currentMonth) * 100;
  const lastPayment = database.selectRow<{ month: number }>(
    `SELECT date / 100 AS month FROM client_live_transactions
     WHERE accountId = ? AND date BETWEEN ? AND ? AND amount > 0 ORDER BY date DESC LIMIT 1`,
    [accountId, monthStart, toStoredMonth(getMaxMonth(currentMonth)) * 100],
  );
  if (lastPayment !== null) {
    return fromStoredMonth(lastPayment.month);
  }
  const earlierRow = database.selectRow(
    'SELECT 1 FROM client_live_transactions WHERE accountId = ? AND date < ? LIMIT 1',
    [accountId, monthStart],
  );
  return earlierRow === null ? currentMonth : addMonths(currentMonth, -1);
}

export function calculateProjection(principal: Amount, terms: AccountTerms, balanceMonth: Month): Projection {
  return terms.kind === 'loan'
    ? calculateLoanPayoff(principal, terms, balanceMonth)
    : calculateSavingsGrowth(principal, terms, balanceMonth);
}
