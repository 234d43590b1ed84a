import { listAccounts } from '../accounts/list-accounts';
import type { Database } from '../database/database';
import { fromStoredDate, type CalendarDate } from '../dates/calendar-date';
import { toDayNumber } from '../dates/day-number';
import { listSchedules } from './list-schedules';
import type { Schedule } from './schedule';
import { listDatesBetween } from './schedule-dates';
import { getUpcomingEndDate, getUpcomingLength } from './upcoming-length';

/** The status of a date that has no transaction. */
export type PendingStatus = 'missed' | 'due' | 'upcoming';

export type ScheduleStatus = PendingStatus | 'scheduled' | 'paid' | 'completed';

/** A schedule with the facts that depend on today's date and on other rows. */
export interface ScheduleState extends Schedule {
  status: ScheduleStatus;
  /** The date of the latest linked transaction. */
  lastPostedDate: CalendarDate | null;
  upcomingEndDate: CalendarDate;
  /** The schedule of a closed account is neither posted nor shown as upcoming. */
  isAccountClosed: boolean;
}

const MAX_EARLY_PAYMENT_DAYS = 2;

const LAST_POSTED_DATES_SQL = `
  SELECT scheduleId, max(date) AS date FROM client_live_transactions
  WHERE scheduleId IN (SELECT value FROM json_each(?))
  GROUP BY scheduleId`;

/** By next date. */
export function listScheduleStates(database: Database, today: CalendarDate): ScheduleState[] {
  const schedules = listSchedules(database);
  const rows = database.selectRows<{ scheduleId: string; date: number }>(LAST_POSTED_DATES_SQL, [
    JSON.stringify(schedules.map(({ id }) => id)),
  ]);
  const lastPostedDates = new Map(rows.map(({ scheduleId, date }) => [scheduleId, fromStoredDate(date)]));
  const closedAccounts = listAccounts(database).filter(({ isClosed }) => isClosed);
  const defaultEndDate = getUpcomingEndDate(getUpcomingLength(database), today);

  return schedules.map((schedule) => {
    const { customUpcomingLength } = schedule;
    const lastPostedDate = lastPostedDates.get(schedule.id) ?? null;
    const upcomingEndDate = customUpcomingLength ? getUpcomingEndDate(customUpcomingLength, today) : defaultEndDate;
    const unpaidStatus = schedule.nextDate > upcomingEndDate ? 'scheduled' : getPendingStatus(schedule.nextDate, today);
    const activeStatus = isNextDatePaid(schedule, lastPostedDate) ? 'paid' : unpaidStatus;
    return {
      ...schedule,
      status: schedule.isCompleted ? 'completed' : activeStatus,
      lastPostedDate,
      upcomingEndDate,
      isAccountClosed: closedAccounts.some(({ id }) => id === schedule.accountId),
    };
  });
}

export function isActiveSchedule({ isCompleted, isAccountClosed }: ScheduleState): boolean {
  return !isCompleted && !isAccountClosed;
}

export function getPendingStatus(date: CalendarDate, today: CalendarDate): PendingStatus {
  if (date === today) {
    return 'due';
  }
  return date < today ? 'missed' : 'upcoming';
}

/** An approximate date without automatic posting may be paid early, but not by an earlier occurrence's transaction. */
function isNextDatePaid(
  { nextDate, dateCondition, postsTransaction }: Schedule,
  lastPostedDate: CalendarDate | null,
): boolean {
  if (lastPostedDate === null) {
    return false;
  }
  if (lastPostedDate >= nextDate) {
    return true;
  }
  return (
    dateCondition.op === 'isapprox' &&
    !postsTransaction &&
    toDayNumber(nextDate) - toDayNumber(lastPostedDate) <= MAX_EARLY_PAYMENT_DAYS &&
    listDatesBetween(dateCondition.value, lastPostedDate, nextDate).every((date) => date === nextDate)
  );
}
