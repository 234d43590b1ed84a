import { scaleLinear } from 'd3-scale';
import { area, curveStepAfter } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { AccountForecast, DailyBalance } from '../../core/planning/calendar/forecast-balances';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import { useTheme } from '../../ui/theme/use-theme';

const HEIGHT = 140;
const LINE_WIDTH = 2;

/** A step chart of the balance against zero. It is decorative: the list under it has the same amounts. */
export function ForecastChart({ forecast }: { forecast: AccountForecast }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { startDate, endDate, startBalance, endBalance, dailyBalances, shortfallDate } = forecast;
  const points: DailyBalance[] = [
    { date: startDate, balance: startBalance },
    ...dailyBalances,
    { date: endDate, balance: endBalance },
  ];
  const negativePoints = points.map(({ date, balance }) => ({ date, balance: Math.min(balance, 0) }));
  const balances = points.map(({ balance }) => balance);
  const toX = scaleLinear([toDayNumber(startDate), toDayNumber(endDate)], [LINE_WIDTH, width - LINE_WIDTH]);
  const toY = scaleLinear([Math.min(0, ...balances), Math.max(0, ...balances)], [HEIGHT - LINE_WIDTH, LINE_WIDTH]);
  const createAreaPath = area<DailyBalance>()
    .curve(curveStepAfter)
    .x(({ date }) => toX(toDayNumber(date)))
    .y0(toY(0))
    .y1(({ balance }) => toY(balance));

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Path d={createAreaPath(points) ?? ''} fill={colors.accentFill} />
        {shortfallDate !== null && <Path d={createAreaPath(negativePoints) ?? ''} fill={colors.negativeFill} />}
        <Line x1={0} x2={width} y1={toY(0)} y2={toY(0)} stroke={colors.textSecondary} strokeDasharray="2 4" />
        <Path
          d={createAreaPath.lineY1()(points) ?? ''}
          fill="none"
          stroke={colors.accent}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
