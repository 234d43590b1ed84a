import type { Database } from '../../storage/database/database';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Transaction } from '../../domain/transactions/transaction';
import type { TransactionPatch } from '../../domain/transactions/transaction-draft';
import { findTransaction } from '../../domain/transactions/transaction-queries';

/** A new amount would change a reconciled balance, or a split that the transaction or its counterpart belongs to. */
export function isAmountLocked(database: Database, transaction: Transaction): boolean {
  const counterpart = findTransaction(database, transaction.transferId);
  const isRowLocked = (row: Transaction): boolean => row.isReconciled || row.parentId !== null;
  return (
    isRowLocked(transaction) || (counterpart !== null && (isRowLocked(counterpart) || counterpart.children.length > 0))
  );
}

/** A split keeps its lines and gets the difference as an uncategorized line, which asks for review. */
export function createAmountPatch({ children }: Transaction, amount: Amount): TransactionPatch {
  const difference = amount - sumAmounts(children, (line) => line.amount);
  if (children.length === 0 || difference === 0) {
    return { amount };
  }
  return {
    amount,
    children: [...children.map((line) => ({ id: line.id, amount: line.amount })), { amount: difference }],
  };
}
