import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard } from '../../../components/charts/chart-card';
import type { ChartData } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { getTransactionListHref } from '../../../components/transactions/get-transaction-list-href';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { HIDDEN_AMOUNT_TEXT } from '../../../core/foundation/money/format-money';
import {
  describeAgeTrend,
  type AgeOfMoneyData,
  type AgeOfMoneyMeta,
  type AgeOfMoneyPoint,
} from '../../../core/reports/advanced-cards/age-of-money-card';
import { formatIntervalKey } from '../../../core/reports/intervals';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { useTranslator } from '../../../ui/use-translator';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from '../cards/card-view';
import { ReportList } from '../cards/report-list';
import { DurationHeadline } from './duration-headline';

export const AGE_OF_MONEY_VIEW: CardView<AgeOfMoneyMeta, AgeOfMoneyData> = {
  icon: { ios: 'hourglass', material: 'hourglass_empty' },
  hasFilter: true,
  Body: AgeOfMoneyBody,
  FullView: AgeOfMoneyFullView,
  Settings: GranularityControl,
};

function formatDayCount(t: Translator, count: number): string {
  return t('{{count}} days', { count, defaultValue_one: '{{count}} day' });
}

function useAgeChart({ points, interval }: AgeOfMoneyData): ChartData {
  const t = useTranslator();
  return {
    type: 'line',
    axis: useIntervalAxis(
      points.map(({ key }) => key),
      interval,
    ),
    series: [{ name: t('Age of Money'), color: 'accent', amounts: points.map(({ dayCount }) => dayCount) }],
    formatValue: (dayCount) => formatDayCount(t, dayCount),
  };
}

function AgeHeadline({ data }: { data: AgeOfMoneyData }): ReactElement {
  const t = useTranslator();
  if (data.dayCount === null) {
    return <Text color="textSecondary">{t('This needs income, and spending in this period.')}</Text>;
  }
  return (
    <DurationHeadline
      duration={formatDayCount(t, data.dayCount)}
      caption={data.isIncomplete ? t('Incomplete: more was spent than received') : describeAgeTrend(t, data)}
    />
  );
}

function AgeOfMoneyBody({ data }: CardBodyProps<AgeOfMoneyMeta, AgeOfMoneyData>): ReactElement {
  const chart = useAgeChart(data);
  return (
    <>
      <AgeHeadline data={data} />
      {data.points.length > 1 && <ChartPreview data={chart} />}
    </>
  );
}

function AgeOfMoneyFullView({
  meta,
  data,
  name,
  onChange,
}: CardFullViewProps<AgeOfMoneyMeta, AgeOfMoneyData>): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat, moneyFormat } = useDisplayPreferences();
  const chart = useAgeChart(data);

  function renderPoint({ key, period, dayCount }: AgeOfMoneyPoint): ReactElement {
    const title = formatIntervalKey(t, key, data.interval, dateFormat);
    return (
      <ListRow
        title={title}
        value={<Text>{moneyFormat.isHidden ? HIDDEN_AMOUNT_TEXT : formatDayCount(t, dayCount)}</Text>}
        onPress={() => router.navigate(getTransactionListHref(title, { ...period, filters: data.filters }))}
      />
    );
  }

  return (
    <ReportList
      rows={[...data.points].reverse()}
      getRowKey={({ key }) => key}
      renderRow={renderPoint}
      headings={[t('Period'), t('Age of Money')]}
      footer={t('How long you had the money for your last 10 payments, on average. The oldest money is spent first.')}
    >
      <GranularityControl meta={meta} onChange={onChange} />
      <ChartCard>
        <AgeHeadline data={data} />
        {data.points.length > 1 && <SeriesChart label={name} data={chart} />}
      </ChartCard>
    </ReportList>
  );
}

function GranularityControl({ meta, onChange }: CardSettingsProps<AgeOfMoneyMeta>): ReactElement {
  const t = useTranslator();
  return (
    <SegmentedControl
      label={t('Interval')}
      options={[
        { id: 'daily', title: t('Daily') },
        { id: 'weekly', title: t('Weekly') },
        { id: 'monthly', title: t('Monthly') },
      ]}
      selectedId={meta.granularity ?? 'monthly'}
      onSelect={(granularity) => onChange({ granularity })}
    />
  );
}
