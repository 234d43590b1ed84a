import type { Change } from '../../storage/changes/change';
import { getCategorySide } from './category-side';
import { toTransactionColumns, type TransactionDraft } from './transaction-draft';
import { getTransaction } from './transaction-queries';
import { updateTransferCounterpart } from './transfer-counterpart';
import { validateTransactionPatch } from './validate-transaction-patch';
import { replaceSplitLines } from './write-split-lines';

/**
 * Writes the rows of `draft`, its split lines and its transfer counterparts, and returns its id. Unlike
 * `addTransaction`, it creates no payee and runs no rule.
 */
export function createTransaction(change: Change, draft: TransactionDraft): string {
  const { database } = change;
  const { isCleared = false, sortOrder = change.time, children = [] } = draft;
  validateTransactionPatch(database, draft);
  const categoryId =
    getCategorySide(database, draft.accountId, draft.payeeId ?? null) === 'own' ? draft.categoryId : null;
  const id = change.insertRow('transactions', {
    ...toTransactionColumns({ ...draft, categoryId, isCleared, sortOrder }),
    id: draft.id,
  });
  if (children.length > 0) {
    replaceSplitLines(change, getTransaction(database, id), children);
  }
  updateTransferCounterpart(change, id, { categoryId: draft.categoryId });
  return id;
}
