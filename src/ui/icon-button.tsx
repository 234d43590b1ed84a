import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon';
import { MIN_TOUCH_SIZE, type ColorRole } from './theme';
import { Touchable } from './touchable';

export const ICON_BUTTON_STYLE: ViewStyle = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
};

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color = 'accent', isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={ICON_BUTTON_STYLE}>
      <Icon source={icon} color={color} />
    </Touchable>
  );
}
