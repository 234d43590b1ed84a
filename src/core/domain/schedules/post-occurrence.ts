import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { AppError } from '../../foundation/errors/app-error';
import type { Change } from '../../storage/changes/change';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { addTransaction } from '../transactions/add-transaction';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { getSchedule } from './list-schedules';
import { completeSchedule } from './save-schedule';
import type { Schedule } from './schedule';
import { findDateAfter } from './schedule-dates';
import { advanceNextDate } from './write-next-date';

interface Posting {
  occurrenceDate: CalendarDate;
  /** Defaults to `occurrenceDate`. */
  transactionDate?: CalendarDate;
}

/**
 * Creates the transaction and advances the schedule in the same change, so that Undo restores both. A schedule has one
 * next date, so any earlier pending date is skipped.
 */
export function postOccurrence(change: Change, scheduleId: string, posting: Posting): void {
  const schedule = getSchedule(change.database, scheduleId);
  const runRules = createRuleRunner(change.database, change.today);
  const transactionId = createOccurrenceTransaction(change, schedule, posting, runRules);
  // As in Actual, today's occurrence stays the next date, and shows as paid, until tomorrow.
  if (posting.occurrenceDate === change.today && transactionId !== null) {
    moveNextDateForward(change, schedule, change.today);
  } else {
    moveSchedulePast(change, schedule, posting.occurrenceDate);
  }
}

/** Advances the schedule `scheduleId` past `occurrenceDate`. Skipping the last date completes the schedule. */
export function skipOccurrence(change: Change, scheduleId: string, occurrenceDate: CalendarDate): void {
  moveSchedulePast(change, getSchedule(change.database, scheduleId), occurrenceDate);
}

/** Returns null when the occurrence already has its transaction, or when a rule deletes it. */
export function createOccurrenceTransaction(
  change: Change,
  { id: scheduleId, accountId, payeeId, amount }: Schedule,
  { occurrenceDate, transactionDate = occurrenceDate }: Posting,
  runRules: RunRules,
): string | null {
  if (accountId === null) {
    throw new AppError('accountDeleted', `Schedule ${scheduleId} has no live account`);
  }
  const [id] = listPostingIds(change.database, scheduleId, occurrenceDate);
  if (isLiveRow(change.database, 'transactions', id)) {
    return null;
  }
  const result = runRules({ id, accountId, payeeId, amount, date: transactionDate, scheduleId });
  return result.isDeleted ? null : addTransaction(change, result, runRules);
}

/**
 * Returns the ids that postings of the occurrence `date` have had, newest first. Every id but the first is that of a
 * deleted row, which is not used again. The ids are equal on every client, so that two of them post one transaction.
 */
export function listPostingIds(
  database: Database,
  scheduleId: string,
  date: CalendarDate,
  attemptIndex = 0,
): [string, ...string[]] {
  const id = deriveId('schedule', scheduleId, date, String(attemptIndex));
  const isDeleted = database.selectRow('SELECT 1 FROM transactions WHERE id = ? AND tombstone = 1', [id]) !== null;
  return isDeleted ? [...listPostingIds(database, scheduleId, date, attemptIndex + 1), id] : [id];
}

function moveSchedulePast(change: Change, schedule: Schedule, date: CalendarDate): void {
  const followingDate = findDateAfter(schedule.dateCondition.value, date);
  if (followingDate === null) {
    completeSchedule(change, schedule.id);
  } else {
    moveNextDateForward(change, schedule, followingDate);
  }
}

/** Advances `schedule` to `date`, unless a sync has already advanced it further. */
function moveNextDateForward(change: Change, schedule: Schedule, date: CalendarDate): void {
  if (date > schedule.nextDate) {
    advanceNextDate(change, schedule.id, date);
  }
}
