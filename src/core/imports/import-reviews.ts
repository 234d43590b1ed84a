import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
import { addCalendarDays } from '../foundation/dates/calendar-date';
import { deleteTransaction } from '../domain/transactions/delete-transaction';
import type { Transaction } from '../domain/transactions/transaction';
import { findTransaction } from '../domain/transactions/transaction-queries';
import type { ImportEntry, ImportRecord } from './import-entry';
import { areMerchantsSimilar } from './matching/are-merchants-similar';
import { MAX_SETTLEMENT_DAY_COUNT } from './matching/compare-with-own-report';
import { isAmountLocked } from './pipeline/settle-amount';
import { listEntriesToReview, listSettledEntries } from './queue/queries';
import { dismissReview } from './queue/transitions';
import { listDuplicateImports } from './reviews/list-duplicate-imports';

export interface ImportReview {
  /** A hold or a pending import that its source no longer reports, unless `isLocked` or `duplicate` is set. */
  record: ImportRecord;
  /** The record settled at an amount that its transaction cannot take. */
  isLocked: boolean;
  /** Null while the hold is a pending import. */
  transaction: Transaction | null;
  /** The record under a new id that the hold probably became. */
  settlement: ImportRecord | null;
  /** A second transaction that was imported for the same record. */
  duplicate: Transaction | null;
}

export function listImportReviews(database: Database): ImportReview[] {
  const holdReviews = listEntriesToReview(database).map((entry) => ({
    record: entry.record,
    isLocked: entry.review === 'locked',
    transaction: findSavedTransaction(database, entry),
    settlement: findSettlement(database, entry)?.record ?? null,
    duplicate: null,
  }));
  const duplicateReviews = listDuplicateImports(database).map(({ entry, original, copy }) => ({
    record: entry.record,
    isLocked: false,
    transaction: original,
    settlement: null,
    duplicate: copy,
  }));
  return [...holdReviews, ...duplicateReviews];
}

export function findSavedTransaction(database: Database, { status, transactionId }: ImportEntry): Transaction | null {
  return status === 'saved' ? findTransaction(database, transactionId) : null;
}

/** The later settled record from the same merchant whose amount is nearest to the hold's, unless the user kept both. */
export function findSettlement(database: Database, hold: ImportEntry): ImportEntry | null {
  const { accountId, source, date, amount, merchant, isSettled } = hold.record;
  if (hold.review !== 'missing' || isSettled || !canMerge(database, hold)) {
    return null;
  }
  const getDistance = ({ record }: ImportEntry): number => Math.abs((record.amount ?? 0) - (amount ?? 0));
  const endDate = addCalendarDays(date, MAX_SETTLEMENT_DAY_COUNT);
  const candidates = listSettledEntries(database, { source, accountId, startDate: date }, endDate);
  const isSettlement = (entry: ImportEntry): boolean =>
    Math.sign(entry.record.amount ?? 0) === Math.sign(amount ?? 0) &&
    !entry.possibleMatches.some(({ id }) => id === hold.record.id || id === hold.transactionId) &&
    areMerchantsSimilar(entry.record.merchant, merchant) &&
    canMerge(database, entry);
  return candidates.sort((first, second) => getDistance(first) - getDistance(second)).find(isSettlement) ?? null;
}

function canMerge(database: Database, entry: ImportEntry): boolean {
  const transaction = findSavedTransaction(database, entry);
  return transaction === null ? entry.status === 'queued' : !isAmountLocked(database, transaction);
}

/** Deletes the transaction of a released hold. Without its record, no device takes a later purchase for its settlement. */
export function deleteReleasedHold(change: Change, transactionId: string): void {
  change.updateRow('transactions', transactionId, { raw_synced_data: null });
  deleteTransaction(change, transactionId);
}

/** Keeps the transaction or the pending import as it is. */
export function dismissImportReview({ database }: Change, importId: string): void {
  dismissReview(database, importId);
}
