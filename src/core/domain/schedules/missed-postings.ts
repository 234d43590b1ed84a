import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { listScheduleStates } from './list-schedule-states';
import { listReferringSchedules } from './list-schedules';
import { listPendingDates } from './pending-dates';
import { skipOccurrence } from './post-occurrence';
import type { Schedule } from './schedule';

export interface MissedPostings {
  schedule: Schedule;
  dateCount: number;
  firstDate: CalendarDate;
}

/** Returns the dates before `today` that automatic schedules post once the closed account `accountId` is reopened. */
export function listMissedPostings(database: Database, accountId: string, today: CalendarDate): MissedPostings[] {
  const scheduleIds = listReferringSchedules(database, [accountId]).map(({ id }) => id);
  return listScheduleStates(database, today)
    .filter(({ id, postsTransaction }) => postsTransaction && scheduleIds.includes(id))
    .flatMap((schedule) => {
      const dates = listPendingDates({ ...schedule, isAccountClosed: false }, { endDate: addCalendarDays(today, -1) });
      return dates[0] === undefined ? [] : { schedule, dateCount: dates.length, firstDate: dates[0] };
    });
}

/** Skips the dates that `listMissedPostings` returns for `accountId`. */
export function skipMissedPostings(change: Change, accountId: string): void {
  for (const { schedule } of listMissedPostings(change.database, accountId, change.today)) {
    skipOccurrence(change, schedule.id, addCalendarDays(change.today, -1));
  }
}
