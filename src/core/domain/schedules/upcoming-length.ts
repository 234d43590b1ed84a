import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, toDayNumber } from '../../foundation/dates/day-number';
import { getPreference, setPreference } from '../preferences/preferences';

const PREFERENCE_KEY = 'upcomingScheduledTransactionLength';
const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 732;

/** How far ahead the budget's schedules count as upcoming, in Actual's notation, such as `7` or `2-month`. */
export function getUpcomingLength(database: Database): string {
  return getPreference(database, PREFERENCE_KEY) ?? String(DEFAULT_DAY_COUNT);
}

export function setUpcomingLength(change: Change, upcomingLength: string): void {
  setPreference(change, PREFERENCE_KEY, upcomingLength);
}

/** Returns the last date that is upcoming on `today`. */
export function getUpcomingEndDate(upcomingLength: string, today: CalendarDate): CalendarDate {
  const dayCount = countUpcomingDays(upcomingLength, today);
  return fromDayNumber(toDayNumber(today) + (dayCount >= 0 ? Math.min(dayCount, MAX_DAY_COUNT) : DEFAULT_DAY_COUNT));
}

/** NaN when `upcomingLength` is unreadable. */
function countUpcomingDays(upcomingLength: string, today: CalendarDate): number {
  const countDaysInMonths = (monthCount: number): number =>
    getMonthStartDay(today, monthCount) - getMonthStartDay(today, 0);
  if (upcomingLength === 'currentMonth') {
    return getMonthStartDay(today, 1) - 1 - toDayNumber(today);
  }
  if (upcomingLength === 'oneMonth') {
    return countDaysInMonths(1);
  }
  const [countText = '', unit] = upcomingLength.split('-');
  const count = Number.parseInt(countText, 10);
  const unitCount = Math.max(1, count);
  switch (unit) {
    case undefined:
      return count;
    case 'day':
      return unitCount;
    case 'week':
      return unitCount * 7;
    case 'month':
      return countDaysInMonths(unitCount) + 1;
    case 'year':
      return countDaysInMonths(unitCount * 12) + 1;
    default:
      return NaN;
  }
}
