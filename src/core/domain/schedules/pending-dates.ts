import { addCalendarDays, isCalendarDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { isActiveSchedule, type ScheduleState } from './list-schedule-states';
import { findDateAfter, listDatesBetween } from './schedule-dates';

/** Returns the first date that still needs a transaction. Actual counts every date up to the latest transaction as paid. */
export function findFirstPendingDate(schedule: ScheduleState): CalendarDate | null {
  const { status, nextDate, dateCondition } = schedule;
  if (!isActiveSchedule(schedule)) {
    return null;
  }
  return status === 'paid' ? findDateAfter(dateCondition.value, getLastHandledDate(schedule)) : nextDate;
}

/** Returns the date up to which every occurrence is paid or skipped. */
export function getLastHandledDate({ status, nextDate, lastPostedDate }: ScheduleState): CalendarDate {
  if (status !== 'paid') {
    return addCalendarDays(nextDate, -1);
  }
  const isPaidAhead = lastPostedDate !== null && lastPostedDate > nextDate && isCalendarDate(lastPostedDate);
  return isPaidAhead ? lastPostedDate : nextDate;
}

/** Returns the dates that still need a transaction. Both ends are inclusive, and without `startDate` no missed date is left out. */
export function listPendingDates(
  schedule: ScheduleState,
  { startDate, endDate, limit }: { startDate?: CalendarDate; endDate: CalendarDate; limit?: number },
): CalendarDate[] {
  const firstDate = findFirstPendingDate(schedule);
  if (firstDate === null || firstDate > endDate) {
    return [];
  }
  if (startDate !== undefined && startDate > firstDate) {
    return listDatesBetween(schedule.dateCondition.value, startDate, endDate, limit);
  }
  const dates = listDatesBetween(schedule.dateCondition.value, firstDate, endDate, limit);
  // After concurrent edits the stored next date may not be an occurrence. Actual posts it all the same.
  return [...new Set([firstDate, ...dates])].slice(0, limit);
}
