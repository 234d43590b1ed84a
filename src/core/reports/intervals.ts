import type { CalendarDate } from '../foundation/dates/calendar-date';
import { fromDayNumber, getWeekdayIndex, toDayNumber } from '../foundation/dates/day-number';
import { formatDate, formatMonth, type DateFormat } from '../foundation/dates/format-date';
import { addMonths, getMonth, type Month } from '../foundation/dates/month';
import type { Translator } from '../foundation/i18n/translator';
import { createMonthPeriod, type Period } from './period';

/** The length of one step of a report, in Actual's spelling. */
export type Interval = 'Daily' | 'Weekly' | 'Monthly' | 'Quarterly' | 'Yearly';

/** Identifies one step by its start: `YYYY-MM-DD` for a day or a week, `YYYY-MM` for a month or a quarter, or `YYYY`. */
export type IntervalKey = string;

/** Returns whether a report by `interval` keeps the days of its range, instead of widening it to months or years. */
export function hasExactDays(interval: Interval): boolean {
  return interval === 'Daily' || interval === 'Weekly';
}

function getQuarterIndex(month: Month): number {
  return Math.floor((Number(month.slice(5, 7)) - 1) / 3);
}

export function getQuarterStartMonth(month: Month): Month {
  return addMonths(`${month.slice(0, 4)}-01`, getQuarterIndex(month) * 3);
}

/** Returns the key of the interval that contains `date`. `firstWeekdayIndex` is 0 for Sunday. */
export function getIntervalKey(date: CalendarDate, interval: Interval, firstWeekdayIndex: number): IntervalKey {
  switch (interval) {
    case 'Daily':
      return date;
    case 'Weekly': {
      const dayNumber = toDayNumber(date);
      return fromDayNumber(dayNumber - ((getWeekdayIndex(dayNumber) - firstWeekdayIndex + 7) % 7));
    }
    case 'Monthly':
      return getMonth(date);
    case 'Quarterly':
      return getQuarterStartMonth(getMonth(date));
    case 'Yearly':
      return date.slice(0, 4);
  }
}

/** Returns all the days of the interval `key`. */
export function getIntervalPeriod(key: IntervalKey, interval: Interval): Period {
  switch (interval) {
    case 'Daily':
      return { startDate: key, endDate: key };
    case 'Weekly':
      return { startDate: key, endDate: fromDayNumber(toDayNumber(key) + 6) };
    case 'Monthly':
      return createMonthPeriod(key);
    case 'Quarterly':
      return createMonthPeriod(key, addMonths(key, 2));
    case 'Yearly':
      return createMonthPeriod(`${key}-01`, `${key}-12`);
  }
}

/** Lists the intervals that overlap `period`, oldest first. */
export function listIntervalKeys(period: Period, interval: Interval, firstWeekdayIndex: number): IntervalKey[] {
  const keys: IntervalKey[] = [];
  const lastDay = toDayNumber(period.endDate);
  let day = toDayNumber(period.startDate);
  while (day <= lastDay) {
    const key = getIntervalKey(fromDayNumber(day), interval, firstWeekdayIndex);
    keys.push(key);
    day = toDayNumber(getIntervalPeriod(key, interval).endDate) + 1;
  }
  return keys;
}

/** Returns a title such as "January 2027" or "Week of Jan 3, 2027". */
export function formatIntervalKey(t: Translator, key: IntervalKey, interval: Interval, dateFormat: DateFormat): string {
  switch (interval) {
    case 'Daily':
      return formatDate(t, key, dateFormat, 'shortMonthDayYear');
    case 'Weekly':
      return t('Week of {{date}}', { date: formatDate(t, key, dateFormat, 'shortMonthDayYear') });
    case 'Monthly':
      return formatMonth(t, key);
    case 'Quarterly':
      return t('Q{{quarter}} {{year}}', { quarter: getQuarterIndex(key) + 1, year: key.slice(0, 4) });
    case 'Yearly':
      return key;
  }
}
