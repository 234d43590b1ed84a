import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountText } from '../../../components/amounts/amount-text';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard, LegendRow } from '../../../components/charts/chart-card';
import type { ChartData } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { listAccounts } from '../../../core/domain/accounts/list-accounts';
import { findPayee } from '../../../core/domain/payees/payee-queries';
import { formatDate } from '../../../core/foundation/dates/format-date';
import {
  describeUnknownForecast,
  findLowestIndex,
  type BalanceForecastData,
  type BalanceForecastMeta,
  type ForecastLine,
} from '../../../core/reports/advanced-cards/balance-forecast-card';
import type { ForecastOccurrence } from '../../../core/reports/advanced-cards/list-forecast-occurrences';
import { formatIntervalKey } from '../../../core/reports/intervals';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useChartPalette } from '../../../ui/theme/chart-palette';
import { useTranslator } from '../../../ui/use-translator';
import { CardHeadline } from '../cards/card-headline';
import type { CardBodyProps, CardFullViewProps, CardView } from '../cards/card-view';
import { ReportAmountRow } from '../cards/report-amount-link';
import { ReportList } from '../cards/report-list';
import { BalanceForecastSettings, ForecastIntervalControl } from './balance-forecast-settings';

export const BALANCE_FORECAST_VIEW: CardView<BalanceForecastMeta, BalanceForecastData> = {
  icon: { ios: 'calendar.badge.clock', material: 'event_upcoming' },
  hasFilter: true,
  Body: ForecastBody,
  FullView: ForecastFullView,
  Settings: BalanceForecastSettings,
};

function useForecastChart({ keys, interval, lines }: BalanceForecastData): ChartData {
  return {
    type: 'line',
    axis: useIntervalAxis(keys, interval),
    series: lines.map(({ name, balances }, index) => ({ name, color: index, amounts: balances })),
  };
}

function ForecastHeadline({
  data: { keys, interval },
  line,
}: {
  data: BalanceForecastData;
  line: ForecastLine;
}): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount } = useMoneyFormatter();
  const endBalance = line.balances.at(-1);
  const lowestIndex = findLowestIndex(line);
  const lowestKey = keys[lowestIndex];
  if (endBalance === undefined || lowestKey === undefined) {
    return <Text color="textSecondary">{t('No balances in this period')}</Text>;
  }
  return (
    <CardHeadline
      amount={endBalance}
      color={endBalance < 0 ? 'negative' : undefined}
      caption={t('At the end · Lowest {{amount}} ({{period}})', {
        amount: formatAmount(line.balances[lowestIndex] ?? 0),
        period: formatIntervalKey(t, lowestKey, interval, dateFormat),
      })}
    />
  );
}

function ForecastBody({ data }: CardBodyProps<BalanceForecastMeta, BalanceForecastData>): ReactElement {
  const t = useTranslator();
  const getColor = useChartPalette();
  const chart = useForecastChart(data);
  const [firstLine] = data.lines;
  if (firstLine === undefined) {
    return (
      <Text variant="secondary" color="textSecondary">
        {describeUnknownForecast(t)}
      </Text>
    );
  }
  return (
    <>
      {data.isComparison ? (
        data.lines.map(({ name, balances }, index) => (
          <LegendRow key={index} name={name} amount={balances.at(-1) ?? 0} color={getColor(index)} />
        ))
      ) : (
        <ForecastHeadline data={data} line={firstLine} />
      )}
      <ChartPreview data={chart} />
    </>
  );
}

function ForecastFullView({
  meta,
  data,
  name,
  onChange,
}: CardFullViewProps<BalanceForecastMeta, BalanceForecastData>): ReactElement {
  const t = useTranslator();
  const chart = useForecastChart(data);
  const [lineIndex, setLineIndex] = useState(0);
  const line = data.lines[lineIndex] ?? data.lines[0];
  if (line === undefined) {
    return <EmptyState title={t('Can’t show this report')} message={describeUnknownForecast(t)} />;
  }
  return (
    <ReportList
      rows={line.occurrences}
      getRowKey={({ id }) => id}
      renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
      headings={[t('Scheduled'), t('Amount')]}
      footer={t('As in Actual, this card leaves out overdue dates. The Calendar’s forecast includes them.')}
    >
      {!data.isFromBudget && <ForecastIntervalControl meta={meta} onChange={onChange} />}
      <ChartCard>
        <ForecastHeadline data={data} line={line} />
        {data.keys.length > 0 && <SeriesChart label={name} data={chart} />}
      </ChartCard>
      {line.recorded && (
        <Section>
          {data.isComparison && (
            <ChoiceRow
              title={t('Show')}
              options={data.lines.map((item, index) => ({ id: index, title: item.name }))}
              selectedId={lineIndex}
              onSelect={setLineIndex}
            />
          )}
          <ReportAmountRow title={t('Already Entered')} listTitle={name} reportAmount={line.recorded} />
        </Section>
      )}
    </ReportList>
  );
}

function OccurrenceRow({ occurrence }: { occurrence: ForecastOccurrence }): ReactElement {
  const { scheduleId, name, payeeId, accountId, date, amount } = occurrence;
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const payee = useBudgetQuery(findPayee, payeeId);
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  return (
    <ListRow
      title={name ?? payee?.name ?? t('Schedule')}
      subtitle={[formatDate(t, date, dateFormat, 'shortMonthDayYear'), account?.name].filter(Boolean).join(' · ')}
      value={<AmountText amount={amount} color={amount > 0 ? 'positive' : undefined} showPlusSign />}
      onPress={() => router.navigate({ pathname: '/schedule', params: { scheduleId } })}
    />
  );
}
