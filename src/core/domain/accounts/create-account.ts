import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder } from '../../storage/changes/sort-order';
import { toFlag } from '../../storage/database/synced-tables';
import type { Amount } from '../../foundation/money/amount';
import { createPayee } from '../payees/create-payee';
import { addStartingBalance } from './add-starting-balance';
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
    addStartingBalance(change, { accountId, date: change.today, amount: startingBalance });
  }
  return accountId;
}
