import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Translator } from '../i18n/translator';
import { addCalendarDays, isCalendarDate, toCalendarDate, toLocalDate, type CalendarDate } from './calendar-date';
import type { Month } from './month';

/** The values of Actual's `dateFormat` preference. The first is the default. */
export const DATE_FORMATS = [
  'MM/dd/yyyy',
  'dd/MM/yyyy',
  'yyyy-MM-dd',
  'MM.dd.yyyy',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

/** Patterns of date-fns tokens. A language translates those with words, to set their order and punctuation. */
const DATE_PATTERNS = {
  numeric: (_t, dateFormat) => dateFormat,
  weekdayNumeric: (_t, dateFormat) => `EEEE ${dateFormat}`,
  shortWeekdayNumeric: (_t, dateFormat) => `EEE ${dateFormat}`,
  weekday: () => 'EEEE',
  shortWeekday: () => 'EEE',
  monthDay: (t, dateFormat) => (isDayFirst(dateFormat) ? t('d MMMM') : t('MMMM d')),
  monthOrdinalDay: (t, dateFormat) => (isDayFirst(dateFormat) ? t('do MMMM') : t('MMMM do')),
  shortMonthDay: (t, dateFormat) => (isDayFirst(dateFormat) ? t('d MMM') : t('MMM d')),
  weekdayMonthDay: (t, dateFormat) => (isDayFirst(dateFormat) ? t('EEEE, d MMMM') : t('EEEE, MMMM d')),
  shortWeekdayMonthDay: (t, dateFormat) => (isDayFirst(dateFormat) ? t('EEE, d MMM') : t('EEE, MMM d')),
  monthDayYear: (t, dateFormat) => (isDayFirst(dateFormat) ? t('d MMMM yyyy') : t('MMMM d, yyyy')),
  shortMonthDayYear: (t, dateFormat) => (isDayFirst(dateFormat) ? t('d MMM yyyy') : t('MMM d, yyyy')),
} satisfies Record<string, (t: Translator, dateFormat: DateFormat) => string>;

const MONTH_PATTERNS = {
  month: (t) => t('LLLL'),
  shortMonth: () => 'LLL',
  monthYear: (t) => t('LLLL yyyy'),
  shortMonthYear: (t) => t('LLL yyyy'),
} satisfies Record<string, (t: Translator) => string>;

export type DateStyle = keyof typeof DATE_PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;

function isDayFirst(dateFormat: DateFormat): boolean {
  return dateFormat.startsWith('d');
}

/** Formats `date` with the names of the device's language, and with the order of the budget's `dateFormat`. */
export function formatDate(
  t: Translator,
  date: CalendarDate,
  dateFormat: DateFormat,
  style: DateStyle = 'numeric',
): string {
  return formatWithPattern(t, date, DATE_PATTERNS[style](t, dateFormat));
}

/** Like `formatDate`, but returns a word for `today` and the days beside it. */
export function formatRelativeDate(
  t: Translator,
  date: CalendarDate,
  today: CalendarDate,
  dateFormat: DateFormat,
  style?: DateStyle,
): string {
  switch (date) {
    case today:
      return t('Today');
    case addCalendarDays(today, -1):
      return t('Yesterday');
    case addCalendarDays(today, 1):
      return t('Tomorrow');
    default:
      return formatDate(t, date, dateFormat, style);
  }
}

export function formatMonth(t: Translator, month: Month, style: MonthStyle = 'monthYear'): string {
  return formatWithPattern(t, `${month}-01`, MONTH_PATTERNS[style](t));
}

/** Returns text such as "15th". Some languages use a plain number for `day`, so the pattern is translated. */
export function formatDayOfMonth(t: Translator, day: number): string {
  return formatWithPattern(t, `2000-01-${String(day).padStart(2, '0')}`, t('do'));
}

/** Formats the time of day of `timeMs` for the device's 12 or 24 hour clock. */
export function formatTime(t: Translator, timeMs: number): string {
  return format(timeMs, t.deviceLocale.uses24HourClock ? 'HH:mm' : t('h:mm a'), { locale: t.dateLocale });
}

/** Returns text such as "Today, 9:41 AM". */
export function formatDateAndTime(t: Translator, timeMs: number, today: CalendarDate, dateFormat: DateFormat): string {
  return `${formatRelativeDate(t, toCalendarDate(timeMs), today, dateFormat)}, ${formatTime(t, timeMs)}`;
}

/** Returns text such as "5 minutes ago". */
export function formatRelativeTime(t: Translator, timeMs: number, currentTimeMs: number): string {
  return formatDistanceStrict(timeMs, currentTimeMs, { addSuffix: true, locale: t.dateLocale });
}

/** Formats `date` with the date-fns `pattern`. Returns an invalid `date`, which a synced row can have, unchanged. */
function formatWithPattern(t: Translator, date: CalendarDate, pattern: string): string {
  return isCalendarDate(date) ? format(toLocalDate(date), pattern, { locale: t.dateLocale }) : date;
}
