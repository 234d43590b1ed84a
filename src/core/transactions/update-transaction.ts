import type { Change } from '../changes/change';
import { AppError } from '../errors/app-error';
import { getCategorySide } from './category-side';
import type { Transaction } from './transaction';
import { toTransactionColumns, type TransactionPatch } from './transaction-draft';
import { getTransaction } from './transaction-queries';
import { updateTransferCounterpart } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';
import { replaceSplitLines, writeSplitLine } from './write-split-lines';

const PARENT_CONTROLLED_FIELDS = ['accountId', 'date', 'amount', 'isCleared', 'isReconciled'] as const;

/** Updates the transaction, and keeps its split lines and transfer counterparts consistent with it. */
export function updateTransaction(change: Change, transactionId: string, patch: TransactionPatch): void {
  const { database } = change;
  const original = getTransaction(database, transactionId);
  validateTransactionPatch(database, patch);
  validateSplitLinePatch(original, patch);

  const { accountId = original.accountId, payeeId = original.payeeId, children = original.children } = patch;
  const hasCategory = children.length === 0 && getCategorySide(database, accountId, payeeId) === 'own';
  change.updateRow(
    'transactions',
    transactionId,
    toTransactionColumns({ ...patch, categoryId: hasCategory ? patch.categoryId : null }),
  );

  const updated = getTransaction(database, transactionId);
  // A new payee reaches the lines that had the old one.
  const currentLines = updated.children.map(({ id, amount, payeeId: linePayeeId }) => ({
    id,
    amount,
    payeeId: linePayeeId === original.payeeId ? payeeId : linePayeeId,
  }));
  if (patch.children !== undefined || updated.amount !== original.amount) {
    replaceSplitLines(change, updated, patch.children ?? currentLines);
  } else {
    // Actual saves unbalanced splits. An edit that changes no amount must work on them, so this skips the balance check.
    currentLines.forEach((line) => writeSplitLine(change, updated, line));
  }
  updateTransferCounterpart(change, transactionId, patch.categoryId);
}

function validateSplitLinePatch(original: Transaction, patch: TransactionPatch): void {
  const changesParentField = PARENT_CONTROLLED_FIELDS.some(
    (field) => patch[field] !== undefined && patch[field] !== original[field],
  );
  if (original.parentId !== null && (changesParentField || patch.children?.length)) {
    throw new AppError('unbalancedSplit', `This patch of split line ${original.id} must go through its parent`);
  }
}
