import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { WeekGrid } from '../../components/charts/week-grid';
import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { getMonth } from '../../core/foundation/dates/month';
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
  // The arrays keep their identity, so that selecting a day renders only two cells.
  const itemsByDate = useMemo(() => Object.groupBy(items, ({ date }) => date), [items]);
  return (
    <View>
      <WeekGrid
        month={getMonth(selectedDate)}
        maxFontScale={MAX_GRID_FONT_SCALE}
        renderDay={(date) => (
          <DayCell
            date={date}
            items={itemsByDate[date]}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        )}
      />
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
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
