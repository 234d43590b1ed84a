import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import { addMonths, countMonthsBetween, getMonth, type Month } from '../../foundation/dates/month';

interface Repetition {
  startDate: CalendarDate;
  unit: 'day' | 'week' | 'month' | 'year';
  interval: number;
}

/** Counts the occurrences of a repetition in `month`. The cost does not depend on the age of `startDate`. */
export function countOccurrences({ startDate, unit, interval }: Repetition, month: Month): number {
  if (unit === 'month' || unit === 'year') {
    const elapsedMonthCount = countMonthsBetween(getMonth(startDate), month);
    const intervalInMonths = unit === 'year' ? interval * 12 : interval;
    return elapsedMonthCount >= 0 && elapsedMonthCount % intervalInMonths === 0 ? 1 : 0;
  }
  const intervalInDays = unit === 'week' ? interval * 7 : interval;
  const countBefore = (endMonth: Month): number => {
    const elapsedDayCount = toDayNumber(`${endMonth}-01`) - toDayNumber(startDate);
    return Math.max(0, Math.ceil(elapsedDayCount / intervalInDays));
  };
  return countBefore(addMonths(month, 1)) - countBefore(month);
}
