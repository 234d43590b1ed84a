import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, toDayNumber } from '../foundation/dates/day-number';
import { formatDate, formatMonth, type DateFormat } from '../foundation/dates/format-date';
import { addMonths, countMonthsBetween, getMonth, type Month } from '../foundation/dates/month';

/** Includes both dates. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** An earlier date is corrupt, and would add thousands of months to a report. */
export const MIN_REPORT_DATE = '1900-01-01';

export function createMonthPeriod(firstMonth: Month, lastMonth: Month = firstMonth): Period {
  return { startDate: `${firstMonth}-01`, endDate: fromDayNumber(getMonthStartDay(`${lastMonth}-01`, 1) - 1) };
}

/** Returns null when `period` starts or ends within a month. */
function countWholeMonths({ startDate, endDate }: Period): number | null {
  const isWhole = startDate.endsWith('-01') && endDate === createMonthPeriod(getMonth(endDate)).endDate;
  return isWhole ? countMonthsBetween(getMonth(startDate), getMonth(endDate)) + 1 : null;
}

/** The adjacent period with the same number of whole months, or else of days. */
export function shiftPeriod(period: Period, direction: 1 | -1): Period {
  const { startDate, endDate } = period;
  const monthCount = countWholeMonths(period);
  if (monthCount !== null) {
    const monthOffset = direction * monthCount;
    return createMonthPeriod(addMonths(getMonth(startDate), monthOffset), addMonths(getMonth(endDate), monthOffset));
  }
  const dayOffset = direction * (toDayNumber(endDate) - toDayNumber(startDate) + 1);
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

/** Returns the message to show beside a custom period, or null when it is valid. */
export function findPeriodError({ startDate, endDate }: Period): string | null {
  if (endDate < startDate) {
    return 'The end date can’t be before the start date.';
  }
  const previousStartDay = 2 * toDayNumber(startDate) - toDayNumber(endDate) - 1;
  return previousStartDay < toDayNumber(MIN_REPORT_DATE) ? 'Choose a shorter or more recent period.' : null;
}

export function formatPeriod(period: Period, dateFormat: DateFormat): string {
  const { startDate, endDate } = period;
  const monthCount = countWholeMonths(period);
  if (monthCount === null) {
    const startText = formatDate(startDate, dateFormat);
    return startDate === endDate ? startText : `${startText} – ${formatDate(endDate, dateFormat)}`;
  }
  if (monthCount === 1) {
    return formatMonth(getMonth(startDate));
  }
  if (monthCount === 12 && startDate.endsWith('-01-01')) {
    return formatDate(startDate, 'yyyy');
  }
  return `${formatDate(startDate, 'MMM yyyy')} – ${formatDate(endDate, 'MMM yyyy')}`;
}
