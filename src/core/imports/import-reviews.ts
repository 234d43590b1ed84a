import { deleteTransaction } from '../domain/transactions/delete-transaction';
import { mergeTransactions } from '../domain/transactions/merge-transactions';
import type { Transaction } from '../domain/transactions/transaction';
import { findTransaction } from '../domain/transactions/transaction-queries';
import { updateTransaction } from '../domain/transactions/update-transaction';
import { addCalendarDays } from '../foundation/dates/calendar-date';
import { AppError } from '../foundation/errors/app-error';
import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
import type { ImportEntry, ImportRecord } from './import-entry';
import { areMerchantsSimilar } from './matching/are-merchants-similar';
import { MAX_SETTLEMENT_DAY_COUNT } from './matching/compare-with-own-report';
import { createImportDrafter } from './pipeline/create-import-drafter';
import { createAmountPatch, fillTransaction, isAmountLocked } from './pipeline/update-matched-transaction';
import { findEntry, listEntriesToReview, listSettledEntries } from './queue/queries';
import { dismissReview, enqueueEntry, markMerged, markSaved, requeueOnUndo } from './queue/transitions';
import { listDuplicateImports } from './reviews/merge-duplicate-import';

export interface ImportReview {
  /**
   * A pending charge or a pending import that its source no longer reports, unless `isLocked` or `duplicate` is set.
   */
  record: ImportRecord;
  /** The record settled at an amount that its transaction cannot take. */
  isLocked: boolean;
  /** Null while the pending charge is a pending import. */
  transaction: Transaction | null;
  /** The record under a new id that the pending charge probably became. */
  settlement: ImportRecord | null;
  /** A second transaction that was imported for the same record. */
  duplicate: Transaction | null;
}

export function listImportReviews(database: Database): ImportReview[] {
  const pendingChargeReviews = listEntriesToReview(database).map((entry) => ({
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
  return [...pendingChargeReviews, ...duplicateReviews];
}

function findSavedTransaction(database: Database, { status, transactionId }: ImportEntry): Transaction | null {
  return status === 'saved' ? findTransaction(database, transactionId) : null;
}

/**
 * Returns the later settled entry of the same merchant whose amount is nearest to that of `pendingCharge`, unless the
 * user kept both.
 */
function findSettlement(database: Database, pendingCharge: ImportEntry): ImportEntry | null {
  const { accountId, source, date, amount, merchant, isSettled } = pendingCharge.record;
  if (pendingCharge.review !== 'missing' || isSettled || !canMerge(database, pendingCharge)) {
    return null;
  }
  const getDistance = ({ record }: ImportEntry): number => Math.abs((record.amount ?? 0) - (amount ?? 0));
  const endDate = addCalendarDays(date, MAX_SETTLEMENT_DAY_COUNT);
  const candidates = listSettledEntries(database, { source, accountId, startDate: date }, endDate);
  const isSettlement = (entry: ImportEntry): boolean =>
    Math.sign(entry.record.amount ?? 0) === Math.sign(amount ?? 0) &&
    !entry.possibleMatches.some(({ id }) => id === pendingCharge.record.id || id === pendingCharge.transactionId) &&
    areMerchantsSimilar(entry.record.merchant, merchant) &&
    canMerge(database, entry);
  return candidates.sort((first, second) => getDistance(first) - getDistance(second)).find(isSettlement) ?? null;
}

function canMerge(database: Database, entry: ImportEntry): boolean {
  const transaction = findSavedTransaction(database, entry);
  return transaction === null ? entry.status === 'queued' : !isAmountLocked(database, transaction);
}

/**
 * Deletes the transaction of a released pending charge. Without its record, no device takes a later purchase for its
 * settlement.
 */
export function deleteReleasedPendingCharge(change: Change, transactionId: string): void {
  change.updateRow('transactions', transactionId, { raw_synced_data: null });
  deleteTransaction(change, transactionId);
}

/** Keeps the transaction or the pending import as it is. */
export function dismissImportReview({ database }: Change, importId: string): void {
  dismissReview(database, importId);
}

/**
 * Makes a missing pending charge and its settlement one payment, with the settled amount and what the user set on the
 * pending charge.
 */
export function mergePendingCharge(change: Change, pendingChargeId: string): void {
  const { database } = change;
  const pendingCharge = findEntry(database, pendingChargeId);
  const settlement = pendingCharge && findSettlement(database, pendingCharge);
  if (pendingCharge === null || settlement === null) {
    throw new AppError('rowDeleted', `pendingChargeId ${pendingChargeId} has no settlement`);
  }
  const pendingChargeTransaction = findSavedTransaction(database, pendingCharge);
  if (pendingChargeTransaction !== null) {
    return settleTransaction(change, pendingChargeTransaction, settlement);
  }
  const entry = { ...settlement, choices: { ...pendingCharge.choices, ...settlement.choices } };
  if (entry.status === 'saved' && entry.transactionId !== null) {
    fillTransaction(change, entry, entry.transactionId, createImportDrafter(database, change.today));
  } else {
    enqueueEntry(database, entry);
  }
  markMerged(database, pendingCharge);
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
    if (!mergeTransactions(change, transaction.id, duplicate.id).isOk) {
      deleteTransaction(change, duplicate.id);
    }
  }
  requeueOnUndo(change, [markSaved(database, settlement, transaction.id)]);
}
