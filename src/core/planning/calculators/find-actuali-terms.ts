import { type } from 'arktype';
import type { Database } from '../../storage/database/database';
import { fromStoredDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../foundation/dates/month';
import { parseJson } from '../../foundation/text/parse-json';
import { roundAmount } from '../../foundation/money/amount';
import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { getPreference } from '../../domain/preferences/preferences';
import { accountTermsSchema, type AccountTerms } from './account-terms';

const DEPOSITS_PER_YEAR = { weekly: 52, biWeekly: 26, monthly: 12, quarterly: 4, annually: 1 };

const loanSchema = type({
  annualRatePercent: 'number',
  minimumPayment: 'number',
  'escrowOrFees?': 'number | null',
}).pipe((loan) => ({
  kind: 'loan',
  annualRatePercent: loan.annualRatePercent,
  // Escrow and fees are part of minimumPayment, but they do not reduce the debt.
  monthlyPayment: Math.max(0, loan.minimumPayment - (loan.escrowOrFees ?? 0)),
  extraPayment: 0,
}));

const depositSchema = type({
  kind: "'fixed' | 'recurring'",
  amount: 'number',
  annualRatePercent: 'number',
  compounding: 'number = 4',
  contributionFrequency: "'weekly' | 'biWeekly' | 'monthly' | 'quarterly' | 'annually' = 'monthly'",
  openedOn: 'number.integer',
  termMonths: 'number.integer',
}).pipe((deposit) => ({
  kind: 'savings',
  annualRatePercent: deposit.annualRatePercent,
  compoundingsPerYear: deposit.compounding,
  // The amount of a fixed deposit is already in the account's balance.
  monthlyDeposit:
    deposit.kind === 'fixed' ? 0 : Math.round((deposit.amount * DEPOSITS_PER_YEAR[deposit.contributionFrequency]) / 12),
  endMonth: addMonths(getMonth(fromStoredDate(deposit.openedOn)), deposit.termMonths),
}));

/** Converts the terms that Actuali, another phone client, has synced. Returns null when they are absent or invalid. */
export function findActualiTerms(database: Database, accountId: string): AccountTerms | null {
  const terms =
    parseJson(getPreference(database, `actuali:loan:${accountId}`), loanSchema) ??
    parseJson(getPreference(database, `actuali:deposit:${accountId}`), depositSchema);
  if (!accountTermsSchema.allows(terms)) {
    return null;
  }
  return terms.kind === 'savings'
    ? { ...terms, monthlyDeposit: roundAmount(terms.monthlyDeposit, getBudgetMinorUnit(database)) }
    : terms;
}
