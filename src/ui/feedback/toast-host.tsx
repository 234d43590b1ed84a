import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';
import { COLORS } from '../theme/theme';
import { useKeyboardHeight } from '../theme/use-keyboard-height';
import { ColorSchemeContext, useTheme } from '../theme/use-theme';

/** Keeps toasts above the Add button or a selection bar, and the tab bar under it, which is taller on Android. */
const BOTTOM_OFFSET = Platform.OS === 'android' ? 204 : 180;
/** Keeps toasts above a `FormPanel` that is docked to the keyboard. */
const KEYBOARD_OFFSET = 72;
const DEFAULT_DURATION_MS = 6000;

/** Renders toasts in the opposite color scheme, so that they stand out from the cards under them. */
export function ToastHost(): ReactElement {
  const colorScheme = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  const colors = COLORS[colorScheme];
  const durationMs = useToastDuration();
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardHeight();
  return (
    <ColorSchemeContext value={colorScheme}>
      <Toaster
        position="bottom-center"
        offset={Math.max(bottomInset + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
        duration={durationMs}
        closeButton={durationMs === Infinity}
        visibleToasts={1}
        theme={colorScheme}
        ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
        toastOptions={{ style: { backgroundColor: colors.surface }, titleStyle: { color: colors.text } }}
      />
    </ColorSchemeContext>
  );
}

/** Replaces the library's overlay, which is modal for VoiceOver and would hide the screen while a toast is shown. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

function useToastDuration(): number {
  const [durationMs, setDurationMs] = useState(DEFAULT_DURATION_MS);
  useEffect(() => {
    // When the system cannot report its accessibility settings, the default stays.
    const updateDuration = (): void => void readToastDuration().then(setDurationMs, () => undefined);
    updateDuration();
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', updateDuration);
    return () => subscription.remove();
  }, []);
  return durationMs;
}

/** Returns the duration in ms: infinite with a screen reader, and at least Android's "Time to take action". */
async function readToastDuration(): Promise<number> {
  const recommendedDurationMs = await AccessibilityInfo.getRecommendedTimeoutMillis(DEFAULT_DURATION_MS);
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return hasScreenReader ? Infinity : Math.max(DEFAULT_DURATION_MS, recommendedDurationMs);
}
