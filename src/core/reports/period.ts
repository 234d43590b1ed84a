import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import {
  addCalendarDays,
  fromStoredDate,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
  toStoredDate,
  type CalendarDate,
} from '../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, toDayNumber } from '../foundation/dates/day-number';
import { formatDate, formatMonth, type DateFormat } from '../foundation/dates/format-date';
import { addMonths, countMonthsBetween, getMonth, listMonths, type Month } from '../foundation/dates/month';
import { createRejection, createSuccess, type Result } from '../foundation/errors/result';
import type { Translator } from '../foundation/i18n/translator';
import type { Database } from '../storage/database/database';

/** Includes both dates. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** A date outside these is corrupt, and would add thousands of months to a report. */
const MIN_REPORT_DATE = '1900-01-01';
const MAX_REPORT_DATE = '2199-12-31';

export function isReportDate(text: string): boolean {
  return isCalendarDate(text) && text >= MIN_REPORT_DATE && text <= MAX_REPORT_DATE;
}

export function createMonthPeriod(firstMonth: Month, lastMonth: Month = firstMonth): Period {
  return { startDate: `${firstMonth}-01`, endDate: fromDayNumber(getMonthStartDay(`${lastMonth}-01`, 1) - 1) };
}

/** Returns the days that are in both periods. When they have none, the result ends before it starts. */
export function intersectPeriods(first: Period, second: Period): Period {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

/** Returns `period` without the days after `lastDate`. */
export function endPeriodBy(period: Period, lastDate: CalendarDate): Period {
  return intersectPeriods(period, { ...period, endDate: lastDate });
}

export function countDays({ startDate, endDate }: Period): number {
  return toDayNumber(endDate) - toDayNumber(startDate) + 1;
}

/** Counts the months of a period. Returns null when it starts or ends within a month. */
function countWholeMonths({ startDate, endDate }: Period): number | null {
  const isWhole = startDate.endsWith('-01') && endDate === createMonthPeriod(getMonth(endDate)).endDate;
  return isWhole ? countMonthsBetween(getMonth(startDate), getMonth(endDate)) + 1 : null;
}

/** Returns the period adjacent to `period` that has the same number of whole months, or else of days. */
export function shiftPeriod(period: Period, direction: 1 | -1): Period {
  const { startDate, endDate } = period;
  const monthCount = countWholeMonths(period);
  if (monthCount !== null) {
    const monthOffset = direction * monthCount;
    return createMonthPeriod(addMonths(getMonth(startDate), monthOffset), addMonths(getMonth(endDate), monthOffset));
  }
  const dayOffset = direction * countDays(period);
  return { startDate: addCalendarDays(startDate, dayOffset), endDate: addCalendarDays(endDate, dayOffset) };
}

/**
 * Returns `period` and the one before it. A period of whole months that is in progress ends `today`, and the previous
 * one on its corresponding day. Any other period keeps the dates that its title shows.
 */
export function getComparedPeriods(period: Period, today: CalendarDate): { current: Period; previous: Period } {
  const previous = shiftPeriod(period, -1);
  const monthCount = countWholeMonths(period);
  if (monthCount === null || today < period.startDate || today >= period.endDate) {
    return { current: period, previous };
  }
  const correspondingDate = toCalendarDate(addMonthsToDate(toLocalDate(today), -monthCount));
  return { current: { ...period, endDate: today }, previous: { ...previous, endDate: correspondingDate } };
}

export type PeriodRejection = 'endsBeforeStart' | 'previousPeriodTooEarly';

/** Checks the order of the dates, and that the previous period starts on or after `MIN_REPORT_DATE`. */
export function validatePeriod({ startDate, endDate }: Period): Result<void, PeriodRejection> {
  if (endDate < startDate) {
    return createRejection('endsBeforeStart');
  }
  const previousStartDay = 2 * toDayNumber(startDate) - toDayNumber(endDate) - 1;
  return previousStartDay < toDayNumber(MIN_REPORT_DATE) ? createRejection('previousPeriodTooEarly') : createSuccess();
}

export function formatPeriod(t: Translator, period: Period, dateFormat: DateFormat): string {
  const { startDate, endDate } = period;
  if (endDate < startDate) {
    return t('Starts {{date}}', { date: formatDate(t, startDate, dateFormat, 'shortMonthDayYear') });
  }
  const monthCount = countWholeMonths(period);
  if (monthCount === null) {
    return formatDayRange(t, period, dateFormat);
  }
  if (monthCount === 1) {
    return formatMonth(t, getMonth(startDate));
  }
  if (monthCount === 12 && startDate.endsWith('-01-01')) {
    return startDate.slice(0, 4);
  }
  return [startDate, endDate].map((date) => formatMonth(t, getMonth(date), 'shortMonthYear')).join(' – ');
}

/** Returns text such as "Jan 1 – Jan 15, 2027". */
function formatDayRange(t: Translator, { startDate, endDate }: Period, dateFormat: DateFormat): string {
  const endText = formatDate(t, endDate, dateFormat, 'shortMonthDayYear');
  const startStyle = endText.endsWith(startDate.slice(0, 4)) ? 'shortMonthDay' : 'shortMonthDayYear';
  return startDate === endDate ? endText : `${formatDate(t, startDate, dateFormat, startStyle)} – ${endText}`;
}

function findBoundaryDate(database: Database, order: 'ASC' | 'DESC'): CalendarDate | null {
  const row = database.selectRow<{ date: number }>(
    `SELECT date FROM client_live_transactions WHERE date BETWEEN ? AND ? ORDER BY date ${order} LIMIT 1`,
    [MIN_REPORT_DATE, MAX_REPORT_DATE].map(toStoredDate),
  );
  return row && fromStoredDate(row.date);
}

/** Returns the date of the budget's first transaction, or null when it has none. */
export function findEarliestDate(database: Database): CalendarDate | null {
  return findBoundaryDate(database, 'ASC');
}

/** Returns the date of the budget's last transaction, which can be in the future, or null when it has none. */
export function findLatestDate(database: Database): CalendarDate | null {
  return findBoundaryDate(database, 'DESC');
}

/** Returns the month of the earliest transaction, or `currentMonth` when that is earlier. */
export function getFirstReportMonth(database: Database, currentMonth: Month): Month {
  const earliestMonth = getMonth(findEarliestDate(database) ?? currentMonth);
  return earliestMonth < currentMonth ? earliestMonth : currentMonth;
}

/** Lists the budget's last `monthCount` months, or all of them when it is null, oldest first. */
export function listReportMonths(database: Database, currentMonth: Month, monthCount: number | null): Month[] {
  const firstMonth = getFirstReportMonth(database, currentMonth);
  const requestedMonth = monthCount === null ? firstMonth : addMonths(currentMonth, 1 - monthCount);
  return listMonths(requestedMonth > firstMonth ? requestedMonth : firstMonth, currentMonth);
}
