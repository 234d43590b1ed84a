import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactElement } from 'react';
import { toCalendarDate, toLocalDate } from '../core/dates/calendar-date';
import type { DatePickerProps } from '../ui/controls';
import { useTheme } from '../ui/use-theme';

/** An inline calendar on iOS and a dialog on Android. */
export function NativeDatePicker({ date, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="dialog"
      value={toLocalDate(date)}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedDate) => onSelect(toCalendarDate(selectedDate))}
      onDismiss={onDismiss}
    />
  );
}
