import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { MonthHeader } from '../../components/pickers/month-header';
import { SyncBanner } from '../../components/status/sync-banner';
import { RecurringPaymentsCard } from '../../components/transactions/recurring-payments-card';
import { isDebtKind } from '../../core/domain/accounts/account-kind';
import { getMonthRange } from '../../core/domain/budget/month-range';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import { getDateInMonth } from '../../core/foundation/dates/get-date-in-month';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { describeError } from '../../core/foundation/errors/describe-error';
import { forecastBalances, type AccountForecast } from '../../core/planning/calendar/forecast-balances';
import { getCalendarMonth, type CalendarTotals } from '../../core/planning/calendar/get-calendar-month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSyncRefresh } from '../../hooks/domain/use-sync-refresh';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { IconButton } from '../../ui/controls/icon-button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { RetainedView } from '../../ui/layout/retained-view';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { SplitView } from '../../ui/layout/split-view';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useWindowClass } from '../../ui/theme/use-window-class';
import { useTranslator } from '../../ui/use-translator';
import { Agenda } from './agenda';
import { CalendarAlerts } from './calendar-alerts';
import { FORECAST_DAY_COUNT } from './forecast-day-count';
import { MonthGrid } from './month-grid';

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
  const { data: calendar, error } = useBudgetScan(getCalendarMonth, month, today);
  const { items = [], totals, missedScheduleCount = 0 } = calendar ?? {};
  // The agenda keeps its day until the new month is read, so that it never shows an unread day as empty.
  const [agendaDate, setAgendaDate] = useState(selectedDate);
  if (calendar?.month === month && agendaDate !== selectedDate) {
    setAgendaDate(selectedDate);
  }
  const { data: forecasts = [], error: forecastError } = useBudgetScan(forecastBalances, today, forecastDayCount);

  function selectMonth(selectedMonth: Month): void {
    setChosenDate(selectedMonth === getMonth(today) ? null : getDateInMonth(selectedMonth, 1));
  }

  const details = (
    <>
      {calendar && <Agenda selectedDate={agendaDate} today={today} items={items} />}
      {error && <ErrorText message={describeError(t, error)} />}
      <RecurringPaymentsCard />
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
            {totals && <MonthTotals totals={totals} />}
          </Section>
          <RetainedView isVisible={!isWide} style={{ gap: SPACING.xl }}>
            {details}
          </RetainedView>
        </ScrollScreen>
      </SplitView>
    </>
  );
}

function MonthTotals({ totals }: { totals: CalendarTotals }): ReactElement {
  const t = useTranslator();
  return (
    <View style={useStyles().totals}>
      <AmountWithLabel label={t('Income')} amount={totals.income} color="positive" />
      <AmountWithLabel label={t('Bills')} amount={totals.bills} />
      <AmountWithLabel label={t('Left to pay')} amount={totals.unpaidBills} />
    </View>
  );
}

function ForecastSection({ forecasts }: { forecasts: AccountForecast[] }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const [firstForecast] = forecasts;
  if (firstForecast === undefined) {
    return null;
  }
  const dayCount = toDayNumber(firstForecast.endDate) - toDayNumber(firstForecast.startDate);
  return (
    <Section
      title={t('Balances in {{count}} Days', { count: dayCount, defaultValue_one: 'Balances in {{count}} Day' })}
      footer={t('From schedules and future transactions. Everyday spending isn’t included.')}
    >
      {forecasts.map(({ account, startBalance, endBalance }) => (
        <ListRow
          key={account.id}
          aria-label={t('{{name}}, {{endBalance}} in {{count}} days, {{startBalance}} today', {
            count: dayCount,
            name: account.name,
            endBalance: describeAmount(endBalance),
            startBalance: describeAmount(startBalance),
            defaultValue_one: '{{name}}, {{endBalance}} in {{count}} day, {{startBalance}} today',
          })}
          title={account.name}
          subtitle={t('{{amount}} today', { amount: formatAmount(startBalance) })}
          value={
            <AmountText amount={endBalance} color={endBalance < 0 && !isDebtKind(account.kind) ? 'negative' : 'text'} />
          }
          onPress={() => router.navigate({ pathname: '/forecast', params: { accountId: account.id } })}
        />
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
