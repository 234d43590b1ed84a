import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeRecurrencePattern } from '../../core/foundation/dates/describe-recurrence';
import { formatDate, formatMonth, getMonthDayPattern, type DateFormat } from '../../core/foundation/dates/format-date';
import { addMonths, getMonth } from '../../core/foundation/dates/month';
import type { FundingStatus } from '../../core/planning/funding/list-funding-statuses';
import type { Amount } from '../../core/foundation/money/amount';

/** Such as "15th". Day 31 is the last day of every month. */
export function describeRunDay(runDay: number): string {
  return describeRecurrencePattern({ type: 'day', value: runDay === 31 ? -1 : runDay });
}

export function describeFundingTerms({ mode, sourceName, runDay }: FundingStatus): string {
  return `${mode === 'fixed' ? 'From' : 'Top up from'} ${sourceName ?? 'a deleted category'} on the ${describeRunDay(runDay)}`;
}

export function describeFundingRuns(
  { hasRun, movedAmount, catchUpAmount, nextRunDate }: FundingStatus,
  today: CalendarDate,
  dateFormat: DateFormat,
  formatAmount: (amount: Amount) => string,
): string {
  if (nextRunDate === null) {
    return 'Paused until you choose another category';
  }
  if (nextRunDate <= today) {
    return 'Runs after the next sync';
  }
  const monthName = formatMonth(getMonth(today), 'MMMM');
  const previousMonthName = formatMonth(addMonths(getMonth(today), -1), 'MMMM');
  return [
    catchUpAmount > 0 && `Moved ${formatAmount(catchUpAmount)} in ${monthName} for ${previousMonthName}`,
    hasRun && `Moved ${formatAmount(movedAmount)} in ${monthName}`,
    `Next run ${formatDate(nextRunDate, getMonthDayPattern(dateFormat))}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
