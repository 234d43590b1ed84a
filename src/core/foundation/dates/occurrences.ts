import { MAX_CALENDAR_DATE, type CalendarDate } from './calendar-date';
import { fromDayNumber, getWeekdayIndex, toDayNumber, type DayNumber } from './day-number';
import { expandRecurrence } from './expand-recurrence';
import type { Recurrence } from './recurrence';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;
export const MAX_SHIFT_DAYS = 2;
const PERIODS_PER_YEAR = { daily: 365, weekly: 52, monthly: 12, yearly: 1 };

/** Returns the distinct dates of `recurrence` from `startDate` to `endDate` inclusive, after the weekend shift. */
export function listOccurrences(
  recurrence: Recurrence,
  startDate: CalendarDate,
  endDate: CalendarDate,
  limit = Infinity,
): CalendarDate[] {
  const firstDay = toDayNumber(startDate);
  const lastDay = toDayNumber(endDate);
  return expandRecurrence(recurrence, {
    firstDay: firstDay - MAX_SHIFT_DAYS,
    lastDay: lastDay + MAX_SHIFT_DAYS,
    limit: getUnshiftedLimit(limit),
  })
    .map((day) => shiftWeekendDay(recurrence, day))
    .filter((day, index, days) => day >= firstDay && day <= lastDay && day !== days[index - 1])
    .slice(0, limit)
    .map(fromDayNumber);
}

/** Returns the first date of `listOccurrences` on or after `startDate`, or null when `recurrence` has ended. */
export function findNextOccurrence(recurrence: Recurrence, startDate: CalendarDate): CalendarDate | null {
  return listOccurrences(recurrence, startDate, MAX_CALENDAR_DATE, 1)[0] ?? null;
}

/** Returns the nominal number of occurrences in a year, whatever the end of the recurrence. It can be a fraction. */
export function countYearlyOccurrences({ frequency, interval, patterns }: Recurrence): number {
  const countPerPeriod = frequency === 'monthly' ? patterns?.length || 1 : 1;
  return (PERIODS_PER_YEAR[frequency] * countPerPeriod) / (interval || 1);
}

/**
 * Returns how many unshifted occurrences yield at least `limit` dates. The shift can move the first occurrences out of
 * the range, and those of one weekend onto one weekday.
 */
function getUnshiftedLimit(limit: number): number {
  return 2 * MAX_SHIFT_DAYS + (MAX_SHIFT_DAYS + 1) * limit;
}

export function shiftWeekendDay({ skipWeekend, weekendSolveMode }: Recurrence, day: DayNumber): DayNumber {
  const weekdayIndex = getWeekdayIndex(day);
  if (!skipWeekend || (weekdayIndex !== SATURDAY_INDEX && weekdayIndex !== SUNDAY_INDEX)) {
    return day;
  }
  const saturday = weekdayIndex === SATURDAY_INDEX ? day : day - 1;
  return weekendSolveMode === 'before' ? saturday - 1 : saturday + 2;
}
