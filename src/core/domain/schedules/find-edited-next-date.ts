import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { Database } from '../../storage/database/database';
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, toDayNumber, type DayNumber } from '../../foundation/dates/day-number';
import { expandRecurrence } from '../../foundation/dates/expand-recurrence';
import { MAX_SHIFT_DAYS, shiftWeekendDay } from '../../foundation/dates/occurrences';
import { listLinkedTransactions } from './linked-transactions';
import type { ScheduleState } from './list-schedule-states';
import { getLastHandledDate } from './pending-dates';
import type { ScheduleDates } from './schedule';
import { findInitialNextDate, listDatesBetween, listDatesFrom } from './schedule-dates';

/** Bounds the work when a corrupt next date is centuries ahead. */
const MAX_HANDLED_DATES = 400;

const PERIOD_START_FUNCTIONS = {
  daily: startOfDay,
  weekly: startOfISOWeek,
  monthly: startOfMonth,
  yearly: startOfYear,
};

/** The occurrences of `dates` from `firstDate` to `lastDate` inclusive were posted or skipped. */
interface HandledRange {
  dates: ScheduleDates;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/**
 * Returns the next date of `schedule` once `newDates` replace its dates, or null when none is left. It starts again from
 * `today`, without the dates that were posted or skipped and without the new dates that replace those.
 */
export function findEditedNextDate(
  database: Database,
  schedule: ScheduleState,
  newDates: ScheduleDates,
  today: CalendarDate,
): CalendarDate | null {
  const initialDate = findInitialNextDate(newDates, today);
  if (initialDate === null) {
    return null;
  }
  const dates = schedule.dateCondition.value;
  const lastDate = getLastHandledDate(schedule);
  // The past dates of a schedule that has no transaction may precede its creation.
  const hasTransaction = listLinkedTransactions(database, schedule.id, 1).length > 0;
  const firstDate = hasTransaction ? addCalendarDays(today, -365) : today;
  const excludedDates = new Set([
    ...listDatesBetween(dates, initialDate, lastDate, MAX_HANDLED_DATES),
    ...listReplacementDates({ dates, firstDate, lastDate }, newDates),
  ]);
  return listDatesFrom(newDates, initialDate, excludedDates.size + 1).find((date) => !excludedDates.has(date)) ?? null;
}

/**
 * Returns the occurrences of `newDates` that replace the handled ones: as many in each calendar week, month or year as
 * were handled in it. A date belongs to the period that it has before the weekend shift.
 */
function listReplacementDates({ dates, firstDate, lastDate }: HandledRange, newDates: ScheduleDates): CalendarDate[] {
  if (typeof dates === 'string' || typeof newDates === 'string' || dates.frequency !== newDates.frequency) {
    return [];
  }
  const getPeriodStartDay = (day: DayNumber): DayNumber =>
    toDayNumber(toCalendarDate(PERIOD_START_FUNCTIONS[dates.frequency](toLocalDate(fromDayNumber(day)))));
  const lastDay = toDayNumber(lastDate);
  const range = { firstDay: toDayNumber(firstDate), lastDay: lastDay + MAX_SHIFT_DAYS, limit: MAX_HANDLED_DATES };
  const periodStartDays = expandRecurrence(dates, range)
    .filter((day) => shiftWeekendDay(dates, day) <= lastDay)
    .map(getPeriodStartDay);

  return [...new Set(periodStartDays)].flatMap((firstDay) => {
    const handledCount = periodStartDays.filter((day) => day === firstDay).length;
    return expandRecurrence(newDates, { firstDay, limit: handledCount })
      .filter((day) => getPeriodStartDay(day) === firstDay)
      .map((day) => fromDayNumber(shiftWeekendDay(newDates, day)));
  });
}
