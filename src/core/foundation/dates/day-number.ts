import type { CalendarDate } from './calendar-date';

/** Days since 1970-01-01. The conversions use UTC, where every day has the same length. */
export type DayNumber = number;

const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY_INDEX = 4;

export function toDayNumber(date: CalendarDate): DayNumber {
  // ECMAScript parses a date without a time as UTC.
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: DayNumber): CalendarDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the weekday of `dayNumber`, from 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(dayNumber: DayNumber): number {
  return (((dayNumber + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStartDay(date: CalendarDate, monthOffset: number): DayNumber {
  return Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + monthOffset) / MS_PER_DAY;
}
