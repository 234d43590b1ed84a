import type { CalendarDate } from '../../core/dates/calendar-date';
import { describeRecurrencePattern } from '../../core/dates/describe-recurrence';
import { formatDate, getMonthDayPattern, type DateFormat } from '../../core/dates/format-date';
import type { FundingStatus } from '../../core/funding/list-funding-statuses';
import type { Amount } from '../../core/money/amount';

/** Such as "15th". Day 31 is the last day of every month. */
export function describeRunDay(runDay: number): string {
  return describeRecurrencePattern({ type: 'day', value: runDay === 31 ? -1 : runDay });
}

export function describeFundingTerms({ mode, sourceName, runDay }: FundingStatus): string {
  return `${mode === 'fixed' ? 'From' : 'Top up from'} ${sourceName ?? 'a deleted category'} on the ${describeRunDay(runDay)}`;
}

export function describeFundingRuns(
  { hasRun, movedAmount, nextRunDate }: FundingStatus,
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
  const nextRunText = `Next run ${formatDate(nextRunDate, getMonthDayPattern(dateFormat))}`;
  return hasRun ? `Moved ${formatAmount(movedAmount)} this month · ${nextRunText}` : nextRunText;
}
