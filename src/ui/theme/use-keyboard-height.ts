import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height of the system keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
