import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { ImportEntry, ImportRecord } from '../import-entry';
import type { ImportSource } from '../source-policies';
import type { ReportedFields } from './match-types';

/** All that a ledger lists for one account since `startDate`. */
export interface ImportDownload {
  source: ImportSource;
  accountId: string;
  startDate: CalendarDate;
  records: ImportRecord[];
}

/** What the whole of a download implies, for matching one chunk of it. */
export interface DownloadCoverage {
  recordIds: ReadonlySet<string>;
  /** The records that later chunks will match. Each chunk removes its own. */
  laterRecordIds: Set<string>;
  /** Returns the records with the date and amount of `report`, and the one that alone has its imported id. */
  listRelatedRecords(report: ReportedFields): ImportRecord[];
  isSharedId(importedId: string): boolean;
  /** Returns whether the download would contain `report` if the source still had it. */
  coversReport(report: ReportedFields): boolean;
}

/** Returns the coverage of a download. `openEntries` are those of its records that have to be matched. */
export function getDownloadCoverage(
  { startDate, records }: ImportDownload,
  openEntries: ImportEntry[],
): DownloadCoverage {
  const [oldestDate] = records.map((record) => record.date).sort();
  const getContentKey = ({ date, amount }: ReportedFields): string => `${date}:${amount}`;
  const recordsByContent = Object.groupBy(records, getContentKey);
  const recordsByImportedId = Object.groupBy(records, (record) => record.importedId ?? '');
  return {
    recordIds: new Set(records.map((record) => record.id)),
    laterRecordIds: new Set(openEntries.map(({ record }) => record.id)),
    listRelatedRecords(report) {
      const sameIdRecords = (report.importedId && recordsByImportedId[report.importedId]) || [];
      return [...(sameIdRecords.length === 1 ? sameIdRecords : []), ...(recordsByContent[getContentKey(report)] ?? [])];
    },
    isSharedId: (importedId) => (recordsByImportedId[importedId]?.length ?? 0) > 1,
    // Some banks return less history than was requested.
    coversReport: ({ date, isSettled }) =>
      isSettled ? oldestDate !== undefined && date >= oldestDate : date >= startDate,
  };
}
