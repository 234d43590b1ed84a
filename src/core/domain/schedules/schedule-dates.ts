import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { findNextOccurrence, listOccurrences, MAX_SHIFT_DAYS } from '../../foundation/dates/occurrences';
import type { ScheduleDates } from './schedule';

/** Returns at most `limit` of `dates` from `startDate` to `endDate` inclusive. */
export function listDatesBetween(
  dates: ScheduleDates,
  startDate: CalendarDate,
  endDate: CalendarDate,
  limit?: number,
): CalendarDate[] {
  if (typeof dates === 'string') {
    return dates >= startDate && dates <= endDate ? [dates] : [];
  }
  return listOccurrences(dates, startDate, endDate, limit);
}

/** Returns the first of `dates` after `date`, or null. */
export function findDateAfter(dates: ScheduleDates, date: CalendarDate): CalendarDate | null {
  if (typeof dates === 'string') {
    return dates > date ? dates : null;
  }
  return findNextOccurrence(dates, addCalendarDays(date, 1));
}

/** Returns `firstDate` and the dates that follow it, at most `dateCount` in all. */
export function listDatesFrom(dates: ScheduleDates, firstDate: CalendarDate | null, dateCount: number): CalendarDate[] {
  if (firstDate === null || dateCount === 0) {
    return [];
  }
  return [firstDate, ...listDatesFrom(dates, findDateAfter(dates, firstDate), dateCount - 1)];
}

/**
 * Returns the next date of a schedule that is created or restarted on `today`. As in Actual, a recurrence that has ended gives
 * its last date. Null when it has no date at all.
 */
export function findInitialNextDate(dates: ScheduleDates, today: CalendarDate): CalendarDate | null {
  if (typeof dates === 'string') {
    return dates;
  }
  const findLastDate = (unshiftedStartDate: CalendarDate, endDate: CalendarDate): CalendarDate | null =>
    listOccurrences(dates, addCalendarDays(unshiftedStartDate, -MAX_SHIFT_DAYS), endDate).at(-1) ?? null;

  // An occurrence of the current weekend still counts when it has moved to the Friday before today.
  const unshiftedDate = findNextOccurrence({ ...dates, skipWeekend: false }, today);
  if (unshiftedDate !== null && dates.skipWeekend && dates.weekendSolveMode === 'before') {
    return findLastDate(unshiftedDate, unshiftedDate);
  }
  return findNextOccurrence(dates, today) ?? findLastDate(dates.start, today);
}
