import type { Change } from '../changes/change';
import type { Database } from '../database/database';
import { addCalendarDays } from '../dates/calendar-date';
import type { Transaction } from '../transactions/transaction';
import { findTransaction } from '../transactions/transaction-queries';
import { areMerchantsSimilar } from './are-merchants-similar';
import type { ImportEntry, ImportRecord } from './import-entry';
import { listDuplicateImports } from './list-duplicate-imports';
import { isAmountLocked } from './settle-amount';
import { IS_PENDING_SQL, selectEntries } from './stored-entries';

/** Hotels and car rentals settle a hold weeks later. */
const MAX_SETTLEMENT_DAY_COUNT = 31;

/** A review ends by itself once its transaction is deleted, cleared or corrected on any device. */
export const NEEDS_REVIEW_SQL = `entry.review IN ('missing', 'locked') AND ((${IS_PENDING_SQL}) OR EXISTS (
  SELECT 1 FROM client_live_transactions t
  WHERE t.id = entry.transaction_id AND entry.status = 'saved'
    AND iif(entry.review = 'missing', t.isCleared = 0, t.amount != entry.amount)))`;

export interface ImportReview {
  /** A hold that its source no longer reports, unless `isLocked` or `duplicate` is set. */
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
  const holdReviews = selectEntries(database, NEEDS_REVIEW_SQL).map((entry) => ({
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

/** The later settled record from the same merchant whose amount is nearest to the hold's. */
export function findSettlement(database: Database, hold: ImportEntry): ImportEntry | null {
  const { accountId, source, date, amount, merchant } = hold.record;
  if (hold.review !== 'missing' || !canMerge(database, hold)) {
    return null;
  }
  const getDistance = ({ record }: ImportEntry): number => Math.abs((record.amount ?? 0) - (amount ?? 0));
  const candidates = selectEntries(
    database,
    `account_id = ? AND source = ? AND date BETWEEN ? AND ? AND sign(amount) = sign(?)
     AND (status = 'saved' OR (${IS_PENDING_SQL}))`,
    [accountId, source, date, addCalendarDays(date, MAX_SETTLEMENT_DAY_COUNT), amount],
  );
  const isSettlement = (entry: ImportEntry): boolean =>
    entry.record.isSettled && areMerchantsSimilar(entry.record.merchant, merchant) && canMerge(database, entry);
  return candidates.sort((first, second) => getDistance(first) - getDistance(second)).find(isSettlement) ?? null;
}

function canMerge(database: Database, entry: ImportEntry): boolean {
  const transaction = findSavedTransaction(database, entry);
  return transaction === null ? entry.status === 'queued' : !isAmountLocked(database, transaction);
}

/** Keeps the transaction or the pending import as it is. */
export function dismissImportReview({ database }: Change, importId: string): void {
  database.runStatement("UPDATE client_imports SET review = 'dismissed' WHERE id = ?", [importId]);
}
