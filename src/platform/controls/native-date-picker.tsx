import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../core/foundation/dates/calendar-date';
import type { DatePickerProps } from '../../ui/controls/controls';
import { recordSystemTap } from '../../ui/controls/use-tap-filter';
import { useTheme } from '../../ui/theme/use-theme';

/** A dialog on Android. On iOS an inline calendar, which stays open because each turn of its month wheel selects a date. */
export function NativeDatePicker({ date, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();

  function closeDialog(): void {
    recordSystemTap();
    onDismiss();
  }

  function selectDate(selectedDate: Date): void {
    onSelect(toCalendarDate(selectedDate));
    if (Platform.OS === 'android') {
      closeDialog();
    }
  }

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="dialog"
      value={toLocalDate(date)}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, selectedDate) => selectDate(selectedDate)}
      onDismiss={closeDialog}
    />
  );
}
