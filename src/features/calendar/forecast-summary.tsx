import { scaleLinear } from 'd3-scale';
import { area, curveStepAfter } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { AmountWithLabel } from '../../components/amounts/amount-with-label';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import type { AccountForecast, DailyBalance } from '../../core/planning/calendar/forecast-balances';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTheme } from '../../ui/theme/use-theme';
import { useTranslator } from '../../ui/use-translator';
import { describeShortfall } from './describe-shortfall';

const CHART_HEIGHT = 140;
const LINE_WIDTH = 2;

export function ForecastSummary({ forecast }: { forecast: AccountForecast }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const { startDate, endDate, startBalance, endBalance } = forecast;
  const warning = describeShortfall(t, forecast, startDate, dateFormat);
  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <View style={styles.balances}>
          <AmountWithLabel label={t('Today')} amount={startBalance} variant="title" />
          <AmountWithLabel
            label={formatShortDate(t, endDate, startDate, dateFormat)}
            amount={endBalance}
            variant="title"
            style={isLargeText ? undefined : styles.endBalance}
          />
        </View>
        {!isHidden && forecast.steps.length > 0 && <ForecastChart forecast={forecast} />}
      </View>
      {!isHidden && warning !== null && <Banner tone="negative" icon={ICONS.error} message={warning} />}
    </View>
  );
}

/** Renders a step chart of the balance against zero. It is decorative: the list under it has the same amounts. */
function ForecastChart({ forecast }: { forecast: AccountForecast }): ReactElement {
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
  const xScale = scaleLinear([toDayNumber(startDate), toDayNumber(endDate)], [LINE_WIDTH, width - LINE_WIDTH]);
  const yScale = scaleLinear(
    [Math.min(0, ...balances), Math.max(0, ...balances)],
    [CHART_HEIGHT - LINE_WIDTH, LINE_WIDTH],
  );
  const createAreaPath = area<DailyBalance>()
    .curve(curveStepAfter)
    .x(({ date }) => xScale(toDayNumber(date)))
    .y0(yScale(0))
    .y1(({ balance }) => yScale(balance));

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={createAreaPath(points) ?? ''} fill={colors.accentFill} />
        {shortfallDate !== null && <Path d={createAreaPath(negativePoints) ?? ''} fill={colors.negativeFill} />}
        <Line x1={0} x2={width} y1={yScale(0)} y2={yScale(0)} stroke={colors.textSecondary} strokeDasharray="2 4" />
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

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  balances: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  endBalance: { alignItems: 'flex-end' },
}));
