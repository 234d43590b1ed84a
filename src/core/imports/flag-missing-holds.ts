import type { LiveTransactionRow } from '../database/client-tables';
import type { Database } from '../database/database';
import { fromStoredDate, toStoredDate } from '../dates/calendar-date';
import { isWithdrawn, type DownloadCoverage, type ImportDownload } from './download-coverage';
import {
  createImportEntry,
  isImportableDate,
  WALLET_ID_PREFIX,
  type ImportEntry,
  type ImportRecord,
} from './import-entry';
import { findStoredRecord } from './raw-synced-data';
import { selectEntries, storeEntries } from './stored-entries';
import { getBankRecordId } from './sources/bank/to-import-records';

/** Marks the holds that `download` covers but no longer contains. Nothing is deleted without the user's review. */
export function flagMissingHolds(database: Database, download: ImportDownload, coverage: DownloadCoverage): void {
  const { source, accountId, startDate } = download;
  const holds = selectEntries(
    database,
    `account_id = ? AND date >= ? AND source = ? AND +status IN ('queued', 'saved') AND review IS NULL
     AND NOT details ->> '$.record.isSettled'`,
    [accountId, startDate, source],
  );
  const missingHolds = [...holds, ...(source === 'bank' ? listHoldsOfOtherDevices(database, download) : [])].filter(
    ({ record }) => isWithdrawn(record, coverage),
  );
  storeEntries(
    database,
    missingHolds.map((entry) => ({ ...entry, review: 'missing' })),
  );
}

function listHoldsOfOtherDevices(database: Database, { accountId, startDate }: ImportDownload): ImportEntry[] {
  const rows = database.selectRows<LiveTransactionRow & { importedId: string }>(
    `SELECT * FROM client_live_transactions t
     WHERE accountId = ? AND date >= ? AND isCleared = 0 AND instr(importedId, ?) != 1
       AND NOT EXISTS (SELECT 1 FROM client_imports WHERE transaction_id = t.id AND source = 'bank')`,
    [accountId, toStoredDate(startDate), WALLET_ID_PREFIX],
  );
  return rows
    .filter(
      (row) => isImportableDate(fromStoredDate(row.date)) && findStoredRecord(database, row.id)?.isSettled === false,
    )
    .map(({ id, importedId, date, amount, importedPayee }) => {
      const record: ImportRecord = {
        id: getBankRecordId(accountId, importedId),
        source: 'bank',
        importedId,
        accountId,
        date: fromStoredDate(date),
        amount,
        merchant: importedPayee,
        notes: null,
        isSettled: false,
        rawSyncedData: null,
      };
      return { ...createImportEntry(record, 0), status: 'saved', transactionId: id };
    });
}
