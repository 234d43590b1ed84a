import { formatList } from '../i18n/format-list';
import { formatDate, isDayFirst } from './format-date';
import type { Recurrence, RecurrencePattern } from './recurrence';

const UNIT_NAMES = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };

const PATTERN_TYPE_NAMES: Record<RecurrencePattern['type'], string> = {
  day: 'day',
  SU: 'Sunday',
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
};

/** Such as "Every month on the 1st". `datePattern` formats the end date and sets the order of day and month. */
export function describeRecurrence(recurrence: Recurrence, datePattern = 'MMM d, yyyy'): string {
  const { frequency, interval, endMode, endDate, endOccurrences, skipWeekend, weekendSolveMode } = recurrence;
  const unitName = UNIT_NAMES[frequency];
  const period = interval && interval > 1 ? `${interval} ${unitName}s` : unitName;
  const clauses = [`Every ${period}${describeDays(recurrence, datePattern)}`];
  if (endMode === 'on_date' && endDate) {
    clauses.push(`until ${formatDate(endDate, datePattern)}`);
  }
  if (endMode === 'after_n_occurrences' && endOccurrences) {
    clauses.push(endOccurrences === 1 ? 'once' : `${endOccurrences} times`);
  }
  if (skipWeekend) {
    clauses.push(`weekends move to ${weekendSolveMode === 'before' ? 'Friday' : 'Monday'}`);
  }
  return clauses.join(', ');
}

function describeDays({ frequency, start, patterns }: Recurrence, datePattern: string): string {
  switch (frequency) {
    case 'daily':
      return '';
    case 'weekly':
      return ` on ${formatDate(start, 'EEEE')}`;
    case 'monthly':
      return ` on the ${patterns?.length ? describePatterns(patterns) : formatDate(start, 'do')}`;
    case 'yearly':
      return ` on ${formatDate(start, isDayFirst(datePattern) ? 'do MMMM' : 'MMMM do')}`;
  }
}

function describePatterns(patterns: readonly RecurrencePattern[]): string {
  const sortedPatterns = [...patterns].sort((first, second) => estimateDay(first) - estimateDay(second));
  return formatList([...new Set(sortedPatterns.map(describeRecurrencePattern))], 'and');
}

function estimateDay({ type, value }: RecurrencePattern): number {
  const dayCount = type === 'day' ? value : value * 7;
  return value > 0 ? dayCount : 33 + dayCount;
}

/** Such as "15th", "last day" or "2nd Friday". */
export function describeRecurrencePattern({ type, value }: RecurrencePattern): string {
  const typeName = PATTERN_TYPE_NAMES[type];
  if (value < 0) {
    return value === -1 ? `last ${typeName}` : `${formatOrdinal(-value)} to last ${typeName}`;
  }
  return type === 'day' ? formatOrdinal(value) : `${formatOrdinal(value)} ${typeName}`;
}

/** `value` is from 1 to 31, so date-fns can format it as a day of January. */
function formatOrdinal(value: number): string {
  return formatDate(`2000-01-${String(value).padStart(2, '0')}`, 'do');
}
