import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getFirstWeekdayIndex } from '../../core/domain/preferences/get-display-preferences';
import { listCalendarWeeks } from '../../core/planning/calendar/calendar-weeks';
import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import { getMonth } from '../../core/foundation/dates/month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { DayCell, ItemMark, MAX_GRID_FONT_SCALE } from './day-cell';
import { describeMark } from './mark-appearance';

interface MonthGridProps {
  /** The grid shows this date's month. */
  selectedDate: CalendarDate;
  today: CalendarDate;
  items: CalendarItem[];
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({ selectedDate, today, items, onSelect }: MonthGridProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const month = getMonth(selectedDate);
  const weeks = listCalendarWeeks(month, useBudgetQuery(getFirstWeekdayIndex));
  // The arrays keep their identity, so that selecting a day renders only two cells.
  const itemsByDate = useMemo(() => Object.groupBy(items, ({ date }) => date), [items]);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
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
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  items={itemsByDate[date]}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <MarkLegend items={items} />
    </View>
  );
}

/** Explains each kind of mark among `items`. A screen reader gets the same facts from the agenda. */
function MarkLegend({ items }: { items: CalendarItem[] }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { isHidden } = useMoneyFormatter();
  const itemsByText = Map.groupBy(items, (item) => describeMark(t, item, isHidden));
  return (
    <View aria-hidden style={styles.legend}>
      {[...itemsByText].map(([text, [item]]) => (
        <View key={text} style={styles.legendEntry}>
          {item && <ItemMark item={item} />}
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  grid: { paddingVertical: SPACING.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  weekday: { flex: 1, paddingVertical: SPACING.xs, textAlign: 'center' },
}));
