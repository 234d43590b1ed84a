import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MonthHeader } from '../../components/pickers/month-header';
import { SyncBanner } from '../../components/status/sync-banner';
import { getMonthRange } from '../../core/domain/budget/month-range';
import { forecastBalances } from '../../core/planning/calendar/forecast-balances';
import { getCalendarMonth } from '../../core/planning/calendar/get-calendar-month';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { getDateInMonth } from '../../core/foundation/dates/get-date-in-month';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useToday } from '../../hooks/runtime/use-today';
import { ErrorText } from '../../ui/elements/error-text';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { RetainedView } from '../../ui/layout/retained-view';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SplitView } from '../../ui/layout/split-view';
import { SPACING } from '../../ui/theme/theme';
import { useWindowClass } from '../../ui/theme/use-window-class';
import { useTranslator } from '../../ui/use-translator';
import { Agenda } from './agenda';
import { CalendarAlerts } from './calendar-alerts';
import { FORECAST_DAY_COUNT } from './forecast-day-count';
import { ForecastSection } from './forecast-section';
import { MonthGrid } from './month-grid';
import { MonthTotals } from './month-totals';

export function CalendarScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const refresh = useSyncRefresh();
  const isWide = useWindowClass() === 'wide';
  const [forecastDayCount] = useSetting(FORECAST_DAY_COUNT);
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const month = getMonth(selectedDate);
  const range = useBudgetQuery(getMonthRange, getMonth(today));
  const { items, totals, missedScheduleCount } = useBudgetQuery(getCalendarMonth, month, today);
  const { data: forecasts = [], error: forecastError } = useBudgetScan(forecastBalances, today, forecastDayCount);

  function selectMonth(selectedMonth: Month): void {
    setChosenDate(selectedMonth === getMonth(today) ? null : getDateInMonth(selectedMonth, 1));
  }

  const details = (
    <>
      <Agenda selectedDate={selectedDate} today={today} items={items} />
      <ForecastSection forecasts={forecasts} />
      {forecastError && (
        <ErrorText message={t('Can’t show the forecast. {{reason}}', { reason: describeError(t, forecastError) })} />
      )}
    </>
  );
  return (
    <>
      <Stack.Screen
        options={{
          title: t('Calendar'),
          headerLeft: () => (
            <IconButton
              label={t('Go to today')}
              icon={{ ios: 'calendar.circle', material: 'today' }}
              isDisabled={selectedDate === today}
              onPress={() => setChosenDate(null)}
            />
          ),
          headerRight: () => (
            <IconButton label={t('Schedules')} icon={ICONS.list} onPress={() => router.navigate('/schedules')} />
          ),
        }}
      />
      <MonthHeader month={month} range={range} onChange={selectMonth} />
      <SyncBanner />
      <SplitView detail={<ScrollScreen>{details}</ScrollScreen>}>
        <ScrollScreen refresh={refresh}>
          <CalendarAlerts forecasts={forecasts} missedScheduleCount={missedScheduleCount} today={today} />
          <Section>
            <MonthGrid selectedDate={selectedDate} today={today} items={items} onSelect={setChosenDate} />
            <MonthTotals totals={totals} />
          </Section>
          <RetainedView isVisible={!isWide} style={{ gap: SPACING.xl }}>
            {details}
          </RetainedView>
        </ScrollScreen>
      </SplitView>
    </>
  );
}
