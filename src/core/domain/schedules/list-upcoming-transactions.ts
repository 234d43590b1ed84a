import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { listScheduleStates } from './list-schedule-states';
import { listPendingDates } from './pending-dates';
import { previewOccurrences } from './preview-occurrences';
import { createSideLister, type ScheduledTransaction } from './scheduled-transaction';

const MAX_DATES_PER_SCHEDULE = 100;

/**
 * Returns the missed, due and upcoming transactions of a register, earliest first. `accountId` is null for All Accounts, which
 * lists a transfer once.
 */
export function listUpcomingTransactions(
  database: Database,
  today: CalendarDate,
  accountId: string | null,
): ScheduledTransaction[] {
  const previews = previewOccurrences(database, {
    schedules: listScheduleStates(database, today),
    today,
    listDates: (schedule) =>
      listPendingDates(schedule, { endDate: schedule.upcomingEndDate, limit: MAX_DATES_PER_SCHEDULE }),
  });
  if (accountId === null) {
    return previews;
  }
  return previews.flatMap(createSideLister(database)).filter((side) => side.accountId === accountId);
}
