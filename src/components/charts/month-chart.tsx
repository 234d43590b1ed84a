import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';
import { useTranslator } from '../../ui/use-translator';
import { createChartLayout, type ChartData, type ChartSeries } from './chart-layout';
import { ChartPlot, Y_AXIS_WIDTH } from './chart-plot';
import { HiddenChart, LegendRow } from './chart-card';
import { useChartSelection } from './use-chart-selection';

const PLOT_HEIGHT = 160;

interface MonthChartProps {
  label: string;
  data: ChartData;
  /** Amounts that only the legend shows. */
  details?: Pick<ChartSeries, 'name' | 'amounts'>[];
  /** Defaults to the last month. */
  initialIndex?: number;
}

/** Renders a chart whose legend shows the amounts of the touched month. */
export function MonthChart({ label, data, details = [], initialIndex }: MonthChartProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { colors } = useTheme();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const [width, setWidth] = useState(0);
  const layout = createChartLayout(data, Math.max(0, width - Y_AXIS_WIDTH), PLOT_HEIGHT);
  const { selectedIndex, chartProps } = useChartSelection({
    itemCount: data.months.length,
    initialIndex: initialIndex ?? data.months.length - 1,
    getIndexAt: (x) => Math.round(layout.xScale.invert(x)),
  });
  if (isHidden) {
    return <HiddenChart />;
  }
  const monthText = formatMonth(t, data.months[selectedIndex] ?? '');
  const legendRows = [
    ...data.series.map(({ name, amounts, color }) => ({
      name,
      amount: amounts[selectedIndex] ?? 0,
      color: colors[color],
    })),
    ...details.map(({ name, amounts }) => ({ name, amount: amounts[selectedIndex] ?? 0 })),
  ];
  const valueText = [monthText, ...legendRows.map(({ name, amount }) => `${name} ${describeAmount(amount)}`)].join(
    ', ',
  );
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      <View {...chartProps} aria-label={label} aria-valuetext={valueText}>
        <ChartPlot data={data} layout={layout} selectedIndex={selectedIndex} />
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="secondary" style={styles.month}>
          {monthText}
        </Text>
        {legendRows.map((row, index) => (
          <LegendRow key={index} {...row} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { gap: SPACING.md },
  legend: { gap: SPACING.xs },
  month: { fontWeight: '600' },
}));
