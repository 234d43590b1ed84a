import type { Budget } from '../changes/budget';
import { commitChange } from '../changes/commit-change';
import type { Database } from '../database/database';
import { getToday, toLocalDate, toStoredDate, type CalendarDate } from '../dates/calendar-date';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { isActiveSchedule, listScheduleStates, type ScheduleState } from './list-schedule-states';
import { findFirstPendingDate, listPendingDates } from './pending-dates';
import { createOccurrenceTransaction } from './post-occurrence';
import { completeSchedule } from './save-schedule';
import { findDateAfter, findInitialNextDate } from './schedule-dates';
import { advanceNextDate } from './write-next-date';

/** Keeps one run short. A write starts another sync, and the run after it continues. */
const MAX_DATES_PER_RUN = 10;

interface AdvancePlan {
  dueDates: CalendarDate[];
  nextDate: CalendarDate;
  isCompleted: boolean;
}

/**
 * Posts the due and missed dates of automatic schedules, and moves paid schedules on. Call it only after a successful
 * sync. Each schedule is its own change, and a failure is thrown after the other schedules have run.
 */
export function advanceSchedules(budget: Budget): void {
  const today = getToday(budget.clock);
  let ruleRunner: RunRules | undefined;
  const runRules: RunRules = (draft) => (ruleRunner ??= createRuleRunner(budget.database, today))(draft);
  const errors: unknown[] = [];
  let remainingDateCount = MAX_DATES_PER_RUN;

  for (const schedule of listScheduleStates(budget.database, today).filter(isActiveSchedule)) {
    try {
      const isAutomatic = schedule.postsTransaction && schedule.accountId !== null;
      const dueDates = isAutomatic ? listPendingDates(schedule, { endDate: today, limit: remainingDateCount }) : [];
      const plan = planPosting(schedule, dueDates, today) ?? planPaidSchedule(schedule, today);
      if (plan !== null && commitPlan(budget, schedule, plan, runRules)) {
        remainingDateCount -= Math.max(1, dueDates.length);
      }
    } catch (error) {
      errors.push(error);
    }
    if (remainingDateCount === 0) {
      break;
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

function planPosting(schedule: ScheduleState, dueDates: CalendarDate[], today: CalendarDate): AdvancePlan | null {
  const lastDate = dueDates.at(-1);
  if (lastDate === undefined) {
    return null;
  }
  const followingDate = lastDate === today ? null : findDateAfter(schedule.dateCondition.value, lastDate);
  return { dueDates, nextDate: followingDate ?? lastDate, isCompleted: false };
}

function planPaidSchedule(schedule: ScheduleState, today: CalendarDate): AdvancePlan | null {
  const dates = schedule.dateCondition.value;
  if (schedule.status !== 'paid' || schedule.nextDate === today) {
    return null;
  }
  if (typeof dates === 'string') {
    return dates < today ? { dueDates: [], nextDate: schedule.nextDate, isCompleted: true } : null;
  }
  const nextDate = schedule.postsTransaction ? findFirstPendingDate(schedule) : findInitialNextDate(dates, today);
  return nextDate !== null && nextDate > schedule.nextDate ? { dueDates: [], nextDate, isCompleted: false } : null;
}

/** Returns whether it wrote anything. */
function commitPlan(budget: Budget, schedule: ScheduleState, plan: AdvancePlan, runRules: RunRules): boolean {
  const datesToPost = plan.dueDates.filter((date) => !isPostingDeleted(budget.database, schedule.id, date));
  const description =
    datesToPost.length > 0 ? `Posted ${schedule.title} automatically` : `Updated schedule ${schedule.title}`;
  const { historyEntryId } = commitChange(budget, description, (change) => {
    for (const occurrenceDate of datesToPost) {
      createOccurrenceTransaction(change, schedule, { occurrenceDate }, runRules);
    }
    if (plan.nextDate !== schedule.nextDate) {
      advanceNextDate(change, schedule.id, plan.nextDate);
    }
    if (plan.isCompleted) {
      completeSchedule(change, schedule.id);
    }
  });
  return historyEntryId !== null;
}

/**
 * A transaction that was posted when due and then deleted is not posted again. One that was posted early and undone
 * does not count. `sort_order` is a transaction's creation time.
 */
function isPostingDeleted(database: Database, scheduleId: string, date: CalendarDate): boolean {
  const row = database.selectRow(
    'SELECT 1 FROM transactions WHERE schedule = ? AND date = ? AND tombstone = 1 AND sort_order >= ?',
    [scheduleId, toStoredDate(date), toLocalDate(date).getTime()],
  );
  return row !== null;
}
