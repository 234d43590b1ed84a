import type { Database } from '../database/database';
import { queryBuilder, toSqlList } from '../database/query-builder';
import type { CalendarDate } from '../dates/calendar-date';
import type { ImportRecord } from './import-entry';

/** All that a bank or the wallet reports for one account since `startDate`. */
export interface ImportDownload {
  source: 'bank' | 'wallet';
  accountId: string;
  startDate: CalendarDate;
  records: ImportRecord[];
}

/** What a download implies about the records that it does not contain. */
export interface DownloadCoverage {
  recordIds: Set<string>;
  /** The records that an earlier download also had. None of them replaces a withdrawn record. */
  knownRecordIds: Set<string>;
  importedIds: Set<string | null>;
  /** Whether the download would contain such a record if the source still had it. */
  coversRecord(record: Pick<ImportRecord, 'date' | 'isSettled'>): boolean;
}

export function getDownloadCoverage(database: Database, { startDate, records }: ImportDownload): DownloadCoverage {
  const [oldestDate] = records.map((record) => record.date).sort();
  const recordIds = records.map((record) => record.id);
  const knownRows = database.selectRows(
    queryBuilder.selectFrom('client_imports').select('id').where('id', 'in', toSqlList(recordIds)),
  );
  return {
    recordIds: new Set(recordIds),
    knownRecordIds: new Set(knownRows.map((row) => row.id)),
    importedIds: new Set(records.map((record) => record.importedId)),
    // Some banks return less history than was requested.
    coversRecord: ({ date, isSettled }) => date >= (isSettled ? (oldestDate ?? startDate) : startDate),
  };
}

export function isWithdrawn(record: ImportRecord, coverage: DownloadCoverage | undefined): boolean {
  return coverage !== undefined && !coverage.recordIds.has(record.id) && coverage.coversRecord(record);
}
