import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getDateInMonth } from '../../foundation/dates/get-date-in-month';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import type { CardDetails } from './card-details';

export interface BillingCycle {
  startDate: CalendarDate;
  /** The last day that the statement includes. */
  closeDate: CalendarDate;
  dueDate: CalendarDate;
}

/** Returns the cycle that closes in `month`. */
export function getBillingCycle(details: CardDetails, month: Month): BillingCycle {
  const closeDate = getDateInMonth(month, details.statementDay);
  const startDate = addCalendarDays(getDateInMonth(addMonths(month, -1), details.statementDay), 1);
  return { startDate, closeDate, dueDate: getDueDate(details, closeDate) };
}

function getDueDate(details: CardDetails, closeDate: CalendarDate): CalendarDate {
  if (!('dueDay' in details)) {
    return addCalendarDays(closeDate, details.dueOffsetDays);
  }
  const dueDate = getDateInMonth(
    addMonths(getMonth(closeDate), details.dueDay > details.statementDay ? 0 : 1),
    details.dueDay,
  );
  // A short month can put both days on its last day.
  return dueDate > closeDate ? dueDate : addCalendarDays(closeDate, 1);
}

/** Returns the closing month of the cycle that includes `today`. */
export function getOpenCycleMonth({ statementDay }: CardDetails, today: CalendarDate): Month {
  const month = getMonth(today);
  return getDateInMonth(month, statementDay) >= today ? month : addMonths(month, 1);
}
