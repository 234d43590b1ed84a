import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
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
        <Path
          key={index}
          fill={getColor(color)}
          d={buildBarPath(extents, layout, {
            xOffset: ((isStacked ? 0 : index) - columnCount / 2) * barStep,
            width: barStep * 0.9,
            maxRadius: isStacked ? 0 : BAR_RADIUS,
          })}
        />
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

interface BarShape {
  /** From a point's center to the left edge of its bar. */
  xOffset: number;
  width: number;
  maxRadius: number;
}

/** Returns one path of rounded rectangles. A daily series can have thousands of bars, too many for a view each. */
function buildBarPath(
  extents: BarExtent[],
  { xScale, yScale }: ChartLayout,
  { xOffset, width, maxRadius }: BarShape,
): string {
  return extents
    .map(([base, tip], index) => {
      const left = xScale(index) + xOffset;
      const right = left + width;
      const top = yScale(Math.max(base, tip));
      const bottom = yScale(Math.min(base, tip));
      const radius = Math.min(maxRadius, width / 2, (bottom - top) / 2);
      if (radius === 0) {
        return `M${left},${top}H${right}V${bottom}H${left}Z`;
      }
      return [
        `M${left},${top + radius}Q${left},${top} ${left + radius},${top}`,
        `H${right - radius}Q${right},${top} ${right},${top + radius}`,
        `V${bottom - radius}Q${right},${bottom} ${right - radius},${bottom}`,
        `H${left + radius}Q${left},${bottom} ${left},${bottom - radius}Z`,
      ].join('');
    })
    .join('');
}
