import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import {
  formatDate,
  formatRelativeDate,
  getMonthDayPattern,
  type DateFormat,
} from '../../core/foundation/dates/format-date';
import type { ScheduleStatus } from '../../core/domain/schedules/list-schedule-states';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';

/** Such as "Jan 20". */
export function formatShortDate(date: CalendarDate, today: CalendarDate, dateFormat: DateFormat): string {
  return formatDate(date, addYearIfOther(getMonthDayPattern(dateFormat), date, today));
}

/** Such as "Wednesday, January 20". */
export function formatLongDate(date: CalendarDate, today: CalendarDate, dateFormat: DateFormat): string {
  return formatDate(date, addYearIfOther(`EEEE, ${getMonthDayPattern(dateFormat, 'MMMM')}`, date, today));
}

/** Such as "In 5 days". `date` is after `today`. */
export function describeDaysUntil(date: CalendarDate, today: CalendarDate): string {
  const dayCount = toDayNumber(date) - toDayNumber(today);
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function describeScheduleStatus(
  status: ScheduleStatus,
  date: CalendarDate,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusBadgeProps {
  switch (status) {
    case 'missed':
      return { label: `Missed ${formatShortDate(date, today, dateFormat)}`, tone: 'negative' };
    case 'due':
      return { label: 'Due today', tone: 'warning' };
    case 'upcoming':
    case 'scheduled':
      return {
        label: formatRelativeDate(date, today, addYearIfOther(`EEE, ${getMonthDayPattern(dateFormat)}`, date, today)),
        tone: 'neutral',
      };
    case 'paid':
      return { label: 'Paid', tone: 'positive' };
    case 'completed':
      return { label: 'Completed', tone: 'neutral' };
  }
}

function addYearIfOther(pattern: string, date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern}, yyyy`;
}
