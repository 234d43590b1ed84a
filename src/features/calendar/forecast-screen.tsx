import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { forecastBalances, type ForecastStep } from '../../core/planning/calendar/forecast-balances';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Separator } from '../../ui/elements/separator';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';
import { FORECAST_DAY_COUNT, FORECAST_DAY_COUNTS } from './forecast-day-count';
import { ForecastSummary } from './forecast-summary';

export function ForecastScreen({ accountId }: { accountId: string }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { describeAmount } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const [dayCount, setDayCount] = useSetting(FORECAST_DAY_COUNT);
  const { data: forecasts, error } = useBudgetScan(forecastBalances, today, dayCount);
  if (forecasts === undefined) {
    return error && <EmptyState title={t('Can’t show the forecast')} message={describeError(t, error)} />;
  }
  const forecast = forecasts.find(({ account }) => account.id === accountId);
  if (forecast === undefined) {
    return <EmptyState title={t('No forecast')} message={t('Only open on-budget accounts have one.')} />;
  }
  const hasShortfall = forecast.shortfallDate !== null;

  function renderStep(step: ForecastStep): ReactElement {
    const { amount, balance } = step;
    const title = step.name ?? getTransactionLabels(t, { ...step, categoryId: null }, names).payee;
    const dateText = step.date === today ? t('Today') : formatShortDate(t, step.date, today, dateFormat);
    const balanceLabel = t('balance {{amount}}', { amount: describeAmount(balance) });
    return (
      <ListRow
        aria-label={[title, dateText, describeAmount(amount), balanceLabel].join(', ')}
        title={title}
        subtitle={dateText}
        value={
          <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
            <AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />
            <AmountText
              amount={balance}
              variant="caption"
              color={hasShortfall && balance < 0 ? 'negative' : 'textSecondary'}
            />
          </View>
        }
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: forecast.account.name }} />
      <VirtualList
        data={forecast.steps}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={{ gap: SPACING.md, padding: SPACING.lg }}>
            <SegmentedControl
              label={t('Forecast length')}
              options={listDayCountOptions(t)}
              selectedId={String(dayCount)}
              onSelect={(id) => setDayCount(Number(id))}
            />
            <ForecastSummary forecast={forecast} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('Nothing scheduled')}
            action={{ label: t('Add Schedule'), onPress: () => router.navigate('/edit-schedule') }}
          />
        }
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => renderStep(item)}
      />
    </>
  );
}

function listDayCountOptions(t: Translator): { id: string; title: string }[] {
  return FORECAST_DAY_COUNTS.map((dayCount) => ({
    id: String(dayCount),
    title: t('{{count}} Days', { count: dayCount, defaultValue_one: '{{count}} Day' }),
  }));
}
