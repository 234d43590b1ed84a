import { getDisplayedPayeeId } from '../../core/domain/accounts/get-transaction-labels';
import type { Database } from '../../core/storage/database/database';
import { getCategorySide } from '../../core/domain/transactions/category-side';
import { listCounterparts, listParentAndSplitLines } from '../../core/domain/transactions/list-transactions-by-id';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';
import { createFilledAmountField } from './amount-field';
import { toPayeeChoice, type TransactionForm } from './transaction-form';

export interface SavedTransaction {
  transaction: Transaction;
  counterparts: Transaction[];
  form: TransactionForm;
}

/** Loads `transactionId` for the editor, or the whole split for a split line. Returns null unless it is live. */
export function loadSavedTransaction(database: Database, transactionId: string): SavedTransaction | null {
  const row = findTransaction(database, transactionId);
  const transaction = row?.parentId ? findTransaction(database, row.parentId) : row;
  if (transaction === null) {
    return null;
  }
  const counterparts = listCounterparts(database, listParentAndSplitLines(transaction));
  const children = transaction.children.map((line) => resolveCategory(database, line));
  return {
    transaction,
    counterparts,
    form: toTransactionForm({ ...resolveCategory(database, transaction), children }),
  };
}

/** Returns `row` with the category of its transfer counterpart, when that side stores the category. */
function resolveCategory(database: Database, row: Transaction): Transaction {
  return getCategorySide(database, row.accountId, row.payeeId) === 'counterpart'
    ? { ...row, categoryId: findTransaction(database, row.transferId)?.categoryId ?? null }
    : row;
}

function toTransactionForm(transaction: Transaction): TransactionForm {
  const { amount, accountId, date, categoryId, isCleared, isReconciled, scheduleId, children } = transaction;
  const payeeId = getDisplayedPayeeId(transaction);
  return {
    amount: createFilledAmountField(amount),
    accountId,
    date,
    payee: toPayeeChoice(payeeId),
    categoryId,
    notes: transaction.notes ?? '',
    ruleNotes: null,
    isCleared,
    isReconciled,
    scheduleId,
    lines: children.map((line) => ({
      id: line.id,
      amount: createFilledAmountField(line.amount),
      categoryId: line.categoryId,
      payee: line.payeeId === payeeId ? undefined : toPayeeChoice(line.payeeId),
      notes: line.notes || null,
    })),
  };
}
