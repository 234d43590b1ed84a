import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { CalendarItem } from '../../core/planning/calendar/get-calendar-month';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';
import { getMarkColor, getMarkShape } from './mark-appearance';

export const MARK_SIZE = 6;

/** A triangle needs a wider base than a dot to look as large. */
const TRIANGLE_WIDTH = 8;

/** The symbol of one item in the month grid. It is hollow once paid. */
export function ItemMark({ item, isSelected }: { item: CalendarItem; isSelected: boolean }): ReactElement {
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

const useStyles = createStyles(() => ({
  dot: { width: MARK_SIZE, borderRadius: RADIUS.pill },
  rectangle: { width: MARK_SIZE * 1.75, borderRadius: 1 },
  diamond: { width: MARK_SIZE, transform: [{ rotate: '45deg' }] },
}));
