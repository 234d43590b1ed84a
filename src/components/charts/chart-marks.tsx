import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Amount } from '../../core/foundation/money/amount';
import { useChartPalette } from '../../ui/theme/chart-palette';
import {
  isLineSeries,
  listBarSeries,
  type BarExtent,
  type ChartData,
  type ChartLayout,
  type ChartSeries,
} from './chart-layout';

/** The part of a point's width that its bars cover. */
const BAR_GROUP_FRACTION = 0.7;
const MAX_BAR_STEP = 22;
const BAR_RADIUS = 3;

/** Renders the lines and bars of a chart, as children of an `Svg`. */
export function ChartMarks({ data, layout }: { data: ChartData; layout: ChartLayout }): ReactElement {
  const getColor = useChartPalette();
  const barSeries = listBarSeries(data);
  const isStacked = data.type === 'stackedBar';
  const columnCount = isStacked ? 1 : barSeries.length;
  const pointWidth = layout.xScale(1) - layout.xScale(0);
  const barStep = Math.min(MAX_BAR_STEP, (pointWidth * BAR_GROUP_FRACTION) / columnCount);
  // An area would tint the marks of another series.
  const hasArea = data.series.filter(({ isDashed }) => !isDashed).length === 1;
  return (
    <G>
      {barSeries.map(({ color, extents }, index) => (
        <G key={index} fill={getColor(color)}>
          <SeriesBars
            extents={extents}
            layout={layout}
            xOffset={((isStacked ? 0 : index) - columnCount / 2) * barStep}
            barWidth={barStep * 0.9}
            radius={isStacked ? 0 : BAR_RADIUS}
          />
        </G>
      ))}
      {data.series
        .filter((series) => isLineSeries(data, series))
        .map((series, index) => (
          <SeriesLine key={index} series={series} layout={layout} hasArea={hasArea && !series.isDashed} />
        ))}
    </G>
  );
}

interface SeriesLineProps {
  series: ChartSeries;
  layout: ChartLayout;
  hasArea: boolean;
}

function SeriesLine({ series: { amounts, color, isDashed }, layout, hasArea }: SeriesLineProps): ReactElement {
  const stroke = useChartPalette()(color);
  const { xScale, yScale } = layout;
  const lastAmount = amounts.at(-1);
  const buildArea = area<Amount>()
    .x((_, index) => xScale(index))
    .y0(yScale.copy().clamp(true)(0))
    .y1((amount) => yScale(amount))
    .curve(curveMonotoneX);
  return (
    <G>
      {hasArea && <Path d={buildArea(amounts) ?? ''} fill={stroke} fillOpacity={0.1} />}
      <Path
        d={buildArea.lineY1()(amounts) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={isDashed ? 1.5 : 2.5}
        strokeLinecap="round"
        strokeDasharray={isDashed ? [3, 5] : undefined}
      />
      {lastAmount !== undefined && (
        <Circle cx={xScale(amounts.length - 1)} cy={yScale(lastAmount)} r={3} fill={stroke} />
      )}
    </G>
  );
}

interface SeriesBarsProps {
  extents: BarExtent[];
  layout: ChartLayout;
  xOffset: number;
  barWidth: number;
  radius: number;
}

function SeriesBars({
  extents,
  layout: { xScale, yScale },
  xOffset,
  barWidth,
  radius,
}: SeriesBarsProps): ReactElement[] {
  return extents.flatMap(([base, tip], index) =>
    base === tip ? (
      []
    ) : (
      <Rect
        key={index}
        x={xScale(index) + xOffset}
        y={yScale(Math.max(base, tip))}
        width={barWidth}
        height={Math.abs(yScale(tip) - yScale(base))}
        rx={Math.min(radius, barWidth / 2)}
      />
    ),
  );
}
