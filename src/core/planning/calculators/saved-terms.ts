import { getAccount, listAccounts, type Account } from '../../domain/accounts/list-accounts';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { findSharedEntity, setSharedEntity, type SharedEntityType } from '../../domain/preferences/shared-entities';
import { accountTermsSchema, type AccountTerms } from './account-terms';
import { findActualiTerms } from './find-actuali-terms';

export interface AccountWithTerms extends Account {
  terms: AccountTerms | null;
}

/** `false` records a removal, so that Actuali's terms do not apply again. */
const TERMS_ENTITY: SharedEntityType<AccountTerms | false> = {
  name: 'account_terms',
  schema: accountTermsSchema.or('false'),
};

/** Every open account, whether or not it has terms. */
export function listAccountsWithTerms(database: Database): AccountWithTerms[] {
  return listAccounts(database)
    .filter((account) => !account.isClosed)
    .map((account) => ({ ...account, terms: findAccountTerms(database, account.id) }));
}

function findAccountTerms(database: Database, accountId: string): AccountTerms | null {
  const savedTerms = findSharedEntity(database, TERMS_ENTITY, accountId);
  return savedTerms === false ? null : (savedTerms ?? findActualiTerms(database, accountId));
}

/** True for an account with terms, and for a loan, to which the user is invited to add them. */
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
