import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard } from '../../../components/charts/chart-card';
import type { ChartData, ChartSeries } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { formatDate } from '../../../core/foundation/dates/format-date';
import {
  NET_WORTH_INTERVALS,
  type NetWorthData,
  type NetWorthMeta,
  type NetWorthPoint,
} from '../../../core/reports/cards/net-worth-card';
import { VALUE_TITLES } from '../../../core/reports/custom-reports/report-titles';
import { formatIntervalKey } from '../../../core/reports/intervals';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import { AmountNoteList } from './amount-notes';
import { CardHeadline } from './card-headline';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from './card-view';
import { ReportAmountLink } from './report-amount-link';
import { ReportList } from './report-list';

export const NET_WORTH_VIEW: CardView<NetWorthMeta, NetWorthData> = {
  icon: { ios: 'chart.line.uptrend.xyaxis', material: 'show_chart' },
  hasFilter: true,
  Body: NetWorthBody,
  FullView: NetWorthFullView,
  Settings: NetWorthSettings,
};

function useNetWorthChart({ points, accounts, interval, isStacked }: NetWorthData): ChartData {
  const t = useTranslator();
  const axis = useIntervalAxis(
    points.map(({ key }) => key),
    interval,
  );
  const total: ChartSeries = { name: t('Net worth'), color: 'accent', amounts: points.map(({ netWorth }) => netWorth) };
  if (!isStacked) {
    return { type: 'line', axis, series: [total] };
  }
  // The largest accounts get the palette's distinct colors.
  const accountSeries = [...accounts]
    .sort((first, second) => Math.abs(second.balances.at(-1) ?? 0) - Math.abs(first.balances.at(-1) ?? 0))
    .map(({ name, balances }, index) => ({ name, color: index, amounts: balances }));
  return { type: 'stackedBar', axis, series: [{ ...total, color: 'text', isLine: true }, ...accountSeries] };
}

function NetWorthHeadline({ data: { points, netWorth, difference, notes } }: { data: NetWorthData }): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const [firstPoint] = points;
  if (firstPoint === undefined) {
    return <Text color="textSecondary">{t('No balances in this period')}</Text>;
  }
  const date = formatDate(t, firstPoint.period.endDate, dateFormat, 'shortMonthDayYear');
  return (
    <View>
      {points.length === 1 ? (
        <CardHeadline amount={netWorth} caption={t('Assets minus debts')} />
      ) : (
        <CardHeadline amount={netWorth} difference={difference} caption={t('since {{date}}', { date })} />
      )}
      <AmountNoteList notes={notes} />
    </View>
  );
}

function NetWorthBody({ data }: CardBodyProps<NetWorthMeta, NetWorthData>): ReactElement {
  return (
    <>
      <NetWorthHeadline data={data} />
      <ChartPreview data={useNetWorthChart(data)} />
    </>
  );
}

function NetWorthFullView({ meta, data, onChange }: CardFullViewProps<NetWorthMeta, NetWorthData>): ReactElement {
  const t = useTranslator();
  const chart = useNetWorthChart(data);
  const rows = [...data.points].reverse();
  return (
    <ReportList
      rows={rows}
      getRowKey={({ key }) => key}
      renderRow={(point, index) => <NetWorthRow data={data} point={point} previousPoint={rows[index + 1]} />}
      headings={[t('Period'), t('Net Worth')]}
      footer={t(
        'The balance at the end of each period, including off-budget and closed accounts. A transfer counts when its later side is dated.',
      )}
    >
      <IntervalControl meta={meta} onChange={onChange} />
      <ChartCard>
        <NetWorthHeadline data={data} />
        {rows.length > 0 && (
          <SeriesChart
            label={t('Net worth chart')}
            data={chart}
            details={[
              { name: t('Assets'), amounts: data.points.map(({ assets }) => assets) },
              { name: t('Debts'), amounts: data.points.map(({ debts }) => debts) },
            ]}
          />
        )}
      </ChartCard>
    </ReportList>
  );
}

interface NetWorthRowProps {
  data: NetWorthData;
  point: NetWorthPoint;
  previousPoint: NetWorthPoint | undefined;
}

function NetWorthRow({ data, point: { key, period, netWorth }, previousPoint }: NetWorthRowProps): ReactElement {
  const t = useTranslator();
  const { describeAmount } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const title = formatIntervalKey(t, key, data.interval, useDisplayPreferences().dateFormat);
  if (previousPoint === undefined) {
    return <ListRow title={title} value={<AmountText amount={netWorth} />} />;
  }
  const difference = netWorth - previousPoint.netWorth;
  return (
    <ReportAmountLink
      title={title}
      reportAmount={{ amount: difference, filter: { ...period, filters: [data.filter] } }}
      aria-label={t('{{period}}, {{netWorth}}, changed by {{difference}}', {
        period: title,
        netWorth: describeAmount(netWorth),
        difference: describeAmount(difference),
      })}
    >
      <ListRow
        title={title}
        value={
          <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
            <AmountText amount={netWorth} />
            <AmountText
              amount={difference}
              variant="caption"
              color={difference > 0 ? 'positive' : 'textSecondary'}
              showPlusSign
            />
          </View>
        }
      />
    </ReportAmountLink>
  );
}

function IntervalControl({ meta, onChange }: CardSettingsProps<NetWorthMeta>): ReactElement {
  const t = useTranslator();
  return (
    <SegmentedControl
      label={t('Interval')}
      options={NET_WORTH_INTERVALS.map((id) => ({ id, title: VALUE_TITLES.interval[id](t) }))}
      selectedId={meta.interval ?? 'Monthly'}
      onSelect={(interval) => onChange({ interval })}
    />
  );
}

function NetWorthSettings({ meta, onChange }: CardSettingsProps<NetWorthMeta>): ReactElement {
  const t = useTranslator();
  return (
    <>
      <IntervalControl meta={meta} onChange={onChange} />
      <Section>
        <SwitchRow
          title={t('Show Each Account')}
          value={meta.mode === 'stacked'}
          onValueChange={(isStacked) => onChange({ mode: isStacked ? 'stacked' : 'trend' })}
        />
      </Section>
    </>
  );
}
