import { deleteTransaction } from '../../domain/transactions/delete-transaction';
import { mergeTransactions } from '../../domain/transactions/merge-transactions';
import type { Transaction } from '../../domain/transactions/transaction';
import { findTransaction, getTransaction } from '../../domain/transactions/transaction-queries';
import { updateTransaction } from '../../domain/transactions/update-transaction';
import { toDayNumber } from '../../foundation/dates/day-number';
import { AppError } from '../../foundation/errors/app-error';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { ImportEntry } from '../import-entry';
import { createImportDrafter } from '../pipeline/create-import-drafter';
import { createAmountPatch, fillTransaction, isAmountLocked } from '../pipeline/update-matched-transaction';
import { findEntry, listSameIdPairs } from '../queue/queries';
import { markSaved } from '../queue/transitions';
import { findStoredRecord } from '../raw-synced-data';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';

/** Two transactions for one record. A phone approved it before receiving another device's import of it. */
interface DuplicateImport {
  entry: ImportEntry;
  /** The reconciled or cleared one of the two, if they differ. Every phone orders a pair in the same way. */
  original: Transaction;
  copy: Transaction;
}

/** Further pairs are listed once these are resolved. */
const MAX_PAIR_COUNT = 50;

/** Returns at most one pair for each record. */
export function listDuplicateImports(database: Database): DuplicateImport[] {
  const duplicatesByImportId = new Map<string, DuplicateImport>();
  for (const { importId, originalId, copyId } of listSameIdPairs(database, MAX_PAIR_COUNT)) {
    const entry = findEntry(database, importId);
    const original = getTransaction(database, originalId);
    const copy = getTransaction(database, copyId);
    if (entry !== null && isSamePayment(database, original, copy)) {
      duplicatesByImportId.set(importId, { entry, original, copy });
    }
  }
  return [...duplicatesByImportId.values()];
}

/**
 * Returns whether two transactions with one imported id also agree in amount and date. A bank can reuse an id, and
 * Actual's Duplicate command copies it.
 */
function isSamePayment(database: Database, original: Transaction, copy: Transaction): boolean {
  const isPendingCharge = !copy.isCleared && findStoredRecord(database, copy.id)?.isSettled === false;
  if (copy.amount !== original.amount) {
    return isPendingCharge && original.isCleared && !isAmountLocked(database, copy);
  }
  return isPendingCharge || Math.abs(toDayNumber(copy.date) - toDayNumber(original.date)) <= MAX_MATCH_DAY_COUNT;
}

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
  if (!mergeTransactions(change, copy.id, original.id).isOk) {
    deleteTransaction(change, copy.id);
  }
  const transactionId = findTransaction(database, original.id)?.id ?? copy.id;
  fillTransaction(change, entry, transactionId, createImportDrafter(database, change.today));
  markSaved(database, entry, transactionId);
}
