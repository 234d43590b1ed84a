import type { ReactElement, ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardClearance } from './form-panel';
import { SPACING } from './theme';
import { useReadableWidth } from './use-readable-width';

interface ScrollScreenProps {
  children: ReactNode;
  /** Extra space under the content, for a floating button. */
  bottomClearance?: number;
  /** Enables pull to refresh. */
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

/** A scrolling page of sections. It keeps the focused field above the keyboard. */
export function ScrollScreen({ children, bottomClearance = 0, refresh }: ScrollScreenProps): ReactElement {
  const readableWidth = useReadableWidth();
  const keyboardClearance = useKeyboardClearance();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg + bottomClearance;
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      refreshControl={refresh && <RefreshControl {...refresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[readableWidth, { padding: SPACING.lg, paddingBottom, gap: SPACING.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
