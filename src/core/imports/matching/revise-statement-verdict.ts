import { addCalendarDays } from '../../foundation/dates/calendar-date';
import { isCaptured, type ImportRecord } from '../import-entry';
import { countDaysBetween } from './compare-with-own-report';
import { MAX_POSTING_DAY_COUNT } from './compare-with-payment';
import type { DownloadCoverage } from './download-coverage';
import type { MatchCandidate, Report, Verdict } from './match-types';

/**
 * Revises `verdict` on a file's `record` and an earlier file's `report`. Unlike downloads, files can adjoin without
 * overlapping, so payments near the ends of their periods are uncertain.
 */
export function reviseVerdictOnEarlierFile(
  verdict: Verdict,
  record: ImportRecord,
  report: Report,
  coverage: DownloadCoverage,
): Verdict {
  if (record.fileFormat !== report.fileFormat) {
    // One format can have the day of a purchase, and the other the day of its booking.
    const isNear = Math.abs(countDaysBetween(record.date, report.date)) <= MAX_POSTING_DAY_COUNT;
    return verdict === 'different' && isNear && record.amount === report.amount ? 'possiblySame' : verdict;
  }
  // A file can have only a part of its first and last day. Another id may then be a second, equal purchase.
  const hasOtherId =
    record.importedId !== null && report.importedId !== null && record.importedId !== report.importedId;
  const coversWholeDay = (): boolean =>
    [-1, 1].every((dayCount) => coverage.coversReport({ ...report, date: addCalendarDays(report.date, dayCount) }));
  return verdict === 'same' && hasOtherId && !coversWholeDay() ? 'possiblySame' : verdict;
}

/**
 * Returns whether a bank, a wallet or Actual's file import has booked `candidate` on a day that the file does not cover.
 * A record of the same amount can then be the next of several equal payments, such as daily fares.
 */
export function isBookedOutsideFile({ reports }: MatchCandidate, coverage: DownloadCoverage): boolean {
  const bookings = reports.filter(({ source, isSettled }) => isSettled && (source === null || !isCaptured(source)));
  return bookings.length > 0 && !bookings.some(coverage.coversReport);
}
