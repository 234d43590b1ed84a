import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { isDateValue } from '../../core/domain/rules/compile-condition';

/** Null unless the route parameter is a date. */
export function parseLinkDate(parameter: unknown): CalendarDate | null {
  return isDateValue(parameter) ? parameter : null;
}
