import type { LiveTransactionRow } from '../database/client-tables';
import type { Database } from '../database/database';
import type { Amount } from '../money/amount';
import type { Transaction } from './transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from './transaction-queries';

export interface RegisterEntry {
  transaction: Transaction;
  /** The account's balance after this transaction. Null in All Accounts. */
  runningBalance: Amount | null;
}

/** The newest `limit` transactions of one account, or of all accounts when `accountId` is null. */
export function listRegisterTransactions(database: Database, accountId: string | null, limit: number): RegisterEntry[] {
  const rows = database.selectRows<LiveTransactionRow>(
    `SELECT * FROM client_live_transactions
     WHERE isChild = 0 ${accountId === null ? '' : 'AND accountId = ?'}
     ORDER BY ${REGISTER_ORDER_SQL} LIMIT ?`,
    accountId === null ? [limit] : [accountId, limit],
  );
  // Subtracting from the stored balance keeps the cost independent of the account's size.
  let balance =
    database.selectRow<{ balance: Amount }>('SELECT balance FROM client_account_sums WHERE account_id = ?', [accountId])
      ?.balance ?? 0;
  return loadTransactions(database, rows).map((transaction) => {
    const runningBalance = accountId === null ? null : balance;
    balance -= transaction.amount;
    return { transaction, runningBalance };
  });
}
