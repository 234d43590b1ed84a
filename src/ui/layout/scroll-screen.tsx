import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardClearance } from './form-panel';
import { SPACING } from '../theme/theme';
import { useReadableWidth } from '../theme/use-readable-width';
import { useRefreshControl, type RefreshProps } from '../lists/use-refresh-control';

interface ScrollScreenProps {
  children: ReactNode;
  /** Extra space under the content, for a floating button. */
  bottomClearance?: number;
  /** Enables pull to refresh. */
  refresh?: RefreshProps;
}

/** A scrolling page of sections. It keeps the focused field above the keyboard. */
export function ScrollScreen({ children, bottomClearance = 0, refresh = {} }: ScrollScreenProps): ReactElement {
  const readableWidth = useReadableWidth();
  const keyboardClearance = useKeyboardClearance();
  const refreshControl = useRefreshControl(refresh);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg + bottomClearance;
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[readableWidth, { padding: SPACING.lg, paddingBottom, gap: SPACING.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
