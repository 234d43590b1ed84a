import type { CalendarDate } from './calendar-date';
import { fromDayNumber, getMonthStartDay } from './day-number';
import type { Month } from './month';

/** Returns day `dayOfMonth` of `month`, or its last day when the month is shorter. */
export function getDateInMonth(month: Month, dayOfMonth: number): CalendarDate {
  const firstDate = `${month}-01`;
  return fromDayNumber(Math.min(getMonthStartDay(firstDate, 0) + dayOfMonth, getMonthStartDay(firstDate, 1)) - 1);
}
