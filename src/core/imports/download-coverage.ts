import type { CalendarDate } from '../dates/calendar-date';
import type { ImportRecord } from './import-entry';

/** All that a bank or the wallet reports for one account since `startDate`. */
export interface ImportDownload {
  source: 'bank' | 'wallet';
  accountId: string;
  startDate: CalendarDate;
  records: ImportRecord[];
}

/** What a download says about the records that it does not contain. */
export interface DownloadCoverage {
  recordIds: Set<string>;
  importedIds: Set<string | null>;
  /** Whether the download would contain such a record if the source still had it. */
  coversRecord(record: Pick<ImportRecord, 'date' | 'isSettled'>): boolean;
}

export function getDownloadCoverage({ startDate, records }: ImportDownload): DownloadCoverage {
  const [oldestDate] = records.map((record) => record.date).sort();
  return {
    recordIds: new Set(records.map((record) => record.id)),
    importedIds: new Set(records.map((record) => record.importedId)),
    // Some banks return less history than was requested.
    coversRecord: ({ date, isSettled }) => date >= (isSettled ? (oldestDate ?? startDate) : startDate),
  };
}

export function isWithdrawn(record: ImportRecord, coverage: DownloadCoverage | undefined): boolean {
  return coverage !== undefined && !coverage.recordIds.has(record.id) && coverage.coversRecord(record);
}
