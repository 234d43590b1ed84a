import type { CalendarDate } from '../../core/dates/calendar-date';
import { isDateValue } from '../../core/rules/compile-condition';

/** Null unless the route parameter is a date. */
export function parseLinkDate(parameter: unknown): CalendarDate | null {
  return isDateValue(parameter) ? parameter : null;
}
