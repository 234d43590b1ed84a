import { createFilter, type Filter, type FilterCondition } from '../../domain/filters/filter';
import { filterUnsavedRows } from '../../domain/filters/filter-unsaved-rows';
import {
  isNextDatePaid,
  loadScheduleStates,
  MAX_EARLY_PAYMENT_DAYS,
} from '../../domain/schedules/list-schedule-states';
import { previewOccurrencesInChunks } from '../../domain/schedules/preview-occurrences';
import type { Schedule } from '../../domain/schedules/schedule';
import { listDatesBetween } from '../../domain/schedules/schedule-dates';
import { createSideLister, type ScheduledTransaction } from '../../domain/schedules/scheduled-transaction';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addCalendarDays, fromStoredDate, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import type { CardContext } from '../cards/card-type';
import type { Period } from '../period';
import { listMatchingAccounts } from './list-matching-accounts';

const CHUNK_OCCURRENCE_COUNT = 1000;

export interface ForecastOccurrence extends ScheduledTransaction {
  isTransfer: boolean;
}

/** Lists the unposted occurrences that are dated within `period` after the rules, with the other side of each transfer. */
export async function listForecastOccurrences(
  { database, signal, today }: CardContext,
  { startDate, endDate }: Period,
): Promise<ForecastOccurrence[]> {
  const schedules = (await loadScheduleStates(database, signal, today)).filter(({ isCompleted }) => !isCompleted);
  await yieldToEventLoop(signal);
  const previews = await previewOccurrencesInChunks(database, signal, {
    schedules,
    today,
    listDates: (schedule) => listUnpostedDates(database, schedule, endDate),
  });
  const listSides = createSideLister(database);
  const occurrences: ForecastOccurrence[] = [];
  const includedPreviews = previews.filter(({ date }) => date >= startDate && date <= endDate);
  await forEachInChunks(includedPreviews, CHUNK_OCCURRENCE_COUNT, signal, (preview) => {
    // Actual's forecast sees only the parent of a split, and so no transfer in its lines.
    const sides = preview.children.length > 0 ? [{ ...preview, payeeId: null }] : listSides(preview);
    sides.forEach((side, index) =>
      occurrences.push({ ...side, categoryId: index === 0 ? side.categoryId : null, isTransfer: sides.length > 1 }),
    );
  });
  return occurrences;
}

/**
 * Lists the schedule's dates from its next one to `endDate`. Unlike `listPendingDates`, it follows Actual's forecast: a
 * transaction pays only the occurrence on its own date, and a closed account has occurrences.
 */
function listUnpostedDates(database: Database, schedule: Schedule, endDate: CalendarDate): CalendarDate[] {
  const { id, nextDate, dateCondition } = schedule;
  const postedDates = database
    .selectRows<{ date: number }>(
      'SELECT date FROM client_live_transactions WHERE scheduleId = ? AND +date >= ? ORDER BY +date',
      [id, toStoredDate(addCalendarDays(nextDate, -MAX_EARLY_PAYMENT_DAYS))],
    )
    .map(({ date }) => fromStoredDate(date));
  return [...new Set([nextDate, ...listDatesBetween(dateCondition.value, nextDate, endDate)])].filter((date) => {
    const lastPostedDate = postedDates.findLast((postedDate) => postedDate <= date) ?? null;
    return !isNextDatePaid({ ...schedule, nextDate: date }, lastPostedDate);
  });
}

export async function filterOccurrences(
  context: CardContext,
  occurrences: ForecastOccurrence[],
  filter: Filter,
): Promise<ForecastOccurrence[]> {
  const conditions = filter.conditions.map((condition) => toOccurrenceCondition(context, condition));
  const matches: ForecastOccurrence[] = [];
  for (let index = 0; index < occurrences.length; index += CHUNK_OCCURRENCE_COUNT) {
    await yieldToEventLoop(context.signal);
    const chunk = occurrences.slice(index, index + CHUNK_OCCURRENCE_COUNT);
    matches.push(...filterUnsavedRows(context.database, chunk, { ...filter, conditions }));
  }
  return matches;
}

/** As in Actual, a schedule without an account is on budget, and matches no condition on the account's group. */
function toOccurrenceCondition(context: CardContext, condition: FilterCondition): FilterCondition {
  if (condition.op !== 'onBudget' && condition.field !== 'account_group') {
    return condition;
  }
  const accountIds = listMatchingAccounts(context, createFilter([condition])).map(({ id }) => id);
  return {
    ...condition,
    field: 'account',
    op: 'oneOf',
    value: condition.op === 'onBudget' ? [null, ...accountIds] : accountIds,
  };
}
