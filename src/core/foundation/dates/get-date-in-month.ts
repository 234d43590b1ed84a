import type { CalendarDate } from './calendar-date';
import { fromDayNumber, getMonthStartDay } from './day-number';
import type { Month } from './month';

/** A `dayOfMonth` that the month does not have means its last day. */
export function getDateInMonth(month: Month, dayOfMonth: number): CalendarDate {
  const firstDate = `${month}-01`;
  return fromDayNumber(Math.min(getMonthStartDay(firstDate, 0) + dayOfMonth, getMonthStartDay(firstDate, 1)) - 1);
}
