import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { DeferredLinkHandler } from '../components/app-shell/deferred-link-handler';
import { BackupFailureNotifier } from '../features/backups/backup-failure-notifier';
import { AppLockGate } from '../features/privacy/app-lock-gate';
import { CrashScreen } from '../features/support/crash-screen';
import { useRuntimeState } from '../hooks/runtime/use-runtime';
import { useIconFont } from '../ui/elements/icon';
import { NavigationThemeProvider } from '../ui/navigation/navigation-theme-provider';
import { STACK_OPTIONS } from '../ui/navigation/stack-options';

export const ErrorBoundary = CrashScreen;
/** Nested layouts inherit it, so a crashed screen leaves its header and the other screens working. */
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactElement | null {
  const isIconFontReady = useIconFont();
  const isReady = useRuntimeState((state) => state.isStarted) && isIconFontReady;
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <NavigationThemeProvider>
      <AppLockGate>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="index" options={{ headerShown: false }} />
          <Stack.Protected guard={hasOpenBudget}>
            <Stack.Screen name="(budget)" options={{ headerShown: false, animation: 'none' }} />
          </Stack.Protected>
        </Stack>
        <BackupFailureNotifier />
        <DeferredLinkHandler />
      </AppLockGate>
    </NavigationThemeProvider>
  );
}
