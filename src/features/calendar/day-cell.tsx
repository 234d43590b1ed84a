import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';
import { useTranslator } from '../../ui/use-translator';
import { getMarkColor, getMarkShape, isOverdue } from './mark-appearance';

/** Seven columns cannot grow with the text. The agenda has the same content at any size. */
export const MAX_GRID_FONT_SCALE = 1.3;

const MAX_MARK_COUNT = 3;
const CONTENT_WIDTH = 40;

const MARK_SIZE = 6;

/** A triangle needs a wider base than a dot to look as large. */
const TRIANGLE_WIDTH = 8;

interface DayCellProps {
  date: CalendarDate;
  items?: CalendarItem[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  items = [],
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const overdueCount = items.filter(isOverdue).length;
  const label = [
    formatDate(t, date, dateFormat, 'weekdayMonthDay'),
    isToday && t('today'),
    items.length > 0 && t('{{count}} items', { count: items.length, defaultValue_one: '{{count}} item' }),
    overdueCount > 0 && t('{{count}} missed', { count: overdueCount, defaultValue_one: '{{count}} missed' }),
  ];
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.content, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isToday || isSelected ? 'headline' : 'body'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
        <View style={styles.marks}>
          {items.slice(0, MAX_MARK_COUNT).map((item) => (
            <ItemMark key={item.id} item={item} isSelected={isSelected} />
          ))}
        </View>
      </View>
    </Touchable>
  );
});

/** Renders the symbol of one item in the month grid. It is hollow once paid. */
export function ItemMark({ item, isSelected = false }: { item: CalendarItem; isSelected?: boolean }): ReactElement {
  const styles = useStyles();
  const { isHidden } = useMoneyFormatter();
  const color = useTheme().colors[isSelected ? 'onAccent' : getMarkColor(item, isHidden)];
  const shape = getMarkShape(item, isHidden);
  const isPaid = item.status === 'paid';
  if (shape === 'triangle') {
    return (
      <Svg width={TRIANGLE_WIDTH} height={MARK_SIZE} viewBox="0 0 8 6">
        <Polygon points="4,0.5 7.5,5.5 0.5,5.5" fill={isPaid ? 'none' : color} stroke={color} strokeLinejoin="round" />
      </Svg>
    );
  }
  return <View style={[styles[shape], isPaid ? { borderWidth: 1, borderColor: color } : { backgroundColor: color }]} />;
}

const useStyles = createStyles((colors) => ({
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  content: {
    width: CONTENT_WIDTH,
    alignItems: 'center',
    gap: 1,
    paddingTop: 6,
    paddingBottom: 5,
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.accentFill },
  selected: { backgroundColor: colors.accent },
  marks: { height: MARK_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: RADIUS.pill },
  rectangle: { width: MARK_SIZE * 1.75, height: MARK_SIZE, borderRadius: 1 },
  diamond: { width: MARK_SIZE, height: MARK_SIZE, transform: [{ rotate: '45deg' }] },
}));
