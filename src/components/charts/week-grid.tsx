import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getFirstWeekdayIndex } from '../../core/domain/preferences/get-display-preferences';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import { listCalendarWeeks } from '../../core/planning/calendar/calendar-weeks';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface WeekGridProps {
  month: Month;
  /** Limits the size of the weekday names. */
  maxFontScale: number;
  renderDay: (date: CalendarDate) => ReactElement;
}

/** Lays out the days of `month` in weeks that start on the budget's first weekday. */
export function WeekGrid({ month, maxFontScale, renderDay }: WeekGridProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const weeks = listCalendarWeeks(month, useBudgetQuery(getFirstWeekdayIndex));
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.weekday}
          >
            {formatDate(t, date, dateFormat, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: { paddingVertical: SPACING.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { flex: 1, paddingVertical: SPACING.xs, textAlign: 'center' },
}));
