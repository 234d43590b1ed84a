import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomPanel } from './bottom-panel';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { useWindowClass } from '../theme/use-window-class';

/** Returns the space between a focused field and the keyboard, for an error or tag suggestions and a `FormPanel`. */
export function useKeyboardClearance(): number {
  return (useWindowClass() === 'compact' ? 3 : 1) * MIN_TOUCH_SIZE;
}

/**
 * A `BottomPanel` that stays above the system keyboard of a phone in portrait. In landscape it would cover the focused
 * field, and a tablet's form does not reach the bottom of the window, from which the keyboard is measured.
 */
export function FormPanel({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useWindowClass() === 'compact';
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView enabled={isCompact} offset={{ opened: bottomInset }}>
      <BottomPanel>{children}</BottomPanel>
    </KeyboardStickyView>
  );
}
