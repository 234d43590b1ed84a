import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrencePattern } from '../../core/foundation/dates/describe-recurrence';
import { formatDate, formatMonth, type DateFormat } from '../../core/foundation/dates/format-date';
import { addMonths, getMonth } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import type { FundingStatus } from '../../core/planning/funding/list-funding-statuses';

/** Returns text such as "15th". A `runDay` of 31 stands for the last day of every month. */
export function describeRunDay(t: Translator, runDay: number): string {
  return describeRecurrencePattern(t, { type: 'day', value: runDay === 31 ? -1 : runDay });
}

export function describeFundingTerms(t: Translator, { mode, sourceName, runDay }: FundingStatus): string {
  const values = { name: sourceName ?? t('a deleted category'), day: describeRunDay(t, runDay) };
  return mode === 'fixed'
    ? t('From {{name}} on the {{day}}', values)
    : t('Top up from {{name}} on the {{day}}', values);
}

export function describeFundingRuns(
  t: Translator,
  { hasRun, movedAmount, catchUpAmount, nextRunDate }: FundingStatus,
  today: CalendarDate,
  dateFormat: DateFormat,
  formatAmount: (amount: Amount) => string,
): string {
  if (nextRunDate === null) {
    return t('Paused until you choose another category');
  }
  if (nextRunDate <= today) {
    return t('Due now');
  }
  const monthName = formatMonth(t, getMonth(today), 'month');
  const previousMonthName = formatMonth(t, addMonths(getMonth(today), -1), 'month');
  return [
    catchUpAmount > 0 &&
      t('Moved {{amount}} in {{month}} for {{previousMonth}}', {
        amount: formatAmount(catchUpAmount),
        month: monthName,
        previousMonth: previousMonthName,
      }),
    hasRun && t('Moved {{amount}} in {{month}}', { amount: formatAmount(movedAmount), month: monthName }),
    t('Next run {{date}}', { date: formatDate(t, nextRunDate, dateFormat, 'shortMonthDay') }),
  ]
    .filter(Boolean)
    .join(' · ');
}
