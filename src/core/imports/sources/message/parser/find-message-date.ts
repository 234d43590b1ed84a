import { addCalendarDays, isCalendarDate, type CalendarDate } from '../../../../foundation/dates/calendar-date';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MONTH = `(?:${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')}|sept)(?![a-z])`;
const ORDINAL = '(?:st|nd|rd|th)?';

/** Matches the dates in folded text. A date without a year or a month name needs four digits, which "24/7" lacks. */
export const DATE_PATTERN = new RegExp(
  [
    '(?<!\\d\\.?)(?:\\d{4}|\\d\\d?)([-/.])\\d\\d?\\1(?:\\d{4}|\\d\\d?)(?!\\d)',
    '(?<!\\d\\.?)\\d\\d/\\d\\d(?!\\.?\\d)',
    '(?:\\d{4}[年년] ?)?\\d\\d?[月월] ?\\d\\d?[日일]',
    `(?<!\\d[.,]?|\\p{Sc})\\d\\d?${ORDINAL}[-/ ]?${MONTH}(?:[-/']?\\d{2,4}|,? \\d{4})?`,
    `\\b${MONTH} ?\\d\\d?(?![.,]?\\d)${ORDINAL}(?:,? \\d{4})?`,
  ].join('|'),
  'gu',
);

export const TIME_PATTERN = /(?<!\d)[012]?\d:\d\d(?::\d\d)?(?!\d|\.\d\d(?!\d))(?: ?[ap]m\b)?/g;

const MAX_AGE_DAYS = 365;

/** The limit for a date that has no year, or that has several readings. */
const MAX_INFERRED_AGE_DAYS = 45;

/**
 * Returns the first date in `foldedText` that can be the day of a payment reported on `receivedDate`. A bank does not
 * follow the budget's date format, so "04/12/26" is read in the order that makes it recent, or else not at all.
 */
export function findMessageDate(foldedText: string, receivedDate: CalendarDate): CalendarDate | null {
  const isWithin = (date: CalendarDate, dayCount: number): boolean =>
    date >= addCalendarDays(receivedDate, -dayCount) && date <= addCalendarDays(receivedDate, 1);
  for (const [dateText] of foldedText.matchAll(DATE_PATTERN)) {
    const fields = dateText.match(new RegExp(`\\d+|${MONTH}`, 'g')) ?? [];
    const candidateDates = new Set(
      listCandidateDates(fields, receivedDate).filter((date) => isWithin(date, MAX_AGE_DAYS)),
    );
    const date = [...candidateDates].sort().at(-1);
    const isExplicit = fields.length === 3 && candidateDates.size === 1;
    if (date !== undefined && (isExplicit || isWithin(date, MAX_INFERRED_AGE_DAYS))) {
      // The bank's time zone can be a day ahead.
      return date > receivedDate ? receivedDate : date;
    }
  }
  return null;
}

/** Returns the valid dates that `fields` give as day-month-year, month-day-year and year-month-day. */
function listCandidateDates([first = '', second = '', third]: string[], receivedDate: CalendarDate): CalendarDate[] {
  const receivedYear = Number(receivedDate.slice(0, 4));
  const years = third === undefined ? [String(receivedYear), String(receivedYear - 1)] : [third];
  return [
    ...years.flatMap((year) => [joinDateFields(year, second, first), joinDateFields(year, first, second)]),
    joinDateFields(first, second, third ?? ''),
  ].filter(isCalendarDate);
}

function joinDateFields(year: string, month: string, day: string): string {
  const monthNumber = MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1 || month;
  return `${year.length === 2 ? `20${year}` : year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}
