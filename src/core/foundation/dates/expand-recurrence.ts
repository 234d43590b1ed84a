import { MAX_CALENDAR_DATE } from './calendar-date';
import { fromDayNumber, getMonthStartDay, getWeekdayIndex, toDayNumber, type DayNumber } from './day-number';
import { countMonthsBetween, getMonth } from './month';
import { WEEKDAY_CODES, type Recurrence, type RecurrencePattern } from './recurrence';

const MAX_DAY = toDayNumber(MAX_CALENDAR_DATE);

/** Ends the search for a pattern that never occurs, such as a sixth Friday. */
const MAX_CONSECUTIVE_EMPTY_PERIODS = 50;

/** A recurrence repeats in periods of equal length. Period 0 contains its start. */
interface Periods {
  hasOneOccurrenceEach: boolean;
  getIndex(day: DayNumber): number;
  listDays(periodIndex: number): DayNumber[];
}

interface DayRange {
  firstDay: DayNumber;
  /** Inclusive. */
  lastDay?: DayNumber;
  /** The largest number of days to return. */
  limit?: number;
}

/** Returns the occurrences of `recurrence` from `firstDay` to `lastDay`, ascending and without the weekend shift. */
export function expandRecurrence(
  recurrence: Recurrence,
  { firstDay, lastDay = MAX_DAY, limit = Infinity }: DayRange,
): DayNumber[] {
  const { endMode, endDate, endOccurrences } = recurrence;
  const startDay = toDayNumber(recurrence.start);
  const endDay = Math.min(lastDay, endMode === 'on_date' && endDate ? toDayNumber(endDate) : MAX_DAY);
  const maxOccurrenceCount = endMode === 'after_n_occurrences' ? (endOccurrences ?? Infinity) : Infinity;
  const searchStartDay = Math.max(firstDay, startDay);
  // The negated comparisons in this function also stop at NaN, which an impossible date or a huge interval produces.
  if (!(searchStartDay <= endDay)) {
    return [];
  }

  const periods = createPeriods(recurrence);
  const canSkipPeriods = periods.hasOneOccurrenceEach || maxOccurrenceCount === Infinity;
  let periodIndex = canSkipPeriods ? periods.getIndex(searchStartDay) : 0;
  let occurrenceCount = periodIndex;
  let emptyPeriodCount = 0;
  const days: DayNumber[] = [];
  while (emptyPeriodCount < MAX_CONSECUTIVE_EMPTY_PERIODS) {
    const periodDays = periods.listDays(periodIndex);
    for (const day of periodDays) {
      if (!(day <= endDay) || occurrenceCount >= maxOccurrenceCount || days.length >= limit) {
        return days;
      }
      occurrenceCount += day >= startDay ? 1 : 0;
      if (day >= searchStartDay) {
        days.push(day);
      }
    }
    emptyPeriodCount = periodDays.length === 0 ? emptyPeriodCount + 1 : 0;
    periodIndex += 1;
  }
  return days;
}

function createPeriods({ start, frequency, interval, patterns }: Recurrence): Periods {
  const unitCount = interval || 1;
  switch (frequency) {
    case 'daily':
      return createDayPeriods(toDayNumber(start), unitCount);
    case 'weekly':
      return createDayPeriods(toDayNumber(start), unitCount * 7);
    case 'monthly':
      return createMonthPeriods(start, unitCount, patterns ?? []);
    case 'yearly':
      return createMonthPeriods(start, unitCount * 12, []);
  }
}

function createDayPeriods(startDay: DayNumber, dayCount: number): Periods {
  return {
    hasOneOccurrenceEach: true,
    getIndex: (day) => Math.floor((day - startDay) / dayCount),
    listDays: (periodIndex) => [startDay + periodIndex * dayCount],
  };
}

function createMonthPeriods(start: Recurrence['start'], monthCount: number, patterns: RecurrencePattern[]): Periods {
  const effectivePatterns: RecurrencePattern[] =
    patterns.length > 0 ? patterns : [{ type: 'day', value: Number(start.slice(8)) }];
  return {
    hasOneOccurrenceEach: patterns.length === 0,
    getIndex: (day) => Math.floor(countMonthsBetween(getMonth(start), getMonth(fromDayNumber(day))) / monthCount),
    listDays(periodIndex) {
      const firstDay = getMonthStartDay(start, periodIndex * monthCount);
      const lastDay = getMonthStartDay(start, periodIndex * monthCount + 1) - 1;
      return effectivePatterns
        .map((pattern) => getPatternDay(pattern, firstDay, lastDay))
        .filter((day, index, days) => day >= firstDay && day <= lastDay && days.indexOf(day) === index)
        .sort((first, second) => first - second);
    },
  };
}

/** The result is outside the month when the month has no such day. Days 29 to 31 move to a short month's last day. */
function getPatternDay({ type, value }: RecurrencePattern, firstDay: DayNumber, lastDay: DayNumber): DayNumber {
  if (type === 'day') {
    return value > 0 ? Math.min(firstDay + value - 1, lastDay) : lastDay + value + 1;
  }
  const weekStartDay = value > 0 ? firstDay + (value - 1) * 7 : lastDay + 1 + value * 7;
  return weekStartDay + ((WEEKDAY_CODES.indexOf(type) - getWeekdayIndex(weekStartDay) + 7) % 7);
}
