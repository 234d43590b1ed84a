import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import { createRuleRunner } from '../transactions/run-rules-on-draft';
import { findBlockReason, type BlockReason } from './find-block-reason';
import { findScheduleState, type ScheduleState } from './list-schedule-states';
import { findFirstPendingDate, listPendingDates } from './pending-dates';
import { previewOccurrences } from './preview-occurrences';
import type { ScheduledTransaction } from './scheduled-transaction';

export interface ScheduleDetails {
  schedule: ScheduleState;
  /** Null when no date is pending. */
  occurrence: ScheduledTransaction | null;
  /** The first pending date, when it precedes `occurrence`. */
  earlierPendingDate: CalendarDate | null;
  /** The second pending date, unless it is after today. A transaction dated today counts as its payment too. */
  laterDueDate: CalendarDate | null;
  blockReason: BlockReason | null;
}

/** Describes the occurrence of `requestedDate` while that is pending, and otherwise the first pending one. */
export function findScheduleDetails(
  database: Database,
  scheduleId: string,
  { today, requestedDate }: { today: CalendarDate; requestedDate: CalendarDate | null },
): ScheduleDetails | null {
  const schedule = findScheduleState(database, scheduleId, today);
  if (schedule === null) {
    return null;
  }
  const firstDate = findFirstPendingDate(schedule);
  const [date = firstDate] =
    requestedDate === null ? [] : listPendingDates(schedule, { startDate: requestedDate, endDate: requestedDate });
  const [occurrence = null] = previewOccurrences(database, {
    schedules: [schedule],
    today,
    listDates: () => (date === null ? [] : [date]),
  });
  const [, laterDueDate = null] = listPendingDates(schedule, { endDate: today, limit: 2 });
  const blockReason =
    date === null ? null : findBlockReason(database, schedule, date, createRuleRunner(database, today));
  return {
    schedule,
    occurrence,
    earlierPendingDate: date === firstDate ? null : firstDate,
    laterDueDate,
    blockReason,
  };
}
