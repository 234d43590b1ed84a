import { lightFormat } from 'date-fns/lightFormat';
import { toCalendarDate, type CalendarDate } from '../../../foundation/dates/calendar-date';
import { formatRelativeDate, getMonthDayPattern, type DateFormat } from '../../../foundation/dates/format-date';
import type { LinkedAccount } from './linked-accounts';

/** Describes the least recent sync among `accounts`: by its time when it was today, and otherwise by its date. */
export function describeLastSync(accounts: LinkedAccount[], today: CalendarDate, dateFormat: DateFormat): string {
  const timeMs = Math.min(...accounts.map(({ lastSyncTime }) => lastSyncTime ?? 0));
  if (accounts.length === 0 || timeMs === 0) {
    return 'Not synced yet';
  }
  const date = toCalendarDate(timeMs);
  return date === today
    ? `Last sync: ${lightFormat(timeMs, 'h:mm a')}`
    : `Last sync: ${formatRelativeDate(date, today, getMonthDayPattern(dateFormat))}`;
}
