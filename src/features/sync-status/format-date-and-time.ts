import { lightFormat } from 'date-fns/lightFormat';
import { toCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate, type DateFormat } from '../../core/foundation/dates/format-date';

/** Such as "Today, 9:41 AM". */
export function formatDateAndTime(timeMs: number, today: CalendarDate, dateFormat: DateFormat): string {
  return `${formatRelativeDate(toCalendarDate(timeMs), today, dateFormat)}, ${lightFormat(timeMs, 'h:mm a')}`;
}
