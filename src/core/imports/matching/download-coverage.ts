import { forEachInSteps, type SteppedTask } from '../../foundation/async/stepped-task';
import { MAX_CALENDAR_DATE, type CalendarDate } from '../../foundation/dates/calendar-date';
import { addToGroup } from '../add-to-group';
import type { ImportEntry, ImportRecord } from '../import-entry';
import type { ImportSource } from '../source-policies';
import type { ReportedFields } from './match-types';

const STEP_RECORD_COUNT = 5000;

/** All that a ledger lists for one account from `startDate`, until `endDate` or the present. */
export interface ImportDownload {
  source: ImportSource;
  accountId: string;
  startDate: CalendarDate;
  endDate?: CalendarDate;
  records: ImportRecord[];
  /** A record is added although its transaction was deleted. */
  shouldRestoreDeleted?: boolean;
}

/** What the whole of a download implies, for matching one chunk of it. */
export interface DownloadCoverage {
  recordIds: ReadonlySet<string>;
  /** The records that later chunks will match. Each chunk removes its own. */
  laterRecordIds: Set<string>;
  shouldRestoreDeleted: boolean;
  /** Returns the records with the date and amount of `report`, and the one that alone has its imported id. */
  listRelatedRecords(report: ReportedFields): ImportRecord[];
  isSharedId(importedId: string): boolean;
  /** Returns whether the download would contain `report` if the source still had it. */
  coversReport(report: ReportedFields): boolean;
}

/** Returns the coverage of a download. `openEntries` are those of its records that have to be matched. */
export function* getDownloadCoverage(
  { startDate, endDate = MAX_CALENDAR_DATE, records, shouldRestoreDeleted = false }: ImportDownload,
  openEntries: ImportEntry[],
): SteppedTask<DownloadCoverage> {
  const getContentKey = ({ date, amount }: ReportedFields): string => `${date}:${amount}`;
  const recordsByContent = new Map<string, ImportRecord[]>();
  const recordsByImportedId = new Map<string, ImportRecord[]>();
  const recordIds = new Set<string>();
  const laterRecordIds = new Set<string>();
  let oldestDate = MAX_CALENDAR_DATE;
  yield* forEachInSteps(records, STEP_RECORD_COUNT, (record) => {
    addToGroup(recordsByContent, getContentKey(record), record);
    addToGroup(recordsByImportedId, record.importedId ?? '', record);
    recordIds.add(record.id);
    oldestDate = record.date < oldestDate ? record.date : oldestDate;
  });
  yield* forEachInSteps(openEntries, STEP_RECORD_COUNT, ({ record }) => laterRecordIds.add(record.id));
  return {
    recordIds,
    laterRecordIds,
    shouldRestoreDeleted,
    listRelatedRecords(report) {
      const sameIdRecords = (report.importedId && recordsByImportedId.get(report.importedId)) || [];
      return [
        ...(sameIdRecords.length === 1 ? sameIdRecords : []),
        ...(recordsByContent.get(getContentKey(report)) ?? []),
      ];
    },
    isSharedId: (importedId) => (recordsByImportedId.get(importedId)?.length ?? 0) > 1,
    // Some banks return less history than was requested.
    coversReport: ({ date, isSettled }) => date >= (isSettled ? oldestDate : startDate) && date <= endDate,
  };
}
