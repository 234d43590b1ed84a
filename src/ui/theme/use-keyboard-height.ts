import { useKeyboardState } from 'react-native-keyboard-controller';

/** 0 while the system keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
