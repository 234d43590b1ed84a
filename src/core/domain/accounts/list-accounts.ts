import type { Database } from '../../storage/database/database';
import { AppError } from '../../foundation/errors/app-error';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { getAccountKind, type AccountKind } from './account-kind';

export interface Account {
  id: string;
  name: string;
  kind: AccountKind;
  /** It can refer to a deleted group, which means that the account is ungrouped. */
  groupId: string | null;
  isOffBudget: boolean;
  isClosed: boolean;
  sortOrder: number | null;
  /** Includes uncleared and future-dated transactions. */
  balance: Amount;
  clearedBalance: Amount;
  /** Counts split lines instead of their parents, as the budget does. It differs when a split is unbalanced. */
  leafBalance: Amount;
}

interface AccountRow {
  id: string;
  name: string | null;
  type: string | null;
  account_group_id: string | null;
  offbudget: number | null;
  closed: number | null;
  sort_order: number | null;
  balance: Amount | null;
  cleared_balance: Amount | null;
  leaf_balance: Amount | null;
}

/** Returns the open and closed accounts in their sort order. */
export function listAccounts(database: Database): Account[] {
  const rows = database.selectRows<AccountRow>(
    `SELECT id, name, type, account_group_id, offbudget, closed, sort_order, balance, cleared_balance, leaf_balance
     FROM accounts LEFT JOIN client_account_sums sums ON sums.account_id = accounts.id
     WHERE tombstone = 0 ORDER BY sort_order, name`,
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name ?? '',
    kind: getAccountKind(row.type),
    groupId: row.account_group_id,
    isOffBudget: row.offbudget === 1,
    isClosed: row.closed === 1,
    sortOrder: row.sort_order,
    balance: row.balance ?? 0,
    clearedBalance: row.cleared_balance ?? 0,
    leafBalance: row.leaf_balance ?? 0,
  }));
}

export function getAccount(database: Database, accountId: string): Account {
  const account = listAccounts(database).find(({ id }) => id === accountId);
  if (account === undefined) {
    throw new AppError('accountDeleted', `accountId ${accountId} is not a live account`);
  }
  return account;
}

/** Returns the sum of the leaf balances of `accounts`, without the closed ones. */
export function calculateAccountsTotal(accounts: readonly Account[]): Amount {
  return sumAmounts(accounts, (account) => (account.isClosed ? 0 : account.leafBalance));
}

export function getOffBudgetAccountIds(database: Database): Set<string> {
  return new Set(listAccounts(database).flatMap(({ id, isOffBudget }) => (isOffBudget ? id : [])));
}
