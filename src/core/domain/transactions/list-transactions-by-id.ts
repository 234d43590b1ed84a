import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { SELECT_TRANSACTIONS_SQL, type Transaction, type TransactionRow } from './transaction';
import { loadTransactions, REGISTER_ORDER_SQL } from './transaction-queries';

/** Returns the live transactions and split lines among `transactionIds`, each once and in register order. */
export function listTransactionsById(database: Database, transactionIds: string[]): Transaction[] {
  const rows = database.selectRows<TransactionRow>(
    `${SELECT_TRANSACTIONS_SQL} WHERE id IN (${VALUE_LIST_SQL})
     ORDER BY +${REGISTER_ORDER_SQL}`,
    [JSON.stringify(transactionIds)],
  );
  return loadTransactions(database, rows);
}

/** Like `listTransactionsById`, but returns the parent in place of a split line. */
export function listWholeTransactions(database: Database, transactionIds: string[]): Transaction[] {
  const transactions = listTransactionsById(database, transactionIds);
  const hasSplitLine = transactions.some(({ parentId }) => parentId !== null);
  const wholeIds = transactions.map(({ id, parentId }) => parentId ?? id);
  return hasSplitLine ? listTransactionsById(database, wholeIds) : transactions;
}

/** Returns `transaction` and its split lines. */
export function listParentAndSplitLines(transaction: Transaction): Transaction[] {
  return [transaction, ...transaction.children];
}

/** Returns the counterpart of each transfer among `rows`. */
export function listCounterparts(database: Database, rows: Transaction[]): Transaction[] {
  const counterpartIds = rows.flatMap((row) => row.transferId ?? []);
  return listTransactionsById(database, counterpartIds);
}

/** Counts the reconciled rows among `transactions` and their counterparts, which an edit also changes. */
export function countReconciledTransactions(database: Database, transactions: Transaction[]): number {
  const affectedRows = [...transactions, ...listCounterparts(database, transactions.flatMap(listParentAndSplitLines))];
  return new Set(affectedRows.filter((row) => row.isReconciled).map((row) => row.id)).size;
}
