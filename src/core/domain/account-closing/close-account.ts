import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { negateAmount } from '../../foundation/money/amount';
import { getTransferPayee } from '../payees/payee-queries';
import { createTransaction } from '../transactions/create-transaction';
import { getAccount, type Account } from '../accounts/list-accounts';
import { unlinkAccount } from '../accounts/unlink-account';

export interface BalanceTransfer {
  accountId: string;
  /** It applies when exactly one of the two accounts is off-budget. */
  categoryId?: string | null;
}

/** Closes the account, or deletes it when it has no transactions. A balance other than zero requires `transfer`. */
export function closeAccount(change: Change, accountId: string, transfer?: BalanceTransfer): void {
  const account = getAccount(change.database, accountId);
  unlinkAccount(change, accountId);
  if (!hasTransactions(change.database, accountId)) {
    return change.deleteRow('accounts', accountId);
  }
  if (account.leafBalance !== 0) {
    transferBalance(change, account, transfer);
  }
  change.writeRows('accounts', [{ id: accountId, closed: 1 }], { isIdempotent: true });
}

export function reopenAccount(change: Change, accountId: string): void {
  change.updateRow('accounts', accountId, { closed: 0 });
}

export function hasTransactions(database: Database, accountId: string): boolean {
  return (
    database.selectRow('SELECT 1 FROM transactions WHERE acct = ? AND tombstone = 0 LIMIT 1', [accountId]) !== null
  );
}

function transferBalance(change: Change, account: Account, transfer: BalanceTransfer | undefined): void {
  if (transfer === undefined) {
    throw new Error(`transfer is required, because the balance of account ${account.id} is not zero`);
  }
  const transferPayee = getTransferPayee(change.database, transfer.accountId);
  createTransaction(change, {
    accountId: account.id,
    date: change.today,
    amount: negateAmount(account.leafBalance),
    payeeId: transferPayee.id,
    categoryId: transfer.categoryId,
    notes: 'Closing account',
    isCleared: true,
  });
}
