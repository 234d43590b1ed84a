import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { AccountForecast } from '../../core/planning/calendar/forecast-balances';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { describeShortfall } from './describe-shortfall';

interface CalendarAlertsProps {
  forecasts: AccountForecast[];
  missedScheduleCount: number;
  today: CalendarDate;
}

export function CalendarAlerts({ forecasts, missedScheduleCount, today }: CalendarAlertsProps): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const shortfalls = forecasts.flatMap((forecast) => {
    const warning = describeShortfall(t, forecast, today, dateFormat);
    return warning === null || isHidden ? [] : { accountId: forecast.account.id, warning };
  });
  if (shortfalls.length === 0 && missedScheduleCount === 0) {
    return null;
  }
  return (
    <Section>
      {shortfalls.map(({ accountId, warning }) => (
        <ListRow
          key={accountId}
          title={warning}
          titleColor="negative"
          icon={ICONS.error}
          onPress={() => router.navigate({ pathname: '/forecast', params: { accountId } })}
        />
      ))}
      {missedScheduleCount > 0 && (
        <ListRow
          title={t('{{count}} missed schedules', {
            count: missedScheduleCount,
            defaultValue_one: '{{count}} missed schedule',
          })}
          titleColor="warning"
          icon={ICONS.warning}
          onPress={() => router.navigate('/schedules')}
        />
      )}
    </Section>
  );
}
