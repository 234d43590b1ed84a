import { useRef, type ReactElement } from 'react';
import { Platform, Switch, type GestureResponderEvent } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useTapFilter } from '../controls/use-tap-filter';
import { useTheme } from '../theme/use-theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const acceptTap = useTapFilter();
  const isTapRejectedRef = useRef(false);

  // The change event has no position, so the touch that precedes it decides.
  function handleTouchStart(event: GestureResponderEvent): void {
    isTapRejectedRef.current = !acceptTap(event);
  }

  function handleValueChange(newValue: boolean): void {
    if (!isTapRejectedRef.current) {
      onValueChange(newValue);
    }
    isTapRejectedRef.current = false;
  }

  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          // `Switch` does not translate `aria-label` into the native prop.
          accessibilityLabel={rowProps.title}
          value={value}
          onTouchStart={handleTouchStart}
          onValueChange={handleValueChange}
          thumbColor={Platform.select({ android: value ? colors.accent : colors.textSecondary })}
          trackColor={{ true: colors.accent, false: colors.separator }}
        />
      }
    />
  );
}
