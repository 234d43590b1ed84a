import { type } from 'arktype';
import { isCalendarDate } from './calendar-date';

/** In the order of `getWeekdayIndex`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;

const calendarDateSchema = type('string').narrow((text) => isCalendarDate(text));

const patternSchema = type({
  type: type.enumerated('day', ...WEEKDAY_CODES),
  value: '1 <= number.integer <= 31 | -31 <= number.integer <= -1',
});

const recurrenceSchema = type({
  start: calendarDateSchema,
  frequency: "'daily' | 'weekly' | 'monthly' | 'yearly'",
  'interval?': 'number.integer >= 0 | null | undefined',
  'patterns?': patternSchema.array().or('null | undefined'),
  'endMode?': "'never' | 'after_n_occurrences' | 'on_date' | null | undefined",
  'endOccurrences?': 'number.integer >= 0 | null | undefined',
  'endDate?': 'string | null | undefined',
  'skipWeekend?': 'boolean | null | undefined',
  'weekendSolveMode?': "'before' | 'after' | null | undefined",
}).narrow(({ endMode, endDate }) => endMode !== 'on_date' || !endDate || isCalendarDate(endDate));

/** The `value`th day, or the `value`th given weekday, of a month. A negative value counts from the month's end. */
export type RecurrencePattern = typeof patternSchema.infer;

/**
 * Actual's stored JSON. `patterns` apply only to the monthly frequency. `endOccurrences` and the inclusive `endDate`
 * apply only under their own `endMode`; Actual's editor stores both in every mode.
 */
export type Recurrence = typeof recurrenceSchema.infer;

export function isRecurrence(value: unknown): value is Recurrence {
  return recurrenceSchema.allows(value);
}
