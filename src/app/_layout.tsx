import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useRuntimeState } from '../hooks/use-runtime';
import { NavigationThemeProvider } from '../ui/navigation-theme-provider';
import { STACK_OPTIONS } from '../ui/stack-options';
import { ToastHost } from '../ui/toast-host';

export default function RootLayout(): ReactElement | null {
  const isStarted = useRuntimeState((state) => state.isStarted);
  const hasOpenBudget = useRuntimeState((state) => state.session !== null);
  useEffect(() => {
    if (isStarted) {
      SplashScreen.hide();
    }
  }, [isStarted]);

  if (!isStarted) {
    return null;
  }
  return (
    <NavigationThemeProvider>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" options={{ headerShown: false }} />
        <Stack.Protected guard={hasOpenBudget}>
          <Stack.Screen name="(budget)" options={{ headerShown: false, animation: 'none' }} />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationThemeProvider>
  );
}
