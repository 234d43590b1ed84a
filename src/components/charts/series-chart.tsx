import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { createChartLayout, findSeriesValue, type ChartData, type ChartSeries } from './chart-layout';
import { ChartPlot, Y_AXIS_WIDTH } from './chart-plot';
import { HiddenChart, LegendRow } from './chart-card';
import { useChartSelection } from './use-chart-selection';

const PLOT_HEIGHT = 160;

export interface SeriesChartProps {
  label: string;
  data: ChartData;
  /** Amounts that only the legend shows. */
  details?: Pick<ChartSeries, 'name' | 'amounts'>[];
  /** Defaults to the last point. */
  initialIndex?: number;
}

/** Renders a chart whose legend shows the amounts of the touched point. */
export function SeriesChart({ label, data, details = [], initialIndex }: SeriesChartProps): ReactElement {
  const styles = useStyles();
  const getColor = useChartPalette();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const [width, setWidth] = useState(0);
  const layout = createChartLayout(data, Math.max(0, width - Y_AXIS_WIDTH), PLOT_HEIGHT);
  const { selectedIndex, chartProps } = useChartSelection({
    itemCount: data.axis.pointCount,
    initialIndex: initialIndex ?? data.axis.pointCount - 1,
    getIndexAt: (x) => Math.round(layout.xScale.invert(x)),
  });
  if (isHidden) {
    return <HiddenChart />;
  }
  const title = data.axis.getTitle(selectedIndex);
  const legendRows = [
    ...data.series.map((series) => ({ ...series, color: getColor(series.color) })),
    ...details,
  ].flatMap((series) => {
    const amount = findSeriesValue(series, selectedIndex);
    return amount === undefined ? [] : { ...series, amount };
  });
  const describeValue = data.formatValue ?? describeAmount;
  const valueText = [title, ...legendRows.map(({ name, amount }) => `${name} ${describeValue(amount)}`)].join(', ');
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      <View {...chartProps} aria-label={label} aria-valuetext={valueText}>
        <ChartPlot data={data} layout={layout} selectedIndex={selectedIndex} />
      </View>
      <View aria-hidden style={styles.legend}>
        <Text variant="secondary" style={styles.title}>
          {title}
        </Text>
        {legendRows.map((row, index) => (
          <LegendRow key={index} {...row} formatValue={data.formatValue} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { gap: SPACING.md },
  legend: { gap: SPACING.xs },
  title: { fontWeight: '600' },
}));
