import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import type { ImportRecord } from '../import-entry';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';
import { areMerchantsSimilar } from './are-merchants-similar';
import type { DownloadCoverage } from './download-coverage';
import type { Report, ReportedFields, Verdict } from './match-types';

/** Hotels and car rentals settle a pending charge weeks later. */
export const MAX_SETTLEMENT_DAY_COUNT = 31;

/** What a record shares with an earlier report of its source. The content is the date, the amount and the merchant. */
export const EVIDENCE = { none: 0, id: 1, content: 2, idAndContent: 3 };

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns whether `record` can be the later state of `pendingCharge`, given that they share an imported id. */
export function isSettlementOf(record: ReportedFields, pendingCharge: ReportedFields): boolean {
  const dayCount = countDaysBetween(pendingCharge.date, record.date);
  const isSamePurchase =
    (hasSameMerchant(record, pendingCharge) && hasSameSign(record, pendingCharge)) ||
    (record.amount === pendingCharge.amount && dayCount === 0);
  return !pendingCharge.isSettled && dayCount >= 0 && dayCount <= MAX_SETTLEMENT_DAY_COUNT && isSamePurchase;
}

/** Returns a value of `EVIDENCE`. An imported id counts only when it is unique, and no other field contradicts it. */
export function getEvidence(record: ImportRecord, report: Report, coverage?: DownloadCoverage): number {
  const hasSameDateAndAmount = record.date === report.date && record.amount === report.amount;
  if (hasSameDateAndAmount && hasSameMerchant(record, report)) {
    return record.importedId === report.importedId ? EVIDENCE.idAndContent : EVIDENCE.content;
  }
  if (!hasSameUniqueId(record, report, coverage)) {
    return EVIDENCE.none;
  }
  const hasShiftedDate =
    record.amount === report.amount &&
    isNear(record, report) &&
    hasSameMerchant(record, report) &&
    !isPendingChargeAfterSettlement(record, report);
  const isConsistent =
    hasSameDateAndAmount || hasShiftedDate || isSettlementOf(record, report) || isSettlementOf(report, record);
  return isConsistent ? EVIDENCE.id : EVIDENCE.none;
}

/**
 * Compares `record` with what its own source reported before. A ledger lists each payment once, so the two are the same
 * only if the record has replaced the report. `coverage` is absent when a pending import is approved.
 */
export function compareWithOwnReport(record: ImportRecord, report: Report, coverage?: DownloadCoverage): Verdict {
  const isWithdrawn = coverage?.coversReport(report) ?? false;
  switch (getEvidence(record, report, coverage)) {
    case EVIDENCE.idAndContent:
      return 'same';
    case EVIDENCE.content:
      return coverage === undefined ? 'possiblySame' : 'same';
    case EVIDENCE.id: {
      const canBeSecondPayment =
        record.isSettled && report.isSettled && report.source !== null && record.date !== report.date;
      return canBeSecondPayment && !isWithdrawn ? 'possiblySame' : 'same';
    }
  }
  if (!isNear(record, report) || isPendingChargeAfterSettlement(record, report)) {
    return 'different';
  }
  if (report.source === null) {
    // The report has the record's id, and the values of a transaction that the user may have edited.
    return 'possiblySame';
  }
  const canBeWithdrawn = coverage === undefined ? !report.isSettled : isWithdrawn;
  if (!canBeWithdrawn) {
    return 'different';
  }
  if (record.amount === report.amount) {
    return isWithdrawn && hasSameMerchant(record, report) ? 'same' : 'possiblySame';
  }
  return canBeNewAmount(record, report, coverage) ? 'possiblySame' : 'different';
}

/** Returns whether `record` can be the settlement or a correction of `report` at another amount. */
function canBeNewAmount(record: ImportRecord, report: Report, coverage?: DownloadCoverage): boolean {
  if (!hasSameSign(record, report)) {
    return false;
  }
  return report.isSettled
    ? record.date === report.date && hasSameMerchant(record, report)
    : record.date >= report.date && (hasSameUniqueId(record, report, coverage) || hasSameMerchant(record, report));
}

/**
 * Returns whether `record` is pending although its source has settled `report`. A report without a source takes
 * `isSettled` from the cleared flag, which the user can set.
 */
function isPendingChargeAfterSettlement(record: ImportRecord, report: Report): boolean {
  return !record.isSettled && report.isSettled && report.source !== null;
}

function isNear(first: ReportedFields, second: ReportedFields): boolean {
  return Math.abs(countDaysBetween(first.date, second.date)) <= MAX_MATCH_DAY_COUNT;
}

function hasSameUniqueId({ importedId }: ImportRecord, report: Report, coverage?: DownloadCoverage): boolean {
  return importedId !== null && importedId === report.importedId && !coverage?.isSharedId(importedId);
}

function hasSameSign(first: ReportedFields, second: ReportedFields): boolean {
  return Math.sign(first.amount ?? 0) === Math.sign(second.amount ?? 0);
}

/** Returns whether the merchants are similar, or one of them is null. */
function hasSameMerchant(first: ReportedFields, second: ReportedFields): boolean {
  return first.merchant === null || second.merchant === null || areMerchantsSimilar(first.merchant, second.merchant);
}
