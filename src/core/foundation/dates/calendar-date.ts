import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Gregorian day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export interface DeviceClock {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
}

export const MAX_CALENDAR_DATE = '9999-12-31';

/** Returns the day on which `time` falls in the device's time zone. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(clock: DeviceClock): CalendarDate {
  return toCalendarDate(clock.getCurrentTime());
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function isCalendarDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

/** Returns `date` as the integer `YYYYMMDD`, which Actual stores. */
export function toStoredDate(date: CalendarDate): number {
  return Number(date.replaceAll('-', ''));
}

export function fromStoredDate(storedDate: number): CalendarDate {
  const digits = String(storedDate).padStart(8, '0');
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
}
