import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';
import { useTheme } from './use-theme';

/** Keeps toasts above the tab bar and the Add button. */
const BOTTOM_OFFSET = 140;
const TOAST_DURATION_MS = 6000;

export function ToastHost(): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <Toaster
      position="bottom-center"
      offset={BOTTOM_OFFSET}
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      theme={colorScheme}
      toastOptions={{ style: { backgroundColor: colors.surface }, titleStyle: { color: colors.text } }}
    />
  );
}
