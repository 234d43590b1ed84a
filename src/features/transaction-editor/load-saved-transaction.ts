import { getDisplayedPayeeId } from '../../core/accounts/get-transaction-labels';
import type { Database } from '../../core/database/database';
import { getCategorySide } from '../../core/transactions/category-side';
import { listCounterparts, listOwnRows } from '../../core/transactions/list-transactions-by-id';
import type { Transaction } from '../../core/transactions/transaction';
import { findTransaction } from '../../core/transactions/transaction-queries';
import { createAmountField, createTypedAmountField } from './amount-field';
import { toPayeeChoice, type TransactionForm } from './transaction-form';

export interface SavedTransaction {
  transaction: Transaction;
  counterparts: Transaction[];
  form: TransactionForm;
}

/** The id of a split line loads the whole split. Returns null unless the transaction is live. */
export function loadSavedTransaction(database: Database, transactionId: string): SavedTransaction | null {
  const row = findTransaction(database, transactionId);
  const transaction = row?.parentId ? findTransaction(database, row.parentId) : row;
  if (transaction === null) {
    return null;
  }
  const counterparts = listCounterparts(database, listOwnRows(transaction));
  const isCategoryOnCounterpart =
    getCategorySide(database, transaction.accountId, transaction.payeeId) === 'counterpart';
  const categoryId = (isCategoryOnCounterpart ? counterparts[0] : transaction)?.categoryId ?? null;
  return { transaction, counterparts, form: toTransactionForm({ ...transaction, categoryId }) };
}

function toTransactionForm(transaction: Transaction): TransactionForm {
  const { amount, accountId, date, categoryId, isCleared, isReconciled, scheduleId, children } = transaction;
  const payeeId = getDisplayedPayeeId(transaction);
  return {
    amount: amount === 0 ? createTypedAmountField(0) : createAmountField(amount),
    accountId,
    date,
    payee: toPayeeChoice(payeeId),
    categoryId,
    notes: transaction.notes ?? '',
    areNotesFinal: true,
    isCleared,
    isReconciled,
    scheduleId,
    lines: children.map((line) => ({
      id: line.id,
      amount: createAmountField(line.amount),
      categoryId: line.categoryId,
      payee: line.payeeId === payeeId ? undefined : toPayeeChoice(line.payeeId),
      notes: line.notes || null,
    })),
  };
}
