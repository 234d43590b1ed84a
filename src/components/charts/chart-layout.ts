import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { formatMonth, type MonthStyle } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../core/foundation/money/amount';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { ColorRole } from '../../ui/theme/theme';

export interface ChartSeries {
  name: string;
  /** One amount for each month. A series that ends early is 0 afterwards. */
  amounts: Amount[];
  color: ColorRole;
  isDashed?: boolean;
}

export interface ChartData {
  type: 'line' | 'bar';
  months: Month[];
  series: ChartSeries[];
}

export interface ChartLayout {
  width: number;
  height: number;
  /** From a month's index to the x coordinate of its center. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  yTicks: Amount[];
}

/** Keeps a marker at the edge inside the chart. */
const INSET = 6;
const Y_TICK_COUNT = 3;
/** On a shorter axis, different ticks would have the same compact label. */
const MIN_AXIS_SPAN = 4 * AMOUNT_SCALE;
const MIN_RELATIVE_AXIS_SPAN = 0.02;

/** Returns the scales for a plot of `width` by `height`. Bars start at 0, and a line fills the height. */
export function createChartLayout({ type, months, series }: ChartData, width: number, height: number): ChartLayout {
  const amounts = [...series.flatMap((item) => item.amounts), ...(type === 'bar' ? [0] : [])];
  const minAmount = Math.min(...amounts);
  const minSpan = Math.max(MIN_AXIS_SPAN, Math.abs(minAmount) * MIN_RELATIVE_AXIS_SPAN);
  const maxAmount = Math.max(...amounts, minAmount + minSpan);
  const yScale = scaleLinear([minAmount, maxAmount], [height - INSET, INSET]).nice(Y_TICK_COUNT);
  const xScale =
    type === 'bar'
      ? scaleLinear([-0.5, months.length - 0.5], [0, width])
      : scaleLinear([0, months.length - 1], [INSET, width - INSET]);
  return { width, height, xScale, yScale, yTicks: yScale.ticks(Y_TICK_COUNT) };
}

/** Returns labels for as many of `months` as fit on a small screen. */
export function listMonthLabels(t: Translator, months: Month[]): { index: number; text: string }[] {
  const { style, maxCount } = getLabelFormat(months.length);
  const candidates = months
    .map((month, index) => ({ month, index }))
    .filter(({ month }) => style !== 'year' || month.endsWith('-01'));
  const step = Math.ceil(candidates.length / maxCount);
  return candidates
    .filter((_, position) => position % step === Math.floor(step / 2))
    .map(({ month, index }) => ({ index, text: style === 'year' ? month.slice(0, 4) : formatMonth(t, month, style) }));
}

function getLabelFormat(monthCount: number): { style: MonthStyle | 'year'; maxCount: number } {
  if (monthCount <= 13) {
    return { style: 'shortMonth', maxCount: 6 };
  }
  return monthCount <= 30 ? { style: 'shortMonthYear', maxCount: 3 } : { style: 'year', maxCount: 5 };
}
