import { lightFormat } from 'date-fns/lightFormat';
import type { Backup } from '../../core/sync/backups/internal-backups';
import { toCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate, type DateFormat } from '../../core/foundation/dates/format-date';

/** Such as "Today", "9:41 AM" and "1.2 MB". */
export function describeBackup(
  { createdAt, byteCount }: Backup,
  today: CalendarDate,
  dateFormat: DateFormat,
): { date: string; time: string; size: string } {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return {
    date: formatRelativeDate(toCalendarDate(createdAt), today, dateFormat),
    time: lightFormat(createdAt, 'h:mm a'),
    size: kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(kilobyteCount / 1000).toFixed(1)} MB`,
  };
}
