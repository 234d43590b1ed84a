import type { Change } from '../../storage/changes/change';
import { AppError } from '../../foundation/errors/app-error';
import { deleteTransaction } from '../../domain/transactions/delete-transaction';
import { mergeTransactions } from '../../domain/transactions/merge-transactions';
import { findTransaction } from '../../domain/transactions/transaction-queries';
import { updateTransaction } from '../../domain/transactions/update-transaction';
import { createImportDrafter } from '../pipeline/create-import-drafter';
import { listDuplicateImports } from './list-duplicate-imports';
import { createAmountPatch } from '../pipeline/settle-amount';
import { markSaved } from '../queue/transitions';
import { fillTransaction } from '../pipeline/update-matched-transaction';

/** Makes a record's two transactions one, with the settled amount and what the user chose when approving it. */
export function mergeDuplicateImport(change: Change, importId: string): void {
  const { database } = change;
  const duplicate = listDuplicateImports(database).find(({ entry }) => entry.record.id === importId);
  if (duplicate === undefined) {
    throw new AppError('rowDeleted', `importId ${importId} has no duplicate`);
  }
  const { entry, original, copy } = duplicate;
  if (copy.amount !== original.amount) {
    updateTransaction(change, copy.id, { ...createAmountPatch(copy, original.amount), date: original.date });
  }
  if (mergeTransactions(change, copy.id, original.id) !== null) {
    deleteTransaction(change, copy.id);
  }
  const transactionId = findTransaction(database, original.id)?.id ?? copy.id;
  fillTransaction(change, entry, transactionId, createImportDrafter(database, change.today));
  markSaved(database, entry, transactionId);
}
