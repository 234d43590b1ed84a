import type { ReactElement } from 'react';
import type { Month } from '../../core/foundation/dates/month';
import { useIntervalAxis } from './chart-axis';
import type { ChartData } from './chart-layout';
import { SeriesChart, type SeriesChartProps } from './series-chart';

type MonthChartData = Omit<ChartData, 'axis'> & { months: Month[] };

interface MonthChartProps extends Omit<SeriesChartProps, 'data'> {
  data: MonthChartData;
}

/** A `SeriesChart` with one point for each month. */
export function MonthChart({ data: { months, ...data }, ...chartProps }: MonthChartProps): ReactElement {
  const axis = useIntervalAxis(months, 'Monthly');
  return <SeriesChart {...chartProps} data={{ ...data, axis }} />;
}
