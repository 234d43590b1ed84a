import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Amount } from '../../core/foundation/money/amount';
import { useTheme } from '../../ui/theme/use-theme';
import type { ChartData, ChartLayout, ChartSeries } from './chart-layout';

/** The part of a month's width that its bars cover. */
const BAR_GROUP_FRACTION = 0.7;
const MAX_BAR_STEP = 22;
const BAR_RADIUS = 3;

interface SeriesProps {
  series: ChartSeries;
  layout: ChartLayout;
}

/** Renders the lines or bars of a chart, as children of an `Svg`. */
export function ChartMarks({ data, layout }: { data: ChartData; layout: ChartLayout }): ReactElement {
  const seriesCount = data.series.length;
  const monthWidth = layout.xScale(1) - layout.xScale(0);
  const barStep = Math.min(MAX_BAR_STEP, (monthWidth * BAR_GROUP_FRACTION) / seriesCount);
  return (
    <G>
      {data.series.map((series, index) =>
        data.type === 'line' ? (
          <SeriesLine key={index} series={series} layout={layout} />
        ) : (
          <SeriesBars
            key={index}
            series={series}
            layout={layout}
            xOffset={(index - seriesCount / 2) * barStep}
            barWidth={barStep * 0.9}
          />
        ),
      )}
    </G>
  );
}

function SeriesLine({ series: { amounts, color, isDashed }, layout }: SeriesProps): ReactElement {
  const stroke = useTheme().colors[color];
  const { xScale, yScale } = layout;
  const buildArea = area<Amount>()
    .x((_, index) => xScale(index))
    .y0(yScale.copy().clamp(true)(0))
    .y1((amount) => yScale(amount))
    .curve(curveMonotoneX);
  return (
    <G>
      {!isDashed && <Path d={buildArea(amounts) ?? ''} fill={stroke} fillOpacity={0.1} />}
      <Path
        d={buildArea.lineY1()(amounts) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={isDashed ? 1.5 : 2.5}
        strokeLinecap="round"
        strokeDasharray={isDashed ? [3, 5] : undefined}
      />
      <Circle cx={xScale(amounts.length - 1)} cy={yScale(amounts.at(-1) ?? 0)} r={3} fill={stroke} />
    </G>
  );
}

function SeriesBars({
  series,
  layout: { xScale, yScale },
  xOffset,
  barWidth,
}: SeriesProps & { xOffset: number; barWidth: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G fill={colors[series.color]}>
      {series.amounts.map((amount, index) => (
        <Rect
          key={index}
          x={xScale(index) + xOffset}
          y={yScale(Math.max(0, amount))}
          width={barWidth}
          height={Math.abs(yScale(amount) - yScale(0))}
          rx={Math.min(BAR_RADIUS, barWidth / 2)}
        />
      ))}
    </G>
  );
}
