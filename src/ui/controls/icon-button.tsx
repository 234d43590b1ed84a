import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon, type IconSource } from '../elements/icon';
import { MIN_TOUCH_SIZE, type ColorRole } from '../theme/theme';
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
  isRepeatable?: boolean;
}

export function IconButton({ label, icon, color = 'accent', isDisabled, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} disabled={isDisabled} style={ICON_BUTTON_STYLE}>
      <Icon source={icon} color={color} />
    </Touchable>
  );
}
