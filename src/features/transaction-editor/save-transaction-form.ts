import type { Change } from '../../core/storage/changes/change';
import type { Coordinates } from '../../core/domain/payees/location-provider';
import { recordPayeeLocation } from '../../core/domain/payees/payee-locations';
import { learnCategories } from '../../core/domain/rules/learn-categories';
import { createNewPayees, runRulesOnCounterparts } from '../../core/domain/transactions/create-transaction-from-rules';
import { createTransaction } from '../../core/domain/transactions/create-transaction';
import { diffTransactionDrafts } from '../../core/domain/transactions/diff-transaction-drafts';
import { getTransaction } from '../../core/domain/transactions/transaction-queries';
import { updateTransaction } from '../../core/domain/transactions/update-transaction';
import { toTransactionDraft, type TransactionForm } from './transaction-form';

/** `payeeLocation` is where the purchase is being made, when that is known. */
export function saveNewTransaction(change: Change, form: TransactionForm, payeeLocation: Coordinates | null): string {
  const draft = createNewPayees(change, toTransactionDraft(form));
  const transactionId = createTransaction(change, draft);
  runRulesOnCounterparts(change, transactionId);
  learnCategories(change, [transactionId]);
  if (payeeLocation !== null) {
    recordPayeeLocation(change, draft.payeeId ?? null, payeeLocation);
  }
  return transactionId;
}

/** Writes only what differs between `initialForm` and `form`, so an edit that was synced in the meantime survives. */
export function saveEditedTransaction(
  change: Change,
  transactionId: string,
  initialForm: TransactionForm,
  form: TransactionForm,
): void {
  const patch = diffTransactionDrafts(change.database, {
    initial: toTransactionDraft(initialForm),
    edited: createNewPayees(change, toTransactionDraft(form)),
    current: getTransaction(change.database, transactionId),
  });
  if (Object.keys(patch).length === 0) {
    return;
  }
  updateTransaction(change, transactionId, patch);
  if ([patch, ...(patch.children ?? [])].some((row) => row.categoryId)) {
    learnCategories(change, [transactionId]);
  }
}
