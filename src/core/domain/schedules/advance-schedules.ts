import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { getToday, toLocalDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Budget } from '../../storage/changes/budget';
import { createBatchCommitter, type CommitChunk } from '../../storage/changes/commit-change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { findBlockReason } from './find-block-reason';
import { isActiveSchedule, listScheduleStates, type ScheduleState } from './list-schedule-states';
import { findFirstPendingDate, listPendingDates } from './pending-dates';
import { createOccurrenceTransaction, listPostingIds } from './post-occurrence';
import { completeSchedule } from './save-schedule';
import { findDateAfter, findInitialNextDate } from './schedule-dates';
import { advanceNextDate } from './write-next-date';

const MAX_DATES_PER_CHUNK = 10;

interface AdvanceRun {
  budget: Budget;
  /** All postings of one schedule share a committer, which makes them one history entry. */
  committers: Record<string, CommitChunk>;
  errors: unknown[];
}

interface AdvancePlan {
  dueDates: CalendarDate[];
  nextDate: CalendarDate;
  isCompleted: boolean;
}

/**
 * Posts the due and missed dates of automatic schedules, and moves paid schedules on. Call it only after a successful
 * sync. The event loop runs between chunks of dates. A schedule's failure is thrown after the other schedules have run.
 */
export async function advanceSchedules(budget: Budget, signal?: AbortSignal): Promise<void> {
  const run: AdvanceRun = { budget, committers: {}, errors: [] };
  while (advanceChunk(run) === MAX_DATES_PER_CHUNK) {
    await yieldToEventLoop(signal);
  }
  if (run.errors.length > 0) {
    throw run.errors[0];
  }
}

/** Handles up to `MAX_DATES_PER_CHUNK` dates and returns their count. It adds each failure to `run.errors`. */
function advanceChunk(run: AdvanceRun): number {
  const { budget, errors } = run;
  const today = getToday(budget.clock);
  let ruleRunner: RunRules | undefined;
  const runRules: RunRules = (draft) => (ruleRunner ??= createRuleRunner(budget.database, today))(draft);
  let dateCount = 0;

  for (const schedule of listScheduleStates(budget.database, today).filter(isActiveSchedule)) {
    try {
      const range = { endDate: today, limit: MAX_DATES_PER_CHUNK - dateCount };
      const dueDates = listPostableDates(budget.database, schedule, range, runRules);
      const plan = planPosting(schedule, dueDates, today) ?? planPaidSchedule(schedule, today);
      if (plan !== null && commitPlan(run, schedule, plan, runRules)) {
        dateCount += Math.max(1, dueDates.length);
      }
    } catch (error) {
      errors.push(error);
    }
    if (dateCount === MAX_DATES_PER_CHUNK) {
      break;
    }
  }
  return dateCount;
}

/** Returns the pending dates of an automatic `schedule` in `range`, up to the first that has a block reason. */
function listPostableDates(
  database: Database,
  schedule: ScheduleState,
  range: { endDate: CalendarDate; limit: number },
  runRules: RunRules,
): CalendarDate[] {
  const dates = schedule.postsTransaction && schedule.accountId !== null ? listPendingDates(schedule, range) : [];
  const blockedIndex = dates.findIndex((date) => findBlockReason(database, schedule, date, runRules) !== null);
  return blockedIndex === -1 ? dates : dates.slice(0, blockedIndex);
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
function commitPlan(
  { budget, committers }: AdvanceRun,
  schedule: ScheduleState,
  plan: AdvancePlan,
  runRules: RunRules,
): boolean {
  const datesToPost = plan.dueDates.filter((date) => !isPostingDeleted(budget.database, schedule.id, date));
  const type = datesToPost.length > 0 ? 'postScheduleAutomatically' : 'advanceSchedule';
  const commitChunk = (committers[`${type}:${schedule.id}`] ??= createBatchCommitter(budget, {
    type,
    title: schedule.title,
  }));
  const { result: hasWritten } = commitChunk((change) => {
    for (const occurrenceDate of datesToPost) {
      createOccurrenceTransaction(change, schedule, { occurrenceDate }, runRules);
    }
    if (plan.nextDate !== schedule.nextDate) {
      advanceNextDate(change, schedule.id, plan.nextDate);
    }
    if (plan.isCompleted) {
      completeSchedule(change, schedule.id);
    }
    return change.rowChanges.length > 0;
  });
  return hasWritten;
}

/**
 * Returns whether the occurrence `date` was posted when due and then deleted. A posting that was made early does not
 * count; `sort_order` is a transaction's creation time. Only the date identifies a posting of the official app.
 */
function isPostingDeleted(database: Database, scheduleId: string, date: CalendarDate): boolean {
  const row = database.selectRow(
    `SELECT 1 FROM transactions
     WHERE (id IN (${VALUE_LIST_SQL}) OR (schedule = ? AND date = ?)) AND +tombstone = 1 AND +sort_order >= ?`,
    [
      JSON.stringify(listPostingIds(database, scheduleId, date)),
      scheduleId,
      toStoredDate(date),
      toLocalDate(date).getTime(),
    ],
  );
  return row !== null;
}
