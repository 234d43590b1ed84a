import type { Backup } from '../../core/sync/backups/internal-backups';
import { toCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatRelativeDate, type DateFormat, formatTime } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';

/** Returns text such as "Today", "9:41 AM" and "1.2 MB". */
export function describeBackup(
  t: Translator,
  { createdAt, byteCount }: Backup,
  today: CalendarDate,
  dateFormat: DateFormat,
): { date: string; time: string; size: string } {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return {
    date: formatRelativeDate(t, toCalendarDate(createdAt), today, dateFormat),
    time: formatTime(t, createdAt),
    size:
      kilobyteCount < 1000
        ? t('{{size}} KB', { size: kilobyteCount })
        : t('{{size}} MB', { size: (kilobyteCount / 1000).toFixed(1) }),
  };
}
