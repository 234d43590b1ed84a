import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { formatCompactMoney } from '../../core/foundation/money/format-compact-money';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { Text } from '../../ui/elements/text';
import { TYPOGRAPHY } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';
import { useChartPalette } from '../../ui/theme/chart-palette';
import { findSeriesValue, isLineSeries, type ChartData, type ChartLayout } from './chart-layout';
import { ChartMarks } from './chart-marks';

export const Y_AXIS_WIDTH = 52;
const X_LABEL_WIDTH = 72;
const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;

interface ChartPlotProps {
  data: ChartData;
  layout: ChartLayout;
  selectedIndex: number;
}

/** Renders the marks of a chart with its grid, its axis labels and a marker on the selected point. */
export function ChartPlot({ data, layout, selectedIndex }: ChartPlotProps): ReactElement {
  const getColor = useChartPalette();
  const { colors } = useTheme();
  const { moneyFormat } = useDisplayPreferences();
  const { width, height, xScale, yScale, yTicks } = layout;
  const selectedX = xScale(selectedIndex);
  const markers = data.series.flatMap((series) => {
    const value = findSeriesValue(series, selectedIndex);
    return value === undefined || !isLineSeries(data, series) ? [] : { value, color: series.color };
  });
  return (
    // SVG coordinates are not mirrored in a right-to-left layout, so the labels must not be either.
    <View style={{ height: height + LABEL_HEIGHT, direction: 'ltr', opacity: width > 0 ? 1 : 0 }}>
      <Svg width={width} height={height}>
        {yTicks.map((tick) => (
          <Line key={tick} x2={width} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.separator} />
        ))}
        <Line x1={selectedX} x2={selectedX} y2={height} stroke={colors.textSecondary} strokeDasharray={[2, 3]} />
        <ChartMarks data={data} layout={layout} />
        {markers.map(({ value, color }, index) => (
          <Circle
            key={index}
            cx={selectedX}
            cy={yScale(value)}
            r={5}
            fill={getColor(color)}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {yTicks.map((tick) => (
        <AxisLabel
          key={tick}
          text={data.formatValue ? String(tick) : formatCompactMoney(tick, moneyFormat)}
          style={{ end: 0, top: yScale(tick) - LABEL_HEIGHT / 2 }}
        />
      ))}
      {data.axis.labels.map(({ index, text }) => (
        <AxisLabel
          key={index}
          text={text}
          style={{ bottom: 0, start: xScale(index) - X_LABEL_WIDTH / 2, width: X_LABEL_WIDTH, textAlign: 'center' }}
        />
      ))}
    </View>
  );
}

/**
 * Renders `text` at a fixed size, because larger labels would overlap. The legend scales with the system's text size.
 */
function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={[{ position: 'absolute' }, style]}>
      {text}
    </Text>
  );
}
