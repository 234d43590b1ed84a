import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WeekGrid } from '../../../components/charts/week-grid';
import type { Filter } from '../../../core/domain/filters/filter';
import type { CalendarDate } from '../../../core/foundation/dates/calendar-date';
import { formatDate } from '../../../core/foundation/dates/format-date';
import type { Month } from '../../../core/foundation/dates/month';
import type { Amount } from '../../../core/foundation/money/amount';
import type { DaySum } from '../../../core/reports/cards/card-sums';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useToday } from '../../../hooks/runtime/use-today';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { ReportAmountLink } from './report-amount-link';

const BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 34;

interface DaySumGridProps {
  month: Month;
  days: DaySum[];
  /** When present, a day opens its transactions that match it. */
  filter?: Filter;
}

/** Renders the days of `month`, each with one bar for its deposits and one for its payments. */
export function DaySumGrid({ month, days, filter }: DaySumGridProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const maxAmount = Math.max(...days.flatMap(({ inflow, outflow }) => [inflow, outflow]));

  function getBarWidth(amount: Amount = 0): number {
    // On a linear scale, one salary would reduce every other day to a dot.
    return isHidden || amount === 0 ? 0 : Math.max(BAR_HEIGHT, Math.sqrt(amount / maxAmount) * MAX_BAR_WIDTH);
  }

  function renderDay(date: CalendarDate): ReactElement {
    const day = days.find((item) => item.date === date);
    const cell = (
      <View style={[styles.cell, filter && styles.touchableCell, date === today && styles.todayCell]}>
        <Text
          variant={filter ? 'secondary' : 'caption'}
          color={day ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={[styles.inflowBar, { width: getBarWidth(day?.inflow) }]} />
        <View style={[styles.outflowBar, { width: getBarWidth(day?.outflow) }]} />
      </View>
    );
    if (day === undefined || filter === undefined) {
      return <View aria-hidden>{cell}</View>;
    }
    const title = formatDate(t, date, dateFormat, 'monthDayYear');
    return (
      <ReportAmountLink
        title={title}
        reportAmount={{ amount: day.amount, filter: { startDate: date, endDate: date, filters: [filter] } }}
        aria-label={t('{{date}}, income {{income}}, expenses {{expenses}}', {
          date: title,
          income: describeAmount(day.inflow),
          expenses: describeAmount(day.outflow),
        })}
      >
        {cell}
      </ReportAmountLink>
    );
  }

  return <WeekGrid month={month} maxFontScale={MAX_BAR_FONT_SCALE} renderDay={renderDay} />;
}

const useStyles = createStyles((colors) => ({
  cell: { alignItems: 'center', justifyContent: 'center', gap: 1, paddingBottom: SPACING.xs, borderRadius: SPACING.sm },
  touchableCell: { minHeight: MIN_TOUCH_SIZE },
  todayCell: { backgroundColor: colors.background },
  inflowBar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.positive },
  outflowBar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
