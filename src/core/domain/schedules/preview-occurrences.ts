import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Database } from '../../storage/database/database';
import { runAllSteps, runStepsInChunks, type SteppedTask } from '../../foundation/async/stepped-task';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { createRuleRunner, type RunRules } from '../transactions/run-rules-on-draft';
import { getPendingStatus, type ScheduleState } from './list-schedule-states';
import { listPendingDates } from './pending-dates';
import type { ScheduledTransaction } from './scheduled-transaction';

/** A step is one schedule or one occurrence. */
const CHUNK_STEP_COUNT = 40;

interface PreviewRequest {
  schedules: readonly ScheduleState[];
  today: CalendarDate;
  listDates: (schedule: ScheduleState) => CalendarDate[];
}

/** Returns the transactions that posting would create, earliest first and then by amount. It writes nothing. */
export function previewOccurrences(database: Database, request: PreviewRequest): ScheduledTransaction[] {
  let runRules: RunRules | undefined;
  return runAllSteps(
    previewInSteps(request, (draft) => (runRules ??= createRuleRunner(database, request.today))(draft)),
  );
}

/** Like `previewOccurrences`, but yields between chunks, and rejects with `cancelled` after `signal` aborts. */
export async function previewOccurrencesInChunks(
  database: Database,
  signal: AbortSignal | undefined,
  request: PreviewRequest,
): Promise<ScheduledTransaction[]> {
  if (request.schedules.length === 0) {
    return [];
  }
  await yieldToEventLoop(signal);
  const runRules = createRuleRunner(database, request.today);
  await yieldToEventLoop(signal);
  return runStepsInChunks(previewInSteps(request, runRules), CHUNK_STEP_COUNT, signal);
}

function* previewInSteps(
  { schedules, today, listDates }: PreviewRequest,
  runRules: RunRules,
): SteppedTask<ScheduledTransaction[]> {
  const previews: ScheduledTransaction[] = [];
  for (const schedule of schedules) {
    yield;
    for (const date of listDates(schedule)) {
      const { id: scheduleId, accountId, payeeId, amount } = schedule;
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

/** Previews, in chunks, the occurrences from `startDate` through `endDate` that have no transaction. */
export function previewPendingOccurrences(
  database: Database,
  signal: AbortSignal | undefined,
  { schedules, today, startDate, endDate }: PendingPreviewRequest,
): Promise<ScheduledTransaction[]> {
  return previewOccurrencesInChunks(database, signal, {
    schedules,
    today,
    listDates: (schedule) => listPendingDates(schedule, { startDate, endDate }),
  });
}

export function compareByDate(first: { date: CalendarDate }, second: { date: CalendarDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}
