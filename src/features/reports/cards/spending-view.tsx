import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { ChartCard, LegendRow } from '../../../components/charts/chart-card';
import type { ChartData } from '../../../components/charts/chart-layout';
import { ChartPreview } from '../../../components/charts/chart-preview';
import { SeriesChart } from '../../../components/charts/series-chart';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { SPENDING_POINT_COUNT, type SpendingData, type SpendingMeta } from '../../../core/reports/cards/spending-card';
import { formatPeriod } from '../../../core/reports/period';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { ICONS } from '../../../ui/elements/icons';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { SPACING } from '../../../ui/theme/theme';
import { useTheme } from '../../../ui/theme/use-theme';
import { useTranslator } from '../../../ui/use-translator';
import { AmountNoteList } from './amount-notes';
import { CardHeadline } from './card-headline';
import type { CardBodyProps, CardFullViewProps, CardView } from './card-view';
import { ReportAmountRow } from './report-amount-link';
import { SpendingModeControl, SpendingSettings } from './spending-settings';

const LABELED_DAYS = [7, 14, 21];

export const SPENDING_VIEW: CardView<SpendingMeta, SpendingData> = {
  icon: ICONS.creditCard,
  hasFilter: true,
  Body: SpendingBody,
  FullView: SpendingFullView,
  Settings: SpendingSettings,
};

function getReferenceName(t: Translator, { mode, otherMonth }: SpendingData): string {
  switch (mode) {
    case 'single-month':
      return formatMonth(t, otherMonth);
    case 'budget':
      return t('Budgeted');
    case 'average':
      return t('Average');
  }
}

/** Returns the title of `data.referenceAmount`, which for a month is the compared days. */
function useReferenceTitle(data: SpendingData): string {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  return data.referencePeriod ? formatPeriod(t, data.referencePeriod, dateFormat) : getReferenceName(t, data);
}

function describeDifference(t: Translator, { mode, otherMonth, difference }: SpendingData): string {
  const month = formatMonth(t, otherMonth);
  switch (mode) {
    case 'single-month':
      return difference > 0 ? t('more than in {{month}}', { month }) : t('less than in {{month}}', { month });
    case 'budget':
      return difference > 0 ? t('more than budgeted for these days') : t('less than budgeted for these days');
    case 'average':
      return difference > 0 ? t('more than average') : t('less than average');
  }
}

function getPointTitle(t: Translator, pointIndex: number): string {
  return pointIndex === SPENDING_POINT_COUNT - 1 ? t('Whole month') : t('Through day {{day}}', { day: pointIndex + 1 });
}

function toSpendingChart(t: Translator, data: SpendingData): ChartData {
  return {
    type: 'line',
    axis: {
      pointCount: SPENDING_POINT_COUNT,
      labels: LABELED_DAYS.map((day) => ({ index: day - 1, text: String(day) })),
      getTitle: (index) => getPointTitle(t, index),
    },
    series: [
      { name: formatMonth(t, data.month), color: 'accent', amounts: data.totals, isInProgress: true },
      {
        name: getReferenceName(t, data),
        color: 'textSecondary',
        amounts: data.referenceTotals,
        isDashed: true,
        isInProgress: true,
      },
    ],
  };
}

function SpendingHeadline({ data }: { data: SpendingData }): ReactElement {
  const t = useTranslator();
  const { isHidden } = useMoneyFormatter();
  const { difference } = data;
  return (
    <CardHeadline
      amount={Math.abs(difference)}
      color={difference > 0 ? 'negative' : 'positive'}
      caption={isHidden || difference === 0 ? t('Difference') : describeDifference(t, data)}
    />
  );
}

function SpendingBody({ data }: CardBodyProps<SpendingMeta, SpendingData>): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const referenceTitle = useReferenceTitle(data);
  return (
    <>
      <SpendingHeadline data={data} />
      <ChartPreview data={toSpendingChart(t, data)} />
      <View style={{ gap: SPACING.xs }}>
        <LegendRow name={referenceTitle} amount={data.referenceAmount} color={colors.textSecondary} />
        <LegendRow name={t('Spent')} amount={data.spent.amount} color={colors.accent} />
        <AmountNoteList notes={data.notes} />
      </View>
    </>
  );
}

function SpendingFullView({ name, meta, data, onChange }: CardFullViewProps<SpendingMeta, SpendingData>): ReactElement {
  const t = useTranslator();
  const { spent, referenceAmount, referencePeriod, pointIndex } = data;
  const referenceTitle = useReferenceTitle(data);
  return (
    <ScrollScreen>
      <SpendingModeControl meta={meta} onChange={onChange} />
      <ChartCard>
        <View>
          <SpendingHeadline data={data} />
          <AmountNoteList notes={data.notes} />
        </View>
        <SeriesChart label={t('Spending chart')} data={toSpendingChart(t, data)} initialIndex={pointIndex} />
      </ChartCard>
      <Section footer={t('On-budget accounts only. Refunds and uncategorized deposits reduce spending.')}>
        <ReportAmountRow title={t('Spent')} listTitle={name} reportAmount={spent} />
        {referencePeriod ? (
          <ReportAmountRow
            title={referenceTitle}
            reportAmount={{ amount: referenceAmount, filter: { ...spent.filter, ...referencePeriod } }}
          />
        ) : (
          <ListRow title={referenceTitle} value={<AmountText amount={referenceAmount} />} />
        )}
      </Section>
    </ScrollScreen>
  );
}
