import type { Change } from '../../storage/changes/change';
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';

// The local date applies only while its timestamp equals the base date's. So when one device edits a schedule's dates
// while another advances it, the edit wins.

export function insertNextDate(change: Change, scheduleId: string, date: CalendarDate, rowId?: string): void {
  change.insertRow('schedules_next_date', {
    id: rowId,
    schedule_id: scheduleId,
    local_next_date: toStoredDate(date),
    local_next_date_ts: change.time,
    base_next_date: toStoredDate(date),
    base_next_date_ts: change.time,
  });
}

/** Stores `date` as the schedule's local next date, which a concurrent edit of its dates overrides. */
export function advanceNextDate(change: Change, scheduleId: string, date: CalendarDate): void {
  for (const { id, baseTime } of listNextDateRows(change, scheduleId)) {
    change.updateRow('schedules_next_date', id, { local_next_date: toStoredDate(date), local_next_date_ts: baseTime });
  }
}

/** Stores `date` as the schedule's base next date, which overrides a concurrent `advanceNextDate`. */
export function resetNextDate(change: Change, scheduleId: string, date: CalendarDate): void {
  for (const { id } of listNextDateRows(change, scheduleId)) {
    change.updateRow('schedules_next_date', id, { base_next_date: toStoredDate(date), base_next_date_ts: change.time });
  }
}

function listNextDateRows({ database }: Change, scheduleId: string): { id: string; baseTime: number | null }[] {
  return database.selectRows(
    'SELECT id, base_next_date_ts AS baseTime FROM schedules_next_date WHERE schedule_id = ?',
    [scheduleId],
  );
}
