import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { AppError } from '../../foundation/errors/app-error';
import { SELECT_TRANSACTIONS_SQL, toTransaction, type Transaction, type TransactionRow } from './transaction';

/** Actual's order for registers and for the lines of a split. */
export const REGISTER_ORDER_SQL = 'date DESC, isStartingBalance, sortOrder DESC, id';

const TRANSACTION_BY_ID_SQL = `${SELECT_TRANSACTIONS_SQL} WHERE id = ?`;

/** Converts rows of `client_live_transactions`, and loads the lines of the splits among them. */
export function loadTransactions(database: Database, rows: readonly TransactionRow[]): Transaction[] {
  const parentIds = rows.filter((row) => row.isParent === 1).map((row) => row.id);
  if (parentIds.length === 0) {
    return rows.map((row) => toTransaction(row));
  }
  const childRows = database.selectRows<TransactionRow>(
    `${SELECT_TRANSACTIONS_SQL}
     WHERE parentId IN (${VALUE_LIST_SQL}) AND isChild = 1
     ORDER BY parentId, ${REGISTER_ORDER_SQL}`,
    [JSON.stringify(parentIds)],
  );
  const childRowsByParentId = Object.groupBy(childRows, (row) => row.parentId ?? '');
  return rows.map((row) =>
    toTransaction(
      row,
      childRowsByParentId[row.id]?.map((childRow) => toTransaction(childRow)),
    ),
  );
}

/** Returns null unless the transaction is live. */
export function findTransaction(database: Database, transactionId: string | null): Transaction | null {
  const rows = database.selectRows<TransactionRow>(TRANSACTION_BY_ID_SQL, [transactionId]);
  return loadTransactions(database, rows)[0] ?? null;
}

export function getTransaction(database: Database, transactionId: string): Transaction {
  const transaction = findTransaction(database, transactionId);
  if (transaction === null) {
    throw new AppError('rowDeleted', `transactionId ${transactionId} is not a live transaction`);
  }
  return transaction;
}
