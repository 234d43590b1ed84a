import { type } from 'arktype';
import { getAccount, listAccounts, type Account } from '../../domain/accounts/list-accounts';
import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { getPreference } from '../../domain/preferences/preferences';
import { findSharedEntity, setSharedEntity, type SharedEntityType } from '../../domain/preferences/shared-entities';
import { fromStoredDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../foundation/dates/month';
import { roundAmount } from '../../foundation/money/amount';
import { parseJson } from '../../foundation/text/parse-json';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { accountTermsSchema, type AccountTerms } from './account-terms';

const DEPOSITS_PER_YEAR = { weekly: 52, biWeekly: 26, monthly: 12, quarterly: 4, annually: 1 };

export interface AccountWithTerms extends Account {
  terms: AccountTerms | null;
}

/** `false` marks a removal, so that Actuali's terms do not apply again. */
const TERMS_ENTITY: SharedEntityType<AccountTerms | false> = {
  name: 'account_terms',
  schema: accountTermsSchema.or('false'),
};

/** Lists every open account, whether or not it has terms. */
export function listAccountsWithTerms(database: Database): AccountWithTerms[] {
  return listAccounts(database)
    .filter((account) => !account.isClosed)
    .map((account) => ({ ...account, terms: findAccountTerms(database, account.id) }));
}

function findAccountTerms(database: Database, accountId: string): AccountTerms | null {
  const savedTerms = findSharedEntity(database, TERMS_ENTITY, accountId);
  return savedTerms === false ? null : (savedTerms ?? findActualiTerms(database, accountId));
}

/** Returns whether `account` has a projection row: it has terms, or it is a loan, whose row offers to add them. */
export function hasProjection(account: AccountWithTerms): boolean {
  return account.terms !== null || account.kind === 'loan';
}

export function saveAccountTerms(change: Change, accountId: string, terms: AccountTerms): void {
  const account = getAccount(change.database, accountId);
  setSharedEntity(change, TERMS_ENTITY, account.id, accountTermsSchema.assert(terms));
}

export function removeAccountTerms(change: Change, accountId: string): void {
  setSharedEntity(change, TERMS_ENTITY, accountId, false);
}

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

/** Converts the terms that Actuali, another mobile client, has synced. Returns null when they are absent or invalid. */
function findActualiTerms(database: Database, accountId: string): AccountTerms | null {
  const terms =
    parseJson(getPreference(database, `actuali:loan:${accountId}`), loanSchema) ??
    parseJson(getPreference(database, `actuali:deposit:${accountId}`), depositSchema);
  if (terms === null || !accountTermsSchema.allows(terms)) {
    return null;
  }
  return terms.kind === 'savings'
    ? { ...terms, monthlyDeposit: roundAmount(terms.monthlyDeposit, getBudgetMinorUnit(database)) }
    : terms;
}
