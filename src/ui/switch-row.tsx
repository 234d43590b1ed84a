import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './use-theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={Platform.select({ android: value ? colors.accent : colors.textSecondary })}
          trackColor={{ true: colors.accent, false: colors.separator }}
        />
      }
    />
  );
}
