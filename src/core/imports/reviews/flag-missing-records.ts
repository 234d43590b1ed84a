import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { toStoredDate } from '../../foundation/dates/calendar-date';
import { createImportEntry, isImportableDate, type ImportEntry } from '../import-entry';
import type { DownloadCoverage, ImportDownload } from '../matching/download-coverage';
import { listSavedEntries, listUnlistedEntries } from '../queue/queries';
import { markMissing } from '../queue/transitions';
import { findStoredRecord } from '../raw-synced-data';

/**
 * Marks the pending charges and the pending imports that `download` covers but no longer contains. Nothing is deleted
 * without the user's review.
 */
export function flagMissingRecords(database: Database, download: ImportDownload, coverage: DownloadCoverage): void {
  const entries = listUnlistedEntries(database, download, [...coverage.recordIds]);
  // Every device downloads the same records from a bank, but each phone has its own wallet.
  const otherEntries = download.source === 'bank' ? listPendingChargesOfOtherDevices(database, download) : [];
  for (const entry of [...entries, ...otherEntries].filter(({ record }) => coverage.coversReport(record))) {
    markMissing(database, entry);
  }
}

function listPendingChargesOfOtherDevices(
  database: Database,
  { source, accountId, startDate }: ImportDownload,
): ImportEntry[] {
  const rows = database.selectRows<Pick<LiveTransactionRow, 'id' | 'importedId' | 'importedPayee'>>(
    `SELECT id, importedId, importedPayee FROM client_live_transactions
     WHERE accountId = ? AND date >= ? AND isCleared = 0 AND COALESCE(importedId, importedPayee) IS NOT NULL`,
    [accountId, toStoredDate(startDate)],
  );
  const savedEntries = listSavedEntries(
    database,
    rows.map((row) => row.id),
  );
  const knownIds = new Set(
    savedEntries.flatMap((entry) => (entry.record.source === source ? entry.transactionId : [])),
  );
  return rows.flatMap(({ id, importedId, importedPayee: merchant }) => {
    const storedRecord = knownIds.has(id) ? null : findStoredRecord(database, id);
    if (storedRecord?.source !== source || storedRecord.isSettled || !isImportableDate(storedRecord.date)) {
      return [];
    }
    const fields = { id: `${source}:${id}`, importedId, accountId, merchant, notes: null, rawSyncedData: null };
    return { ...createImportEntry({ ...storedRecord, ...fields }, 0), status: 'saved', transactionId: id };
  });
}
