import { useRouter, type Href } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHART_CARD_STYLE, HiddenChart, LegendRow } from '../../components/charts/chart-card';
import { useIntervalAxis } from '../../components/charts/chart-axis';
import { ChartPreview } from '../../components/charts/chart-preview';
import type { MonthChartData } from '../../components/charts/month-chart';
import { describeError } from '../../core/foundation/errors/describe-error';
import { sumAmounts } from '../../core/foundation/money/amount';
import type { SpendingReport } from '../../core/reports/calculate-spending-report';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Touchable } from '../../ui/controls/touchable';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { listSpendingSlices, sumNetRefunds } from './report-charts';
import type { HeadlineValues } from './cards/card-headline';
import { ReportHeadline } from './report-headline';

/** Reserves the usual height, so that the cards do not jump when their reports arrive. */
const CARD_STYLE = { ...CHART_CARD_STYLE, minHeight: 188 };

const LEGEND_ROW_COUNT = 3;

interface ReportCardProps {
  title: string;
  pathname: Href;
  values: HeadlineValues | undefined;
  error: Error | null;
  /** The chart. */
  children: ReactNode;
}

export function ReportCard({ title, pathname, values, error, children }: ReportCardProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { isHidden } = useMoneyFormatter();
  return (
    <Section>
      <Touchable onPress={() => router.navigate(pathname)} style={CARD_STYLE}>
        <ReportHeadline title={title} values={values} hasChevron />
        {error && <ErrorText message={describeError(t, error)} />}
        {isHidden ? <HiddenChart /> : children}
      </Touchable>
    </Section>
  );
}

interface ChartPreviewProps {
  data: MonthChartData;
  /** Adds a legend with the sum of each series. */
  showsTotals?: boolean;
}

/** Renders a small chart without axes. */
export function MonthPreview({ data, showsTotals }: ChartPreviewProps): ReactElement {
  const getColor = useChartPalette();
  const axis = useIntervalAxis(data.months, 'Monthly');
  return (
    <View style={{ gap: SPACING.xs }}>
      <ChartPreview data={{ ...data, axis }} />
      {showsTotals &&
        data.series.map(({ name, amounts, color }, index) => (
          <LegendRow key={index} name={name} amount={sumAmounts(amounts, (amount) => amount)} color={getColor(color)} />
        ))}
    </View>
  );
}

/** Renders a stacked bar, and the names of its largest parts. */
export function SpendingPreview({ report }: { report: SpendingReport }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const getColor = useChartPalette();
  const slices = listSpendingSlices(t, report);
  return (
    <View style={styles.preview}>
      <View style={styles.bar}>
        {slices.map(({ amount }, index) => (
          <View key={index} style={{ flexGrow: amount, backgroundColor: getColor(index) }} />
        ))}
      </View>
      {slices.slice(0, LEGEND_ROW_COUNT).map((slice, index) => (
        <LegendRow key={index} {...slice} color={getColor(index)} />
      ))}
      {slices.length === 0 && (
        <Text variant="secondary" color="textSecondary">
          {sumNetRefunds(report) === 0 ? t('Nothing spent yet this month') : t('More refunded than spent this month')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { gap: SPACING.xs },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
