import { formatShortDate } from '../../components/describe-due-date';
import type { CalendarDate } from '../../core/dates/calendar-date';
import type { DateFormat } from '../../core/dates/format-date';

export function describeShortfall(
  accountName: string,
  date: CalendarDate,
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  return `${accountName} would go below zero ${date === today ? 'today' : `on ${formatShortDate(date, today, dateFormat)}`}`;
}
