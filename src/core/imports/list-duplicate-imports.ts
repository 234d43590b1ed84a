import type { Database } from '../database/database';
import { toDayNumber } from '../dates/day-number';
import type { Transaction } from '../transactions/transaction';
import { getTransaction } from '../transactions/transaction-queries';
import type { ImportEntry } from './import-entry';
import { MAX_MATCH_DAY_COUNT } from './list-match-candidates';
import { findStoredRecord } from './raw-synced-data';
import { isAmountLocked } from './settle-amount';
import { findEntry } from './stored-entries';

/** Two transactions for one record. A phone approved it before receiving another device's import of it. */
export interface DuplicateImport {
  entry: ImportEntry;
  /** The reconciled or cleared one of the two, if they differ. Every phone orders a pair in the same way. */
  original: Transaction;
  copy: Transaction;
}

/** The query runs after each commit, so it covers only this many days before an account's newest record. */
const SEARCHED_DAY_COUNT = 31;
/** Further pairs are listed once these are resolved. */
const MAX_PAIR_COUNT = 50;

const PAIRS_SQL = `
  SELECT entry.id AS importId, original.id AS originalId, copy.id AS copyId
  FROM accounts account
  CROSS JOIN client_imports entry ON entry.account_id = account.id
    AND entry.date >= (
      SELECT date(max(date), '-${SEARCHED_DAY_COUNT} days') FROM client_imports WHERE account_id = account.id)
  CROSS JOIN client_live_transactions original
    ON original.importedId = entry.imported_id AND +original.accountId = account.id
  CROSS JOIN client_live_transactions copy ON copy.importedId = entry.imported_id AND +copy.accountId = account.id
  WHERE +entry.status = 'saved' AND +entry.review IS NULL
    AND original.isChild = 0 AND copy.isChild = 0 AND copy.isReconciled = 0
    AND (original.isReconciled, original.isCleared, original.id) > (copy.isReconciled, copy.isCleared, copy.id)
  LIMIT ${MAX_PAIR_COUNT}`;

/** Returns at most one pair for each record. */
export function listDuplicateImports(database: Database): DuplicateImport[] {
  const rows = database.selectRows<{ importId: string; originalId: string; copyId: string }>(PAIRS_SQL);
  const duplicatesByImportId = new Map<string, DuplicateImport>();
  for (const { importId, originalId, copyId } of rows) {
    const entry = findEntry(database, importId);
    const original = getTransaction(database, originalId);
    const copy = getTransaction(database, copyId);
    if (entry !== null && isSamePayment(database, original, copy)) {
      duplicatesByImportId.set(importId, { entry, original, copy });
    }
  }
  return [...duplicatesByImportId.values()];
}

/** Actual's Duplicate command also copies the imported id, and the user then changes the amount or the date. */
function isSamePayment(database: Database, original: Transaction, copy: Transaction): boolean {
  const isHold = !copy.isCleared && findStoredRecord(database, copy.id)?.isSettled === false;
  if (copy.amount !== original.amount) {
    return isHold && original.isCleared && !isAmountLocked(database, copy);
  }
  return isHold || Math.abs(toDayNumber(copy.date) - toDayNumber(original.date)) <= MAX_MATCH_DAY_COUNT;
}
