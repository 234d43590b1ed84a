import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { AccountForecast } from '../../core/planning/calendar/forecast-balances';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';

/** Returns the forecast's warning, or null when it has no shortfall. */
export function describeShortfall(
  { account, startBalance, shortfallDate }: AccountForecast,
  today: CalendarDate,
  dateFormat: DateFormat,
): string | null {
  if (shortfallDate === null) {
    return null;
  }
  if (startBalance < 0) {
    return `${account.name} is already below zero`;
  }
  return shortfallDate === today
    ? `${account.name} would go below zero today`
    : `${account.name} would go below zero on ${formatShortDate(shortfallDate, today, dateFormat)}`;
}
