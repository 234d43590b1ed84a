import type { Day } from 'date-fns';
import { formatList } from '../i18n/format-list';
import type { Translator } from '../i18n/translator';
import { formatDate, formatDayOfMonth, type DateFormat } from './format-date';
import { WEEKDAY_CODES, type Recurrence, type RecurrencePattern } from './recurrence';

/** `standalone` text starts a sentence, and `inline` text is a parameter of another sentence. */
type TextPosition = 'standalone' | 'inline';

/** Returns text such as "Every month on the 1st". `dateFormat` formats the end date, and orders day and month. */
export function describeRecurrence(
  t: Translator,
  recurrence: Recurrence,
  dateFormat: DateFormat,
  position: TextPosition = 'standalone',
): string {
  const frequencyText = describeFrequency(t, recurrence, dateFormat, position);
  return appendWeekendShift(t, appendEnd(t, frequencyText, recurrence, dateFormat), recurrence);
}

/** Returns text such as "15th", "last day" or "2nd Friday". */
export function describeRecurrencePattern(t: Translator, { type, value }: RecurrencePattern): string {
  const ordinal = t.dateLocale.localize.ordinalNumber(Math.abs(value));
  if (type === 'day') {
    if (value > 0) {
      return formatDayOfMonth(t, value);
    }
    return value === -1 ? t('last day') : t('{{ordinal}} to last day', { ordinal });
  }
  const weekday = t.dateLocale.localize.day(WEEKDAY_CODES.indexOf(type) as Day);
  if (value > 0) {
    return t('{{ordinal}} {{weekday}}', { ordinal, weekday });
  }
  return value === -1 ? t('last {{weekday}}', { weekday }) : t('{{ordinal}} to last {{weekday}}', { ordinal, weekday });
}

function describeFrequency(
  t: Translator,
  recurrence: Recurrence,
  dateFormat: DateFormat,
  position: TextPosition,
): string {
  const count = recurrence.interval || 1;
  switch (recurrence.frequency) {
    case 'daily':
      return position === 'inline'
        ? t('every {{count}} days', { count, defaultValue_one: 'every day' })
        : t('Every {{count}} days', { count, defaultValue_one: 'Every day' });
    case 'weekly': {
      const weekday = formatDate(t, recurrence.start, dateFormat, 'weekday');
      return position === 'inline'
        ? t('every {{count}} weeks on {{weekday}}', { count, weekday, defaultValue_one: 'every week on {{weekday}}' })
        : t('Every {{count}} weeks on {{weekday}}', { count, weekday, defaultValue_one: 'Every week on {{weekday}}' });
    }
    case 'monthly': {
      const days = describeDaysOfMonth(t, recurrence);
      return position === 'inline'
        ? t('every {{count}} months on the {{days}}', { count, days, defaultValue_one: 'every month on the {{days}}' })
        : t('Every {{count}} months on the {{days}}', { count, days, defaultValue_one: 'Every month on the {{days}}' });
    }
    case 'yearly': {
      const date = formatDate(t, recurrence.start, dateFormat, 'monthOrdinalDay');
      return position === 'inline'
        ? t('every {{count}} years on {{date}}', { count, date, defaultValue_one: 'every year on {{date}}' })
        : t('Every {{count}} years on {{date}}', { count, date, defaultValue_one: 'Every year on {{date}}' });
    }
  }
}

function describeDaysOfMonth(t: Translator, { start, patterns }: Recurrence): string {
  if (!patterns?.length) {
    return describeRecurrencePattern(t, { type: 'day', value: Number(start.slice(8)) });
  }
  const sortedPatterns = [...patterns].sort((first, second) => estimateDayOfMonth(first) - estimateDayOfMonth(second));
  return formatList(t, [...new Set(sortedPatterns.map((pattern) => describeRecurrencePattern(t, pattern)))]);
}

function estimateDayOfMonth({ type, value }: RecurrencePattern): number {
  const dayCount = type === 'day' ? value : value * 7;
  return value > 0 ? dayCount : 33 + dayCount;
}

function appendEnd(
  t: Translator,
  text: string,
  { endMode, endDate, endOccurrences }: Recurrence,
  dateFormat: DateFormat,
): string {
  if (endMode === 'on_date' && endDate) {
    return t('{{recurrence}}, until {{date}}', { recurrence: text, date: formatDate(t, endDate, dateFormat) });
  }
  if (endMode === 'after_n_occurrences' && endOccurrences) {
    return t('{{recurrence}}, {{count}} times', {
      recurrence: text,
      count: endOccurrences,
      defaultValue_one: '{{recurrence}}, once',
    });
  }
  return text;
}

function appendWeekendShift(t: Translator, text: string, { skipWeekend, weekendSolveMode }: Recurrence): string {
  if (!skipWeekend) {
    return text;
  }
  return weekendSolveMode === 'before'
    ? t('{{recurrence}}, weekends move to Friday', { recurrence: text })
    : t('{{recurrence}}, weekends move to Monday', { recurrence: text });
}
