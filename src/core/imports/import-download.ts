import { getAccount } from '../accounts/list-accounts';
import type { Budget } from '../changes/budget';
import type { Change } from '../changes/change';
import { commitChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { addCalendarDays, fromStoredDate, toStoredDate, type CalendarDate } from '../dates/calendar-date';
import { preventReimport } from '../preferences/prevent-reimport';
import { findTransaction } from '../transactions/transaction-queries';
import { commitInChunks } from './commit-in-chunks';
import type { DraftImport } from './create-import-drafter';
import { getDownloadCoverage, type ImportDownload } from './download-coverage';
import { flagMissingHolds } from './flag-missing-holds';
import { createImportEntry, type ImportEntry, type ImportRecord } from './import-entry';
import { runImportPipeline } from './import-pipeline';
import { getSyncOption, removeQueuedHolds, SHOULD_APPROVE_AUTOMATICALLY } from './import-preferences';
import { findStoredRecord } from './raw-synced-data';
import { restoreTransferPayees } from './restore-transfer-payees';
import { listEntriesById, storeEntries } from './stored-entries';
import { applyRecord } from './update-matched-transaction';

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

/** `startDate` is never before the account's oldest transaction, because its starting balance covers that time. */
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
  const { accountId } = download;
  const coverage = getDownloadCoverage(database, download);
  const shouldImportPending = getSyncOption(database, accountId, 'import-pending');
  const shouldReimport = getSyncOption(database, accountId, 'reimport-deleted');
  const isAutomatic = settings.getValue(SHOULD_APPROVE_AUTOMATICALLY);
  // An approval that the user undid is not repeated.
  const shouldApprove = (entry: ImportEntry): boolean => isAutomatic && (shouldReimport || !entry.isRestored);
  const time = clock.getCurrentTime();
  const entries = download.records
    .filter((record) => record.isSettled || shouldImportPending)
    .map((record, index) => createImportEntry(record, time - index));

  const description = `Imported into ${getAccount(database, accountId).name}`;
  const commits = await commitInChunks(budget, entries, {
    description,
    signal,
    runChunk(change, chunk, draftImport): ImportCounts {
      const storedEntries = listEntriesById(
        database,
        chunk.map(({ record }) => record.id),
      );
      const storedEntriesById = new Map(storedEntries.map((entry) => [entry.record.id, entry]));
      const openEntries = chunk.flatMap((entry) => {
        const storedEntry = storedEntriesById.get(entry.record.id);
        return storedEntry ? refreshEntry(change, storedEntry, entry.record, { draftImport, shouldReimport }) : entry;
      });
      const outcomes = runImportPipeline(change, openEntries, { shouldApprove, coverage, draftImport });
      const matchedEntries = outcomes.flatMap(({ status, entry }) => (status === 'matched' ? entry : []));
      return {
        addedCount: outcomes.filter(({ status }) => status === 'added').length,
        updatedCount: countChangedTransactions(change, [...storedEntries, ...matchedEntries]),
        queuedCount: outcomes.filter(
          ({ status, entry }) => status === 'queued' && !storedEntriesById.has(entry.record.id),
        ).length,
      };
    },
  });
  commitChange(budget, description, (change) => {
    preventReimport(change, accountId);
    restoreTransferPayees(change, download);
    if (shouldImportPending) {
      flagMissingHolds(database, download, coverage);
    } else {
      removeQueuedHolds(database, accountId);
    }
  });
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
    return [{ ...entry, transactionId: null }];
  }
  const hasChanged =
    review === 'missing' ||
    (['amount', 'date', 'isSettled'] as const).some((field) => record[field] !== storedRecord[field]) ||
    isOverwrittenByHold(change.database, storedEntry);
  if (!hasChanged && !shouldReimport) {
    return [];
  }
  const transaction = findTransaction(change.database, transactionId);
  if (transaction === null) {
    // A sync reset removes tombstones, so the pipeline alone could not tell that the transaction was deleted.
    return shouldReimport || hasLiveTransaction(change.database, record) ? [{ ...entry, status: 'queued' }] : [];
  }
  const draft = hasChanged ? draftImport(entry) : null;
  if (draft !== null) {
    storeEntries(change.database, [{ ...entry, review: applyRecord(change, record, draft, transaction.id) }]);
  }
  return [];
}

/** An offline phone that approves the hold after this one saved the settlement writes the same row, and its cells win. */
function isOverwrittenByHold(database: Database, { record, review, transactionId }: ImportEntry): boolean {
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
