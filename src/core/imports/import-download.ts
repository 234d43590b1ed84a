import { getAccount } from '../domain/accounts/list-accounts';
import { preventReimport } from '../domain/preferences/prevent-reimport';
import { writeTransferLink } from '../domain/transactions/link-transfer';
import { findTransaction, getTransaction } from '../domain/transactions/transaction-queries';
import { runAllSteps } from '../foundation/async/stepped-task';
import { addCalendarDays, fromStoredDate, toStoredDate, type CalendarDate } from '../foundation/dates/calendar-date';
import type { Budget } from '../storage/changes/budget';
import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
import { createImportEntry, type ImportEntry, type ImportRecord } from './import-entry';
import { getSyncOption, SHOULD_APPROVE_AUTOMATICALLY } from './import-preferences';
import { getDownloadCoverage, type ImportDownload } from './matching/download-coverage';
import type { DraftImport } from './pipeline/create-import-drafter';
import { splitIntoChunks, startImportBatch, type ImportContext } from './pipeline/import-batch';
import { runImportPipeline } from './pipeline/import-pipeline';
import { applyRecord } from './pipeline/update-matched-transaction';
import {
  findPendingEntry,
  listEntriesById,
  listEntriesOfOtherSources,
  listEntriesToApprove,
  listProcessedIds,
} from './queue/queries';
import { markSaved, removeOutdatedEntries, removeQueuedPendingCharges, removeReplacedEntry } from './queue/transitions';
import { findStoredRecord } from './raw-synced-data';
import { flagMissingRecords } from './reviews/flag-missing-records';
import { needsApproval } from './source-policies';

/** Actual requests 90 days including today. A longer window would bring back what was deleted there. */
const MAX_HISTORY_DAY_COUNT = 89;

/** What one import changed. Records that were already known and are unchanged are not counted. */
export interface ImportCounts {
  addedCount: number;
  updatedCount: number;
  queuedCount: number;
}

export function sumImportCounts(counts: ImportCounts[]): ImportCounts {
  const sum = (key: keyof ImportCounts): number => counts.reduce((total, count) => total + count[key], 0);
  return { addedCount: sum('addedCount'), updatedCount: sum('updatedCount'), queuedCount: sum('queuedCount') };
}

/**
 * Returns the range to download for `accountId`. `startDate` is never before the account's oldest transaction, because
 * its starting balance covers that time.
 */
export function getDownloadWindow(
  database: Database,
  accountId: string,
  today: CalendarDate,
): { startDate: CalendarDate; isFirstSync: boolean } {
  const earliestDate = toStoredDate(addCalendarDays(today, -MAX_HISTORY_DAY_COUNT));
  // A recent transfer that another account's import created does not end the first sync.
  const oldestRow = database.selectRow<{ date: number }>(
    `SELECT date FROM client_live_transactions t WHERE accountId = ? AND date <= ?
       AND NOT (date >= ? AND importedId IS NULL
         AND EXISTS (SELECT 1 FROM transactions WHERE id = t.transferId AND raw_synced_data IS NOT NULL))
     ORDER BY date LIMIT 1`,
    [accountId, toStoredDate(today), earliestDate],
  );
  return { startDate: fromStoredDate(Math.max(earliestDate, oldestRow?.date ?? 0)), isFirstSync: oldestRow === null };
}

/** Imports what a bank or the wallet reports for one account. Importing the same records again changes nothing. */
export async function importDownload(
  budget: Budget,
  download: ImportDownload,
  signal?: AbortSignal,
): Promise<ImportCounts> {
  const { database, settings, clock } = budget;
  const { source, accountId } = download;
  const shouldImportPending = getSyncOption(database, accountId, 'import-pending');
  const shouldReimport = getSyncOption(database, accountId, 'reimport-deleted');
  const isAutomatic = !needsApproval(source, settings.getValue(SHOULD_APPROVE_AUTOMATICALLY));
  // An approval that the user undid is not repeated.
  const shouldApprove = (entry: ImportEntry): boolean => isAutomatic && (shouldReimport || !entry.isRestored);
  const time = clock.getCurrentTime();
  const entries = download.records
    .filter((record) => record.isSettled || shouldImportPending)
    .map((record, index) => createImportEntry(record, time - index));
  const recordIds = download.records.map((record) => record.id);
  const processedIds = new Set(listProcessedIds(database, recordIds));
  const { processed = [], open = [] } = Object.groupBy(entries, ({ record }) =>
    processedIds.has(record.id) ? 'processed' : 'open',
  );
  const coverage = runAllSteps(getDownloadCoverage(download, open));

  function importChunk(change: Change, chunk: ImportEntry[], context: ImportContext): ImportCounts {
    const chunkIds = chunk.map(({ record }) => record.id);
    chunkIds.forEach((id) => coverage.laterRecordIds.delete(id));
    const storedEntries = listEntriesById(database, chunkIds);
    const openEntries = chunk.flatMap((entry) => {
      const storedEntry = storedEntries.find(({ record }) => record.id === entry.record.id);
      return storedEntry ? refreshEntry(change, storedEntry, entry.record, { ...context, shouldReimport }) : entry;
    });
    const outcomes = runImportPipeline(change, openEntries, { shouldApprove, coverage, context });
    const matchedEntries = outcomes.flatMap(({ status, entry }) => (status === 'matched' ? entry : []));
    return {
      addedCount: outcomes.filter(({ status }) => status === 'added').length,
      updatedCount: countChangedTransactions(change, [...storedEntries, ...matchedEntries]),
      queuedCount: outcomes.filter(({ status, wasQueued }) => status === 'queued' && !wasQueued).length,
    };
  }

  removeOutdatedEntries(database, download, recordIds);
  const { commitChunks, commitStep } = startImportBatch(
    budget,
    { type: 'importDownload', name: getAccount(database, accountId).name },
    signal,
  );
  // A pending import whose transaction has arrived meanwhile would otherwise be a second candidate for one payment.
  await commitChunks(splitIntoChunks(listEntriesOfOtherSources(database, download)), (change, chunk, context) => {
    const pendingEntries = chunk.flatMap(({ record }) => findPendingEntry(database, record.id) ?? []);
    runImportPipeline(change, pendingEntries, { shouldApprove: () => false, context });
  });
  // The new records of a usual download then fit one chunk, in which each gets its best match.
  const commits = await commitChunks([...splitIntoChunks(processed), ...splitIntoChunks(open)], importChunk);
  commitStep((change) => {
    preventReimport(change, accountId);
    restoreTransferPayees(change, download);
    if (shouldImportPending) {
      flagMissingRecords(database, download, coverage);
    } else {
      removeQueuedPendingCharges(database, accountId);
    }
  });
  if (isAutomatic) {
    // A question lapses when a later record turns out to be the payment that it was about.
    const remainingEntries = listEntriesToApprove(database).filter(
      (entry) => entry.record.source === source && entry.record.accountId === accountId && shouldApprove(entry),
    );
    commits.push(...(await commitChunks(splitIntoChunks(remainingEntries), importChunk)));
  }
  return sumImportCounts(commits.map((commit) => commit.result));
}

