import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { toCalendarDate, toLocalDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { formatMonth, type DateFormat, type MonthStyle } from '../../foundation/dates/format-date';
import { addMonths, getMonth, listMonths, type Month } from '../../foundation/dates/month';
import type { Translator } from '../../foundation/i18n/translator';
import { normalizeDigits } from '../../foundation/money/normalize-digits';
import { foldText } from '../../foundation/text/fold-text';
import type { FilterCondition } from './filter';

/** A number outside these years is more likely an amount. */
const MIN_YEAR = 1995;
const MAX_FUTURE_YEAR_COUNT = 10;

const MIN_MONTH_PREFIX_LENGTH = 3;

/** The length of the condition's value, and the option with which Actual's editor shows it. */
const PRECISIONS = {
  day: { length: 10, options: undefined },
  month: { length: 7, options: { month: true } },
  year: { length: 4, options: { year: true } },
};

type Precision = keyof typeof PRECISIONS;

interface DateContext {
  today: CalendarDate;
  dateFormat: DateFormat;
}

/**
 * Parses a day, month or year, such as `12/24/2026`, `december`, `dec 2025` or `2026`, and returns the condition of
 * each meaning. A month without a year is the latest one that has begun.
 */
export function parseDateFilter(t: Translator, text: string, context: DateContext): FilterCondition[] {
  const maxYear = parseInt(context.today, 10) + MAX_FUTURE_YEAR_COUNT;
  const normalizedText = normalizeDigits(foldText(text));
  const namedMonths = listNamedMonths(t, normalizedText, getMonth(context.today));
  return [
    ...parseNumericDate(normalizedText, context),
    ...namedMonths.map((month) => createPeriodCondition(month, 'month')),
  ].filter(({ value }) => {
    const year = parseInt(String(value), 10);
    return year >= MIN_YEAR && year <= maxYear;
  });
}

function createPeriodCondition(date: string, precision: Precision): FilterCondition {
  const { length, options } = PRECISIONS[precision];
  return { field: 'date', op: 'is', value: date.slice(0, length), type: 'date', options };
}

function parseNumericDate(text: string, { today, dateFormat }: DateContext): FilterCondition[] {
  const precisionsByPattern: Record<string, Precision> = {
    [dateFormat]: 'day',
    [dateFormat.replace(/yyyy$/, 'yy')]: 'day',
    [dateFormat.replace(/dd\W|\Wdd/, '')]: 'month',
    'yyyy-MM-dd': 'day',
    'yyyy-MM': 'month',
    yyyy: 'year',
  };
  return Object.entries(precisionsByPattern).flatMap(([pattern, precision]) => {
    const date = parse(text, pattern, toLocalDate(today));
    return isValid(date) ? createPeriodCondition(toCalendarDate(date), precision) : [];
  });
}

/**
 * Returns the months whose full or short name is `text` without its year, or else the only one whose name starts with that.
 * Vietnamese and Chinese names contain a number, as in "tháng 12" and "2026年12月".
 */
function listNamedMonths(t: Translator, text: string, currentMonth: Month): Month[] {
  const [yearText = '', year] = /(\d{4})年?/.exec(text) ?? [];
  const name = normalizeMonthName(text.replace(yearText, ''));
  if (!/\p{L}/u.test(name)) {
    return [];
  }
  const lastMonth = year === undefined ? currentMonth : `${year}-12`;
  const months = listMonths(addMonths(lastMonth, -11), lastMonth);
  const getName = (month: Month, style: MonthStyle): string => normalizeMonthName(formatMonth(t, month, style));
  const exactMonths = months.filter((month) => [getName(month, 'month'), getName(month, 'shortMonth')].includes(name));
  const prefixMonths = months.filter((month) => getName(month, 'month').startsWith(name));
  return exactMonths.length === 0 && name.length >= MIN_MONTH_PREFIX_LENGTH && prefixMonths.length === 1
    ? prefixMonths
    : exactMonths;
}

function normalizeMonthName(name: string): string {
  return foldText(name).replace(/[\s.]/g, '');
}
