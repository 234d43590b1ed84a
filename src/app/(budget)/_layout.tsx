import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetProviders } from '../../components/app-shell/budget-providers';
import { NotificationTapHandler, QuickActionHandler } from '../../components/app-shell/notification-tap-handler';
import { CrashScreen } from '../../features/support/crash-screen';
import { SheetStack } from '../../ui/navigation/sheet-stack';

export const ErrorBoundary = CrashScreen;

/** Keeps the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function BudgetLayout(): ReactElement {
  return (
    <BudgetProviders>
      <SheetStack>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </SheetStack>
      <NotificationTapHandler />
      <QuickActionHandler />
    </BudgetProviders>
  );
}
