import type { Change } from '../../storage/changes/change';
import { AppError } from '../../foundation/errors/app-error';
import { getCategorySide } from './category-side';
import type { Transaction } from './transaction';
import { toTransactionColumns, type SplitLineDraft, type TransactionPatch } from './transaction-draft';
import { getTransaction } from './transaction-queries';
import { mirrorTransferDate, updateTransferCounterpart } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';
import { replaceSplitLines, writeSplitLine } from './write-split-lines';

/** The fields that decide an account's balances. Those of a split line change only through its parent. */
export const BALANCE_FIELDS = ['accountId', 'date', 'amount', 'isCleared', 'isReconciled'] as const;

/** Updates the transaction, and keeps its split lines and transfer counterparts consistent with it. */
export function updateTransaction(change: Change, transactionId: string, patch: TransactionPatch): void {
  const { database } = change;
  const original = getTransaction(database, transactionId);
  validateTransactionPatch(database, patch);
  validateSplitLinePatch(original, patch);

  const { accountId = original.accountId, payeeId = original.payeeId, children = original.children } = patch;
  const hasCategory = children.length === 0 && getCategorySide(database, accountId, payeeId) === 'own';
  const hadLines = original.children.length > 0;
  // A parent's column can still contain the category from before its split, which must not reappear.
  const { categoryId = hadLines ? null : undefined } = patch;
  change.updateRow('transactions', transactionId, {
    ...toTransactionColumns({ ...patch, categoryId: hasCategory ? categoryId : null }),
    // Concurrent edits can leave a parent without lines, and readers ignore a parent's category.
    isParent: categoryId && !hadLines ? 0 : undefined,
  });

  const updated = getTransaction(database, transactionId);
  const lines = (patch.children ?? original.children.map(({ id, amount }) => ({ id, amount }))).map((line) =>
    inheritsNewPayee(line, original, updated) ? { ...line, payeeId } : line,
  );
  if (patch.children !== undefined || updated.amount !== original.amount) {
    replaceSplitLines(change, updated, lines);
  } else {
    // Actual saves unbalanced splits. An edit that changes no amount must work on them, so this skips the balance check.
    lines.forEach((line) => writeSplitLine(change, updated, line));
  }
  updateTransferCounterpart(change, transactionId, { categoryId: patch.categoryId, original });
  if (updated.date !== original.date) {
    mirrorTransferDate(change, transactionId);
  }
}

/** Returns whether `line` had the payee of `original`, and so takes the new payee of `updated`. */
function inheritsNewPayee(line: SplitLineDraft, original: Transaction, updated: Transaction): boolean {
  const hadParentPayee = original.children.some(({ id, payeeId }) => id === line.id && payeeId === original.payeeId);
  return updated.payeeId !== original.payeeId && line.payeeId === undefined && hadParentPayee;
}

function validateSplitLinePatch(original: Transaction, patch: TransactionPatch): void {
  const changesParentField = BALANCE_FIELDS.some(
    (field) => patch[field] !== undefined && patch[field] !== original[field],
  );
  if (original.parentId !== null && (changesParentField || patch.children?.length)) {
    throw new AppError('unbalancedSplit', `This patch of split line ${original.id} must go through its parent`);
  }
}