/** Applies a record that was received before. Returns its entry when the pipeline has to match it again. */
function refreshEntry(
  change: Change,
  storedEntry: ImportEntry,
  record: ImportRecord,
  { draftImport, shouldReimport }: { draftImport: DraftImport; shouldReimport: boolean },
): ImportEntry[] {
  const { record: storedRecord, status, review, transactionId } = storedEntry;
  const isOutdated = storedRecord.isSettled && !record.isSettled;
  if (isOutdated || status === 'merged' || status === 'discarded') {
    return [];
  }
  const entry: ImportEntry = { ...storedEntry, record, review: null };
  if (status === 'queued') {
    return [entry];
  }
  const hasChanged =
    review === 'missing' ||
    (['amount', 'date', 'isSettled'] as const).some((field) => record[field] !== storedRecord[field]) ||
    isOverwrittenByPendingCharge(change.database, storedEntry);
  if (!hasChanged && !shouldReimport) {
    return [];
  }
  const transaction = findTransaction(change.database, transactionId);
  if (transaction === null) {
    // When the user merged the transaction into another, that one now stands for the record.
    if (shouldReimport || hasLiveTransaction(change.database, record)) {
      removeReplacedEntry(change.database, entry);
      return [{ ...entry, status: 'queued', transactionId: null }];
    }
    markSaved(change.database, entry, transactionId);
    return [];
  }
  const draft = hasChanged ? draftImport(entry) : null;
  if (draft !== null) {
    markSaved(change.database, entry, transaction.id, applyRecord(change, record, draft, transaction.id));
  }
  return [];
}

/**
 * Returns whether the transaction of a settled entry stores a pending charge again. An offline device that approves the
 * pending charge later writes the same row with newer timestamps.
 */
function isOverwrittenByPendingCharge(database: Database, { record, review, transactionId }: ImportEntry): boolean {
  return (
    record.isSettled &&
    review === null &&
    transactionId !== null &&
    findStoredRecord(database, transactionId)?.isSettled === false
  );
}

function hasLiveTransaction(database: Database, { importedId, accountId }: ImportRecord): boolean {
  return (
    database.selectRow('SELECT 1 FROM client_live_transactions WHERE importedId = ? AND +accountId = ?', [
      importedId,
      accountId,
    ]) !== null
  );
}

function countChangedTransactions({ rowChanges }: Change, entries: ImportEntry[]): number {
  const transactionIds = new Set(entries.map((entry) => entry.transactionId));
  return new Set(rowChanges.map(({ rowId }) => rowId).filter((rowId) => transactionIds.has(rowId))).size;
}

const BROKEN_TRANSFERS_SQL = `
  SELECT t.id, counterpart.id AS counterpartId
  FROM client_live_transactions t
  CROSS JOIN client_live_transactions counterpart ON counterpart.id = t.transferId AND +counterpart.transferId = t.id
  WHERE t.accountId = ? AND t.date >= ? AND +t.importedId IS NOT NULL AND t.isParent = 0
    AND (SELECT transfer_acct FROM payees WHERE id = t.payeeId) IS NULL
    AND (SELECT transfer_acct FROM payees WHERE id = counterpart.payeeId) = t.accountId
    AND EXISTS (SELECT 1 FROM payees WHERE transfer_acct = counterpart.accountId AND tombstone = 0)`;

/**
 * When one phone approves a record as a transfer and an offline phone later approves it as a purchase, the merged row
 * has the link of the first and the payee of the second. This makes it a complete transfer again.
 */
function restoreTransferPayees(change: Change, { accountId, startDate }: ImportDownload): void {
  const { database } = change;
  const rows = database.selectRows<{ id: string; counterpartId: string }>(BROKEN_TRANSFERS_SQL, [
    accountId,
    toStoredDate(startDate),
  ]);
  for (const { id, counterpartId } of rows) {
    writeTransferLink(change, getTransaction(database, id), getTransaction(database, counterpartId));
  }
}
