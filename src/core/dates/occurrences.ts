import type { CalendarDate } from './calendar-date';
import { fromDayNumber, getWeekdayIndex, toDayNumber, type DayNumber } from './day-number';
import { expandRecurrence } from './expand-recurrence';
import type { Recurrence } from './recurrence';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;
export const MAX_SHIFT_DAYS = 2;

/** The distinct dates from `startDate` to `endDate` inclusive, after the weekend shift. Schedules fall on these. */
export function listOccurrences(
  recurrence: Recurrence,
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const firstDay = toDayNumber(startDate);
  const lastDay = toDayNumber(endDate);
  return expandRecurrence(recurrence, { firstDay: firstDay - MAX_SHIFT_DAYS, lastDay: lastDay + MAX_SHIFT_DAYS })
    .map((day) => shiftWeekendDay(recurrence, day))
    .filter((day, index, days) => day >= firstDay && day <= lastDay && day !== days[index - 1])
    .map(fromDayNumber);
}

/** The dates from `startDate` to `endDate` inclusive, without the weekend shift. */
export function listUnshiftedOccurrences(
  recurrence: Recurrence,
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const range = { firstDay: toDayNumber(startDate), lastDay: toDayNumber(endDate) };
  return expandRecurrence(recurrence, range).map(fromDayNumber);
}

/** The first date of `listOccurrences` on or after `startDate`. Null when the recurrence has ended. */
export function findNextOccurrence(recurrence: Recurrence, startDate: CalendarDate): CalendarDate | null {
  const firstDay = toDayNumber(startDate);
  // Only an occurrence within MAX_SHIFT_DAYS of firstDay can be shifted to a day before it.
  const nextDay = expandRecurrence(recurrence, { firstDay: firstDay - MAX_SHIFT_DAYS, limit: 2 * MAX_SHIFT_DAYS + 1 })
    .map((day) => shiftWeekendDay(recurrence, day))
    .find((day) => day >= firstDay);
  return nextDay === undefined ? null : fromDayNumber(nextDay);
}

export function shiftWeekendDay({ skipWeekend, weekendSolveMode }: Recurrence, day: DayNumber): DayNumber {
  const weekdayIndex = getWeekdayIndex(day);
  if (!skipWeekend || (weekdayIndex !== SATURDAY_INDEX && weekdayIndex !== SUNDAY_INDEX)) {
    return day;
  }
  const saturday = weekdayIndex === SATURDAY_INDEX ? day : day - 1;
  return weekendSolveMode === 'before' ? saturday - 1 : saturday + 2;
}
