import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Database } from '../../storage/database/database';
import { runAllSteps, runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { getPendingStatus, type ScheduleState } from './list-schedule-states';
import { listPendingDates } from './pending-dates';
import type { ScheduledTransaction } from './scheduled-transaction';

const CHUNK_SCHEDULE_COUNT = 10;

/** A step is one schedule or one occurrence. */
const CHUNK_STEP_COUNT = 40;

interface PreviewRequest {
  schedules: readonly ScheduleState[];
  today: CalendarDate;
  listDates: (schedule: ScheduleState) => CalendarDate[];
}

/** Returns the transactions that posting would create, earliest first and then by amount. It writes nothing. */
export function previewOccurrences(database: Database, request: PreviewRequest): ScheduledTransaction[] {
  return runAllSteps(previewInSteps(database, request));
}

/** Like `previewOccurrences`, but yields between chunks, and rejects with `cancelled` after `signal` aborts. */
export function previewOccurrencesInChunks(
  database: Database,
  signal: AbortSignal | undefined,
  request: PreviewRequest,
): Promise<ScheduledTransaction[]> {
  return runStepsInChunks(previewInSteps(database, request), CHUNK_STEP_COUNT, signal);
}

function* previewInSteps(
  database: Database,
  { schedules, today, listDates }: PreviewRequest,
): SteppedTask<ScheduledTransaction[]> {
  let runRules: RunRules | undefined;
  const previews: ScheduledTransaction[] = [];
  for (const schedule of schedules) {
    yield;
    for (const date of listDates(schedule)) {
      const { id: scheduleId, accountId, payeeId, amount } = schedule;
      runRules ??= createRuleRunner(database, today);
      const result = runRules({ accountId: accountId ?? '', date, amount, payeeId, scheduleId });
      previews.push({
        id: `preview/${scheduleId}/${date}`,
        scheduleId,
        name: schedule.name ?? result.newPayeeName,
        occurrenceDate: date,
        status: getPendingStatus(date, today),
        isEstimate: schedule.amountCondition.op !== 'is',
        accountId: result.accountId,
        date: result.date,
        amount: result.amount,
        // A split moves the payee to its lines.
        payeeId: result.children ? payeeId : result.payeeId,
        categoryId: result.categoryId,
        notes: result.notes,
        children: result.children ?? [],
        hasSkippedAction: result.hasSkippedAction || undefined,
      });
      yield;
    }
  }
  return previews.sort((first, second) => compareByDate(first, second) || first.amount - second.amount);
}

interface PendingPreviewRequest extends Omit<PreviewRequest, 'listDates'> {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/**
 * Previews the occurrences from `startDate` through `endDate` that have no transaction, in no particular order. Yields
 * between chunks of schedules, and rejects with `cancelled` after `signal` aborts.
 */
export async function previewPendingOccurrences(
  database: Database,
  signal: AbortSignal | undefined,
  { schedules, today, startDate, endDate }: PendingPreviewRequest,
): Promise<ScheduledTransaction[]> {
  const previews: ScheduledTransaction[] = [];
  for (let index = 0; index < schedules.length; index += CHUNK_SCHEDULE_COUNT) {
    await yieldToEventLoop(signal);
    const chunkPreviews = previewOccurrences(database, {
      schedules: schedules.slice(index, index + CHUNK_SCHEDULE_COUNT),
      today,
      listDates: (schedule) => listPendingDates(schedule, { startDate, endDate }),
    });
    previews.push(...chunkPreviews);
  }
  return previews;
}

export function compareByDate(first: { date: CalendarDate }, second: { date: CalendarDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}
