import type { Change } from '../../storage/changes/change';
import { AppError } from '../../foundation/errors/app-error';
import { deleteTransaction } from '../../domain/transactions/delete-transaction';
import { mergeTransactions } from '../../domain/transactions/merge-transactions';
import type { Transaction } from '../../domain/transactions/transaction';
import { updateTransaction } from '../../domain/transactions/update-transaction';
import { createImportDrafter } from '../pipeline/create-import-drafter';
import type { ImportEntry } from '../import-entry';
import { findSavedTransaction, findSettlement } from '../import-reviews';
import { createAmountPatch } from '../pipeline/settle-amount';
import { findEntry } from '../queue/queries';
import { enqueueEntry, markMerged, markSaved, requeueOnUndo } from '../queue/transitions';
import { fillTransaction } from '../pipeline/update-matched-transaction';

/** Makes a missing hold and its settlement one payment, with the settled amount and what the user set on the hold. */
export function mergeHold(change: Change, holdId: string): void {
  const { database } = change;
  const hold = findEntry(database, holdId);
  const settlement = hold && findSettlement(database, hold);
  if (hold === null || settlement === null) {
    throw new AppError('rowDeleted', `holdId ${holdId} has no settlement`);
  }
  const holdTransaction = findSavedTransaction(database, hold);
  if (holdTransaction !== null) {
    return settleTransaction(change, holdTransaction, settlement);
  }
  const entry = { ...settlement, choices: { ...hold.choices, ...settlement.choices } };
  if (entry.status === 'saved' && entry.transactionId !== null) {
    fillTransaction(change, entry, entry.transactionId, createImportDrafter(database, change.today));
  } else {
    enqueueEntry(database, entry);
  }
  markMerged(database, hold);
}

function settleTransaction(change: Change, transaction: Transaction, settlement: ImportEntry): void {
  const { database } = change;
  const { amount, date, importedId, merchant, rawSyncedData } = settlement.record;
  const duplicate = findSavedTransaction(database, settlement);
  fillTransaction(change, settlement, transaction.id, createImportDrafter(database, change.today));
  updateTransaction(change, transaction.id, {
    ...createAmountPatch(transaction, duplicate?.amount ?? amount ?? transaction.amount),
    date,
    importedId,
    importedPayee: merchant,
    rawSyncedData,
    isCleared: true,
  });
  if (duplicate !== null && duplicate.id !== transaction.id) {
    // A merge keeps the row that has an imported id.
    change.updateRow('transactions', duplicate.id, { financial_id: null, imported_description: null });
    if (mergeTransactions(change, transaction.id, duplicate.id) !== null) {
      deleteTransaction(change, duplicate.id);
    }
  }
  requeueOnUndo(change, [markSaved(database, settlement, transaction.id)]);
}
