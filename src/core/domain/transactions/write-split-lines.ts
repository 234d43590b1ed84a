import type { Change } from '../../storage/changes/change';
import { toFlag } from '../../storage/database/synced-tables';
import { AppError } from '../../foundation/errors/app-error';
import { sumAmounts } from '../../foundation/money/amount';
import { getCategorySide } from './category-side';
import type { Transaction } from './transaction';
import { toTransactionColumns, type SplitLineDraft } from './transaction-draft';
import { createRelatedId, deleteTransferCounterparts, updateTransferCounterpart } from './transfer-counterpart';

/** Replaces the lines of `parent`. They must add up to its amount; an empty array removes the split. */
export function replaceSplitLines(change: Change, parent: Transaction, lines: readonly SplitLineDraft[]): void {
  const isSplit = lines.length > 0;
  const difference = parent.amount - sumAmounts(lines, (line) => line.amount);
  if (isSplit && difference !== 0) {
    throw new AppError('unbalancedSplit', `The lines of transaction ${parent.id} do not add up to its amount`);
  }
  const removedLines = parent.children.filter((child) => !lines.some((line) => line.id === child.id));
  deleteTransferCounterparts(change, removedLines);
  removedLines.forEach((line) => change.deleteRow('transactions', line.id));
  change.updateRow('transactions', parent.id, {
    isParent: toFlag(isSplit),
    error: null,
    ...(isSplit && { category: null }),
  });
  lines.forEach((line, index) => writeSplitLine(change, parent, { ...line, sortOrder: -(index + 1) }));
}

/** Creates or updates one line. A line always has its parent's account, date and status. */
export function writeSplitLine(
  change: Change,
  parent: Transaction,
  line: SplitLineDraft & { sortOrder?: number },
): void {
  const { accountId, date, isCleared, isReconciled, isStartingBalance } = parent;
  const existingLine = parent.children.find((child) => child.id === line.id);
  const { amount, notes, sortOrder, payeeId = (existingLine ?? parent).payeeId } = line;
  const categoryId = getCategorySide(change.database, accountId, payeeId) === 'own' ? line.categoryId : null;
  const id = existingLine?.id ?? createRelatedId(change, 'split', parent.id, String(sortOrder));
  const columns = toTransactionColumns({
    accountId,
    date,
    amount,
    payeeId: existingLine === undefined ? payeeId : line.payeeId,
    categoryId,
    notes,
    isCleared,
    isReconciled,
    isStartingBalance,
    sortOrder,
  });
  change.writeRows('transactions', [{ isChild: 1, parent_id: parent.id, ...columns, id }]);
  updateTransferCounterpart(change, id, { categoryId: line.categoryId, original: existingLine });
}
