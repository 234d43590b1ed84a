import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, getWeekdayIndex } from '../../foundation/dates/day-number';
import type { Month } from '../../foundation/dates/month';

/** Lists the whole weeks that cover `month`. The first and the last can include days of the adjacent months. */
export function listCalendarWeeks(month: Month, firstWeekdayIndex: number): CalendarDate[][] {
  const monthStartDay = getMonthStartDay(`${month}-01`, 0);
  const firstDay = monthStartDay - ((getWeekdayIndex(monthStartDay) - firstWeekdayIndex + 7) % 7);
  const weekCount = Math.ceil((getMonthStartDay(`${month}-01`, 1) - firstDay) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => fromDayNumber(firstDay + weekIndex * 7 + dayIndex)),
  );
}
