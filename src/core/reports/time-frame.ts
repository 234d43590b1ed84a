import { type } from 'arktype';
import { addYears } from 'date-fns/addYears';
import {
  addCalendarDays,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../foundation/dates/calendar-date';
import { toDayNumber } from '../foundation/dates/day-number';
import { addMonths, countMonthsBetween, getMonth, type Month } from '../foundation/dates/month';
import type { Database } from '../storage/database/database';
import { getQuarterStartMonth } from './intervals';
import { createMonthPeriod, findLatestDate, isReportDate, type Period } from './period';

/** Each bound is inclusive, and is a month or a day. */
export interface TimeRange {
  start: Month | CalendarDate;
  end: Month | CalendarDate;
}

export const rangeBoundSchema = type('string').narrow((bound) => isReportDate(bound) || isReportDate(`${bound}-01`));

/** The `timeFrame` of a card, as Actual stores it. */
export const timeFrameSchema = type({
  'start?': rangeBoundSchema,
  'end?': rangeBoundSchema,
  'mode?': type.enumerated(
    'sliding-window',
    'static',
    'full',
    'lastMonth',
    'lastYear',
    'yearToDate',
    'priorYearToDate',
    'currentQuarter',
    'previousQuarter',
  ),
});

export type TimeFrame = Required<typeof timeFrameSchema.infer>;

/** Returns the time frame of the last `monthCount` months, including the current one. */
export function createSlidingTimeFrame(today: CalendarDate, monthCount: number): TimeFrame {
  return { start: addMonths(getMonth(today), 1 - monthCount), end: getMonth(today), mode: 'sliding-window' };
}

/** Returns the time frame from the current month to the latest transaction. */
export function createOpenEndedTimeFrame(today: CalendarDate): TimeFrame {
  return { start: `${getMonth(today)}-01`, end: today, mode: 'full' };
}

/** Returns the time frame of a card whose type has no default of its own. */
export function getDefaultTimeFrame(today: CalendarDate): TimeFrame {
  return createSlidingTimeFrame(today, 6);
}

/** Returns the range that `timeFrame` covers on `today`. A key that it lacks comes from `defaultTimeFrame`. */
export function resolveTimeFrame(
  database: Database,
  today: CalendarDate,
  timeFrame: Partial<TimeFrame> | undefined,
  defaultTimeFrame: TimeFrame = getDefaultTimeFrame(today),
): TimeRange {
  const { start, end, mode } = { ...defaultTimeFrame, ...timeFrame };
  const currentMonth = getMonth(today);
  const january = `${today.slice(0, 4)}-01`;
  switch (mode) {
    case 'static':
      return { start, end };
    case 'sliding-window':
      return slideRange({ start, end }, today);
    case 'full': {
      const latestMonth = getMonth(findLatestDate(database) ?? today);
      return { start, end: latestMonth > currentMonth ? latestMonth : currentMonth };
    }
    case 'lastMonth':
      return createMonthRange(addMonths(currentMonth, -1), 1);
    case 'lastYear':
      return createMonthRange(addMonths(january, -12), 12);
    case 'yearToDate':
      return { start: january, end: currentMonth };
    case 'priorYearToDate':
      return { start: addMonths(january, -12), end: toCalendarDate(addYears(toLocalDate(today), -1)) };
    case 'currentQuarter':
      return createMonthRange(getQuarterStartMonth(currentMonth), 3);
    case 'previousQuarter':
      return createMonthRange(addMonths(getQuarterStartMonth(currentMonth), -3), 3);
  }
}

/** Like `resolveTimeFrame`, for the cards whose `full` range ends with the current month despite later transactions. */
export function resolveTimeFrameToPresent(
  database: Database,
  today: CalendarDate,
  timeFrame: Partial<TimeFrame> | undefined,
  defaultTimeFrame?: TimeFrame,
): TimeRange {
  const range = resolveTimeFrame(database, today, timeFrame, defaultTimeFrame);
  return timeFrame?.mode === 'full' ? { ...range, end: getMonth(today) } : range;
}

function createMonthRange(start: Month, monthCount: number): TimeRange {
  return { start, end: addMonths(start, monthCount - 1) };
}

/** Moves a range so that its later bound is the current month or, when both bounds are days, `today`. */
export function slideRange({ start, end }: TimeRange, today: CalendarDate): TimeRange {
  if (isCalendarDate(start) && isCalendarDate(end)) {
    return { start: addCalendarDays(today, Math.min(0, toDayNumber(start) - toDayNumber(end))), end: today };
  }
  const monthOffset = countMonthsBetween(getMonth(start > end ? start : end), getMonth(today));
  return { start: addMonths(getMonth(start), monthOffset), end: addMonths(getMonth(end), monthOffset) };
}

export function widenToMonths({ start, end }: TimeRange): Period {
  return createMonthPeriod(getMonth(start), getMonth(end));
}

/** Widens only a bound that is a month. */
export function toExactPeriod(range: TimeRange): Period {
  const { start, end } = range;
  const { startDate, endDate } = widenToMonths(range);
  return { startDate: isCalendarDate(start) ? start : startDate, endDate: isCalendarDate(end) ? end : endDate };
}

/** Returns the months of `range`, moved to within the months of `limits`. The result has at least one month. */
export function clampToMonths(range: TimeRange, limits: TimeRange): TimeRange {
  const lastMonth = getMonth(limits.end);
  const clampMonth = (month: Month, firstMonth: Month): Month => {
    if (month < firstMonth) {
      return firstMonth;
    }
    return month > lastMonth ? lastMonth : month;
  };
  const start = clampMonth(getMonth(range.start), getMonth(limits.start));
  return { start, end: clampMonth(getMonth(range.end), start) };
}
