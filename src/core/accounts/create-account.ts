import { listCategoryGroups } from '../budget/list-category-groups';
import type { Change } from '../changes/change';
import { getAppendSortOrder } from '../changes/sort-order';
import type { Database } from '../database/database';
import { toFlag } from '../database/synced-tables';
import type { Amount } from '../money/amount';
import { createPayee, findOrCreatePayee } from '../payees/create-payee';
import { createTransaction } from '../transactions/create-transaction';
import { listAccounts } from './list-accounts';
import { updateAccount, type AccountPatch } from './update-account';

interface AccountDraft extends AccountPatch {
  name: string;
  isOffBudget?: boolean;
  startingBalance?: Amount;
}

/** Creates the account with its transfer payee and starting balance, and returns its id. */
export function createAccount(change: Change, draft: AccountDraft): string {
  const { isOffBudget = false, startingBalance = 0, ...fields } = draft;
  const siblings = listAccounts(change.database).filter((account) => account.isOffBudget === isOffBudget);
  const accountId = change.insertRow('accounts', {
    offbudget: toFlag(isOffBudget),
    sort_order: getAppendSortOrder(siblings),
  });
  updateAccount(change, accountId, fields);
  createPayee(change, { name: '', transferAccountId: accountId });
  if (startingBalance !== 0) {
    createTransaction(change, {
      accountId,
      date: change.today,
      amount: startingBalance,
      payeeId: findOrCreatePayee(change, 'Starting Balance'),
      categoryId: isOffBudget ? null : findStartingBalanceCategoryId(change.database),
      isCleared: true,
      isStartingBalance: true,
    });
  }
  return accountId;
}

function findStartingBalanceCategoryId(database: Database): string | null {
  const incomeCategories = listCategoryGroups(database)
    .flatMap((group) => group.categories)
    .filter((category) => category.isIncome);
  const category = incomeCategories.find(({ name }) => name.toLowerCase() === 'starting balances');
  return (category ?? incomeCategories[0])?.id ?? null;
}
