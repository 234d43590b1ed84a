import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { AMOUNT_SCALE, type Amount } from '../../core/foundation/money/amount';
import type { SeriesColor } from '../../ui/theme/chart-palette';
import type { ChartAxis } from './chart-axis';

export interface ChartSeries {
  name: string;
  /** One amount for each point. A series that ends early is 0 afterwards, unless it `isInProgress`. */
  amounts: Amount[];
  color: SeriesColor;
  /** Draws a line, also in a bar chart. */
  isLine?: boolean;
  /** Draws a dashed line, also in a bar chart. */
  isDashed?: boolean;
  /** The series has no value yet at the points after its last amount. */
  isInProgress?: boolean;
}

export interface ChartData {
  type: 'line' | 'bar' | 'stackedBar';
  axis: ChartAxis;
  series: ChartSeries[];
  /** Present when the values are not money, such as a number of days. */
  formatValue?: (value: number) => string;
}

export interface ChartLayout {
  width: number;
  height: number;
  /** From a point's index to the x coordinate of its center. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  yTicks: Amount[];
}

/** The values between which a bar is drawn. */
export type BarExtent = [base: Amount, tip: Amount];

/** Keeps a marker at the edge inside the chart. */
const INSET = 6;
const Y_TICK_COUNT = 3;
/** On an axis of fewer major units, different ticks would have the same compact label. */
const MIN_AXIS_SPAN = 4;
const MIN_RELATIVE_AXIS_SPAN = 0.02;

export function isLineSeries({ type }: ChartData, { isLine = false, isDashed = false }: ChartSeries): boolean {
  return type === 'line' || isLine || isDashed;
}

/** Returns the value of `series` at the point `index`, or undefined when it has none yet. */
export function findSeriesValue(
  series: Pick<ChartSeries, 'amounts' | 'isInProgress'>,
  index: number,
): Amount | undefined {
  return series.amounts[index] ?? (series.isInProgress ? undefined : 0);
}

/** Lists the series that are drawn as bars. Stacked bars grow from 0, upwards if positive and downwards if negative. */
export function listBarSeries(data: ChartData): { color: SeriesColor; extents: BarExtent[] }[] {
  const positiveTotals: Amount[] = [];
  const negativeTotals: Amount[] = [];
  return data.series
    .filter((series) => !isLineSeries(data, series))
    .map(({ color, amounts }) => ({
      color,
      extents: amounts.map((amount, index) => {
        const totals = amount < 0 ? negativeTotals : positiveTotals;
        const base = data.type === 'stackedBar' ? (totals[index] ?? 0) : 0;
        totals[index] = base + amount;
        return [base, base + amount];
      }),
    }));
}

/** Returns the scales for a plot of `width` by `height`. Bars start at 0, and a line fills the height. */
export function createChartLayout(
  data: ChartData,
  width: number,
  height: number,
  { hasAxis = true } = {},
): ChartLayout {
  const values = [
    ...data.series.flatMap((series) => (isLineSeries(data, series) ? series.amounts : [])),
    ...listBarSeries(data).flatMap(({ extents }) => extents.flat()),
  ];
  const minValue = values.reduce((min, value) => Math.min(min, value), values[0] ?? 0);
  const majorUnit = data.formatValue === undefined ? AMOUNT_SCALE : 1;
  const minSpan = Math.max(MIN_AXIS_SPAN * majorUnit, Math.abs(minValue) * MIN_RELATIVE_AXIS_SPAN);
  const maxValue = values.reduce((max, value) => Math.max(max, value), minValue + minSpan);
  const exactScale = scaleLinear([minValue, maxValue], [height - INSET, INSET]);
  const yScale = hasAxis ? exactScale.nice(Y_TICK_COUNT) : exactScale;
  const { pointCount } = data.axis;
  const xScale =
    data.type === 'line'
      ? scaleLinear([0, pointCount - 1], [INSET, width - INSET])
      : scaleLinear([-0.5, pointCount - 0.5], [0, width]);
  return { width, height, xScale, yScale, yTicks: yScale.ticks(Y_TICK_COUNT) };
}
