import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTapFilter } from './use-tap-filter';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** For a control that stays in position and counts each tap, such as a keypad key or a stepper. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every tappable element: it has the button role, shows that it is pressed or disabled, and ignores the
 * second tap of a double tap.
 */
export function Touchable({ onPress, isRepeatable, style, ...props }: TouchableProps): ReactElement {
  const acceptTap = useTapFilter(isRepeatable);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => acceptTap(event) && onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.4 }]}
    />
  );
}
