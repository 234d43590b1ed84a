import { toCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate, type DateFormat, formatTime } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';

/** Returns text such as "Today, 9:41 AM". */
export function formatDateAndTime(t: Translator, timeMs: number, today: CalendarDate, dateFormat: DateFormat): string {
  return `${formatRelativeDate(t, toCalendarDate(timeMs), today, dateFormat)}, ${formatTime(t, timeMs)}`;
}
