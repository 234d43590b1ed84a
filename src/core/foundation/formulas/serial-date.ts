import { isCalendarDate, type CalendarDate } from '../dates/calendar-date';
import { fromDayNumber, toDayNumber } from '../dates/day-number';
import { assertArgument } from './formula-error';

/** A date in a formula: the days since 1899-12-30. The fraction is the time of day. */
export type SerialDate = number;

const UNIX_EPOCH_SERIAL_DATE = 25_569;
const MAX_SERIAL_DATE = 2_958_465;
const SECONDS_PER_DAY = 86_400;

const DATE_PATTERN = /^(\d{4}|\d{1,2})[ /.-](\d{1,2})[ /.-](\d{4}|\d{1,2})(?: +(.+))?$/;
const TIME_PATTERN = /^(\d+):(\d+)(?::(\d+(?:\.\d+)?))?$/;

export function toSerialDate(date: CalendarDate): SerialDate {
  return toDayNumber(date) + UNIX_EPOCH_SERIAL_DATE;
}

export function fromSerialDate(serialDate: SerialDate): CalendarDate {
  assertArgument(serialDate >= 0 && serialDate < MAX_SERIAL_DATE + 1, 'NUM');
  return fromDayNumber(Math.floor(serialDate) - UNIX_EPOCH_SERIAL_DATE);
}

/** Parses a date that starts with the year or with the day, a 24-hour time, or both. Returns null for other text. */
export function parseSerialDate(text: string): SerialDate | null {
  const match = DATE_PATTERN.exec(text);
  if (match === null) {
    return parseTime(text);
  }
  const [, first = '', month = '', last = '', timeText = '0:00'] = match;
  const [year, day] = first.length === 4 ? [first, last] : [last, first];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = parseTime(timeText);
  return isCalendarDate(date) && toSerialDate(date) >= 0 && time !== null ? toSerialDate(date) + time : null;
}

function parseTime(text: string): number | null {
  const [, hours, minutes, seconds = 0] = TIME_PATTERN.exec(text) ?? [];
  return hours === undefined ? null : (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / SECONDS_PER_DAY;
}
