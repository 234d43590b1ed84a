import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { MonthRange } from '../../core/domain/budget/month-range';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, type Month } from '../../core/foundation/dates/month';
import { useServices } from '../../hooks/runtime/use-services';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { MonthPicker } from './month-picker';

/** Each width fits the longest month, so that the arrows stay under the finger. */
const LONG_TITLE = { monthStyle: 'monthYear', minWidth: 148 } as const;
const SHORT_TITLE = { monthStyle: 'shortMonthYear', minWidth: 104 } as const;
/** The window width that leaves room for the long title and one header button on each side. */
const MIN_LONG_TITLE_WINDOW_WIDTH = 390;

interface MonthHeaderProps {
  month: Month;
  range: MonthRange;
  onChange: (month: Month) => void;
}

/**
 * Makes the screen's header title a month switcher. Render it in the screen's body, which then hosts the month grid:
 * Android detaches a header's views when it updates the header, and that would dismiss a modal among them.
 */
export function MonthHeader({ month, range, onChange }: MonthHeaderProps): ReactElement {
  const { haptics } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMonth(selectedMonth: Month): void {
    haptics.playFeedback('selection');
    onChange(selectedMonth);
  }

  return (
    <>
      <Stack.Screen
        options={{
          headerTitleAlign: 'center',
          headerTitle: () => (
            <MonthSwitcher
              month={month}
              range={range}
              onChange={selectMonth}
              onTitlePress={() => setIsPickerOpen(true)}
            />
          ),
        }}
      />
      {isPickerOpen && (
        <MonthPicker
          selectedMonth={month}
          range={range}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function MonthSwitcher({
  month,
  range,
  onChange,
  onTitlePress,
}: MonthHeaderProps & { onTitlePress: () => void }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { monthStyle, minWidth } = width / fontScale >= MIN_LONG_TITLE_WINDOW_WIDTH ? LONG_TITLE : SHORT_TITLE;
  return (
    <View style={styles.switcher}>
      <IconButton
        label={t('Previous month')}
        icon={ICONS.chevronBack}
        isRepeatable
        isDisabled={month <= range.firstMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        aria-label={t('{{month}}, choose month', { month: formatMonth(t, month) })}
        onPress={onTitlePress}
        style={[styles.title, { minWidth }]}
      >
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatMonth(t, month, monthStyle)}
        </Text>
        <Icon source={ICONS.chevronDown} color="accent" size={14} />
      </Touchable>
      <IconButton
        label={t('Next month')}
        icon={ICONS.chevronForward}
        isRepeatable
        isDisabled={month >= range.lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  switcher: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
