import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { isDateValue } from '../../core/domain/rules/compile-condition';

/** Returns the route `parameter` when it is a date, and otherwise null. */
export function parseLinkDate(parameter: unknown): CalendarDate | null {
  return isDateValue(parameter) ? parameter : null;
}
