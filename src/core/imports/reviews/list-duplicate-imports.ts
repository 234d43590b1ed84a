import type { Database } from '../../storage/database/database';
import { toDayNumber } from '../../foundation/dates/day-number';
import type { Transaction } from '../../domain/transactions/transaction';
import { getTransaction } from '../../domain/transactions/transaction-queries';
import type { ImportEntry } from '../import-entry';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';
import { findStoredRecord } from '../raw-synced-data';
import { isAmountLocked } from '../pipeline/settle-amount';
import { findEntry, listSameIdPairs } from '../queue/queries';

/** Two transactions for one record. A phone approved it before receiving another device's import of it. */
export interface DuplicateImport {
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

/** A bank can reuse an imported id, and Actual's Duplicate command copies it. The amount or the date then differs. */
function isSamePayment(database: Database, original: Transaction, copy: Transaction): boolean {
  const isHold = !copy.isCleared && findStoredRecord(database, copy.id)?.isSettled === false;
  if (copy.amount !== original.amount) {
    return isHold && original.isCleared && !isAmountLocked(database, copy);
  }
  return isHold || Math.abs(toDayNumber(copy.date) - toDayNumber(original.date)) <= MAX_MATCH_DAY_COUNT;
}
