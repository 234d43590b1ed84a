import { listAccounts } from '../accounts/list-accounts';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { addCalendarDays, fromStoredDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import { preloadRules } from '../rules/rule-queries';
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
  /** The date of the latest linked transaction. It can be null when that is too early to pay a pending date. */
  lastPostedDate: CalendarDate | null;
  upcomingEndDate: CalendarDate;
  /** The schedule of a closed account is neither posted nor shown as upcoming. */
  isAccountClosed: boolean;
}

export const MAX_EARLY_PAYMENT_DAYS = 2;

const RECENT_DAY_COUNT = 45;

/** The upper bound leaves out a corrupt date, which would mark every occurrence as paid. */
const LAST_POSTED_DATES_SQL = `
  SELECT scheduleId, max(date) AS date FROM (
    SELECT scheduleId, date FROM client_live_transactions WHERE date >= ? AND +scheduleId IS NOT NULL
    UNION ALL
    SELECT scheduleId, date FROM client_live_transactions WHERE scheduleId IN (${VALUE_LIST_SQL}))
  WHERE +date <= 99991231 GROUP BY scheduleId`;

/** Returns every schedule with its status on `today`, ordered by next date. */
export function listScheduleStates(database: Database, today: CalendarDate): ScheduleState[] {
  const schedules = listSchedules(database);
  const lastPostedDates = getLastPostedDates(database, schedules, today);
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

/** Like `listScheduleStates`, but parses the rules in chunks, and rejects with `cancelled` after `signal` aborts. */
export async function loadScheduleStates(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
): Promise<ScheduleState[]> {
  await preloadRules(database, signal);
  return listScheduleStates(database, today);
}

export function findScheduleState(database: Database, scheduleId: string, today: CalendarDate): ScheduleState | null {
  return listScheduleStates(database, today).find(({ id }) => id === scheduleId) ?? null;
}

/** Returns the latest transaction date by schedule id. Reads old rows only for a next date that is not recent. */
function getLastPostedDates(database: Database, schedules: Schedule[], today: CalendarDate): Map<string, CalendarDate> {
  const recentStartDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  const outdatedSchedules = schedules.filter(({ isCompleted, nextDate }) => !isCompleted && nextDate < recentStartDate);
  const rows = database.selectRows<{ scheduleId: string; date: number }>(LAST_POSTED_DATES_SQL, [
    toStoredDate(addCalendarDays(recentStartDate, -MAX_EARLY_PAYMENT_DAYS)),
    JSON.stringify(outdatedSchedules.map(({ id }) => id)),
  ]);
  return new Map(rows.map(({ scheduleId, date }) => [scheduleId, fromStoredDate(date)]));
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

/**
 * Returns whether a transaction on `lastPostedDate` pays `nextDate`. An approximate date without automatic posting may be
 * paid early, but not by an earlier occurrence's transaction.
 */
export function isNextDatePaid(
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
