import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { AccountForecast } from '../../core/planning/calendar/forecast-balances';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';

/** Returns the forecast's warning, or null when it has no shortfall. */
export function describeShortfall(
  t: Translator,
  { account: { name }, startBalance, shortfallDate }: AccountForecast,
  today: CalendarDate,
  dateFormat: DateFormat,
): string | null {
  if (shortfallDate === null) {
    return null;
  }
  if (startBalance < 0) {
    return t('{{name}} is already below zero', { name });
  }
  return shortfallDate === today
    ? t('{{name}} would go below zero today', { name })
    : t('{{name}} would go below zero on {{date}}', {
        name,
        date: formatShortDate(t, shortfallDate, today, dateFormat),
      });
}
