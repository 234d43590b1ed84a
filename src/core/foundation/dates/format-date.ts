import { format } from 'date-fns/format';
import { addCalendarDays, isCalendarDate, toLocalDate, type CalendarDate } from './calendar-date';
import type { Month } from './month';

/** The values of Actual's `dateFormat` preference. The first is the default. */
export const DATE_FORMATS = [
  'MM/dd/yyyy',
  'dd/MM/yyyy',
  'yyyy-MM-dd',
  'MM.dd.yyyy',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

/** `pattern` uses date-fns tokens. A synced row can hold an impossible date, which is shown as it is stored. */
export function formatDate(date: CalendarDate, pattern: string): string {
  return isCalendarDate(date) ? format(toLocalDate(date), pattern) : date;
}

export function isDayFirst(datePattern: string): boolean {
  return datePattern.startsWith('d');
}

/** The pattern for a date without its year, such as "Jan 5" or "5 Jan", in the order of `dateFormat`. */
export function getMonthDayPattern(dateFormat: DateFormat, monthToken: 'MMM' | 'MMMM' = 'MMM'): string {
  return isDayFirst(dateFormat) ? `d ${monthToken}` : `${monthToken} d`;
}

export function formatRelativeDate(date: CalendarDate, today: CalendarDate, pattern: string): string {
  switch (date) {
    case today:
      return 'Today';
    case addCalendarDays(today, -1):
      return 'Yesterday';
    case addCalendarDays(today, 1):
      return 'Tomorrow';
    default:
      return formatDate(date, pattern);
  }
}

export function formatMonth(month: Month, pattern = 'MMMM yyyy'): string {
  return formatDate(`${month}-01`, pattern);
}
