import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard, LegendRow } from '../../../components/charts/chart-card';
import type { ChartData } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { DonutChart, DonutRing } from '../../../components/charts/donut-chart';
import { SeriesChart } from '../../../components/charts/series-chart';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import type { Translator } from '../../../core/foundation/i18n/translator';
import {
  calculateAverage,
  type CustomReportResult,
  type ReportInterval,
} from '../../../core/reports/custom-reports/calculate-custom-report';
import { hasOneSidedNets, type CustomReport } from '../../../core/reports/custom-reports/custom-report';
import {
  describeReportRejection,
  type CustomReportData,
  type CustomReportMeta,
} from '../../../core/reports/custom-reports/custom-report-card';
import { VALUE_TITLES } from '../../../core/reports/custom-reports/report-titles';
import { formatIntervalKey, type IntervalKey } from '../../../core/reports/intervals';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useChartPalette } from '../../../ui/theme/chart-palette';
import { SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';
import { CardHeadline } from '../cards/card-headline';
import type { CardBodyProps, CardFullViewProps, CardView } from '../cards/card-view';
import { getMaxMagnitude, RankedBarPreview, RankedRow } from '../cards/ranked-bar';
import { ReportAmountRow } from '../cards/report-amount-link';
import { ReportList } from '../cards/report-list';
import { sortByName } from '../cards/sort-by-name';
import { listReportRows, listReportSeries, listReportSlices, toShownAmount, type ReportRow } from './report-rows';

const PREVIEW_DONUT_SIZE = 104;

export const CUSTOM_REPORT_VIEW: CardView<CustomReportMeta, CustomReportData> = {
  icon: { ios: 'chart.pie', material: 'pie_chart' },
  Body: CustomReportBody,
  FullView: CustomReportFullView,
  getEditorPath: (target) => ({
    pathname: '/edit-custom-report',
    params: 'pageId' in target ? { pageId: target.pageId } : { reportId: target.meta.id },
  }),
};

interface ResultProps {
  result: CustomReportResult;
}

function CustomReportBody({ data }: CardBodyProps<CustomReportMeta, CustomReportData>): ReactElement {
  const t = useTranslator();
  return data.period === null ? (
    <Text variant="secondary" color="textSecondary">
      {describeReportRejection(t, data.rejection)}
    </Text>
  ) : (
    <ReportSummary result={data} />
  );
}

function CustomReportFullView({ data }: CardFullViewProps<CustomReportMeta, CustomReportData>): ReactElement {
  const t = useTranslator();
  return data.period === null ? (
    <EmptyState title={t('Can’t show this report')} message={describeReportRejection(t, data.rejection)} />
  ) : (
    <ReportDetails result={data} />
  );
}

/** Bars and tables of totals have no chart, because their rows are bars. */
function getChartKind({ report, buckets, intervals }: CustomReportResult): 'donut' | 'time' | 'none' {
  if (buckets.length === 0 || intervals.length === 0) {
    return 'none';
  }
  if (report.graphType === 'DonutGraph') {
    return 'donut';
  }
  return report.mode === 'time' || report.grouping === 'Interval' ? 'time' : 'none';
}

function TimeChart({ result, isPreview = false }: ResultProps & { isPreview?: boolean }): ReactElement {
  const t = useTranslator();
  const { name, mode, graphType, interval } = result.report;
  const barType = mode === 'time' ? 'stackedBar' : 'bar';
  const chart: ChartData = {
    type: graphType === 'LineGraph' || graphType === 'AreaGraph' ? 'line' : barType,
    axis: useIntervalAxis(
      result.intervals.map(({ key }) => key),
      interval,
    ),
    series: listReportSeries(t, result),
  };
  return isPreview ? <ChartPreview data={chart} /> : <SeriesChart label={name} data={chart} />;
}

function TotalHeadline({ result: { report, buckets, total } }: ResultProps): ReactElement {
  const t = useTranslator();
  return buckets.length === 0 && total === 0 ? (
    <Text color="textSecondary">{t('Nothing in this period')}</Text>
  ) : (
    <CardHeadline amount={toShownAmount(total, report)} caption={VALUE_TITLES.balanceType[report.balanceType](t)} />
  );
}

/** Renders a report's total and a small chart, without any control. */
export function ReportSummary({ result }: ResultProps): ReactElement {
  // Above rows that do not add up to it, the total would look wrong.
  const isTotalOmitted = hasOneSidedNets(result.report) && result.buckets.length > 0 && getChartKind(result) !== 'time';
  return (
    <>
      {!isTotalOmitted && <TotalHeadline result={result} />}
      {getChartKind(result) === 'time' ? (
        <TimeChart result={result} isPreview />
      ) : (
        result.buckets.length > 0 && <RowsPreview result={result} />
      )}
    </>
  );
}

function useReportRows(result: CustomReportResult, interval?: ReportInterval): ReportRow[] {
  const t = useTranslator();
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  const buckets = moneyFormat.isHidden
    ? sortByName(result.buckets).map((bucket) => ({ ...bucket, children: sortByName(bucket.children) }))
    : result.buckets;
  return listReportRows(t, { ...result, buckets }, dateFormat, interval);
}

function RowsPreview({ result }: ResultProps): ReactElement {
  const t = useTranslator();
  const getColor = useChartPalette();
  const isLargeText = useIsLargeText();
  const { isHidden } = useMoneyFormatter();
  const rows = useReportRows(result);
  if (getChartKind(result) !== 'donut' || isHidden || isLargeText) {
    return <RankedBarPreview items={rows.filter(({ isNested }) => !isNested)} />;
  }
  const slices = listReportSlices(t, rows);
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: SPACING.md }}>
      <DonutRing slices={slices} size={PREVIEW_DONUT_SIZE} />
      <View style={{ flex: 1 }}>
        {slices.map((slice, index) => (
          <LegendRow key={index} {...slice} color={getColor(index)} />
        ))}
      </View>
    </View>
  );
}

