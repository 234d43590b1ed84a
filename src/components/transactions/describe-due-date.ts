import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import { formatDate, formatRelativeDate, type DateFormat } from '../../core/foundation/dates/format-date';
import type { ScheduleStatus } from '../../core/domain/schedules/list-schedule-states';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';

/** Returns text such as "Jan 20", with the year of `date` unless it is the year of `today`. */
export function formatShortDate(
  t: Translator,
  date: CalendarDate,
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  return appendOtherYear(t, formatDate(t, date, dateFormat, 'shortMonthDay'), date, today);
}

/** Returns text such as "Wednesday, January 20", with the year of `date` unless it is the year of `today`. */
export function formatLongDate(t: Translator, date: CalendarDate, today: CalendarDate, dateFormat: DateFormat): string {
  return appendOtherYear(t, formatDate(t, date, dateFormat, 'weekdayMonthDay'), date, today);
}

/** Returns text such as "In 5 days". `date` must be after `today`. */
export function describeDaysUntil(t: Translator, date: CalendarDate, today: CalendarDate): string {
  const count = toDayNumber(date) - toDayNumber(today);
  return count === 1 ? t('Tomorrow') : t('In {{count}} days', { count, defaultValue_one: 'In {{count}} day' });
}

export function describeScheduleStatus(
  t: Translator,
  status: ScheduleStatus,
  date: CalendarDate,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  switch (status) {
    case 'missed':
      return { label: t('Missed {{date}}', { date: formatShortDate(t, date, today, dateFormat) }), tone: 'negative' };
    case 'due':
      return { label: t('Due today'), tone: 'warning' };
    case 'upcoming':
    case 'scheduled':
      return { label: formatUpcomingDate(t, date, today, dateFormat), tone: 'neutral' };
    case 'paid':
      return { label: t('Paid'), tone: 'positive' };
    case 'completed':
      return { label: t('Completed'), tone: 'neutral' };
  }
}

/** Returns text such as "Tomorrow" or "Wed, Jan 20". */
function formatUpcomingDate(t: Translator, date: CalendarDate, today: CalendarDate, dateFormat: DateFormat): string {
  const isWithinOneDay = Math.abs(toDayNumber(date) - toDayNumber(today)) <= 1;
  return isWithinOneDay
    ? formatRelativeDate(t, date, today, dateFormat)
    : appendOtherYear(t, formatDate(t, date, dateFormat, 'shortWeekdayMonthDay'), date, today);
}

/** Returns `dateText`, followed by the year of `date` if that differs from the year of `today`. */
function appendOtherYear(t: Translator, dateText: string, date: CalendarDate, today: CalendarDate): string {
  const year = date.slice(0, 4);
  return year === today.slice(0, 4) ? dateText : t('{{date}}, {{year}}', { date: dateText, year });
}