function ReportDetails({ result }: ResultProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const [intervalKey, setIntervalKey] = useState<IntervalKey | null>(null);
  const { report, intervals } = result;
  const hasCells = report.grouping !== 'Interval' && intervals.length > 1;
  const interval = hasCells && report.mode === 'time' ? intervals.find(({ key }) => key === intervalKey) : undefined;
  const rows = useReportRows(result, interval);
  const maxMagnitude = getMaxMagnitude(rows);
  const chartKind = getChartKind(result);
  return (
    <ReportList
      rows={report.grouping === 'Interval' ? [...rows].reverse() : rows}
      getRowKey={({ id }) => id}
      renderRow={({ filter, average, ...row }) => (
        <RankedRow
          {...row}
          maxMagnitude={maxMagnitude}
          caption={hasCells && !interval ? t('Average {{amount}}', { amount: formatAmount(average) }) : undefined}
          createFilter={filter ? () => filter : undefined}
        />
      )}
      headings={[VALUE_TITLES.grouping[report.grouping](t), VALUE_TITLES.balanceType[report.balanceType](t)]}
      footer={getFootnote(t, report)}
    >
      {(chartKind !== 'none' || rows.length === 0) && (
        <ChartCard>
          <TotalHeadline result={result} />
          {chartKind === 'time' && <TimeChart result={result} />}
          {chartKind === 'donut' && !isHidden && <DonutChart label={report.name} slices={listReportSlices(t, rows)} />}
        </ChartCard>
      )}
      <Section>
        {hasCells && report.mode === 'time' && (
          <ChoiceRow
            title={t('Period')}
            options={[
              { id: null, title: t('All') },
              ...intervals
                .map(({ key }) => ({ id: key, title: formatIntervalKey(t, key, report.interval, dateFormat) }))
                .reverse(),
            ]}
            selectedId={interval?.key ?? null}
            onSelect={setIntervalKey}
          />
        )}
        <TotalRow result={result} interval={interval} />
        {intervals.length > 1 && !interval && (
          <ListRow
            title={t('Average')}
            subtitle={VALUE_TITLES.interval[report.interval](t)}
            value={<AmountText amount={toShownAmount(calculateAverage(result.total, result), report)} />}
          />
        )}
      </Section>
    </ReportList>
  );
}

function TotalRow({ result, interval }: ResultProps & { interval: ReportInterval | undefined }): ReactElement {
  const t = useTranslator();
  const { report, filters } = result;
  const amount = toShownAmount(interval?.amount ?? result.total, report);
  return report.balanceType === 'Budgeted' ? (
    <ListRow title={t('Total')} value={<AmountText amount={amount} />} />
  ) : (
    <ReportAmountRow
      title={t('Total')}
      listTitle={report.name}
      reportAmount={{ amount, filter: { ...(interval ?? result).period, filters } }}
    />
  );
}

/** Explains the rule by which a total is most likely to differ from what the user expects. */
function getFootnote(t: Translator, { balanceType, grouping }: CustomReport): string {
  if (hasOneSidedNets({ balanceType })) {
    return t(
      'Each row is its own net amount. The total adds up the net amounts of the intervals, so it can differ from the rows.',
    );
  }
  if (grouping === 'Tag') {
    return t('A split line counts only under the tags in its own notes.');
  }
  if (grouping === 'Payee') {
    return t('Transactions without a payee are left out.');
  }
  return balanceType === 'Payment' ? t('Refunds don’t reduce these amounts.') : '';
}
