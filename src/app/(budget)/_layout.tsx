import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetProviders } from '../../components/budget-providers';
import { NotificationTapHandler } from '../../components/notification-tap-handler';
import { QuickActionHandler } from '../../components/quick-action-handler';
import { SHEET_OPTIONS, STACK_OPTIONS } from '../../ui/stack-options';

/** Keeps the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function BudgetLayout(): ReactElement {
  return (
    <BudgetProviders>
      <Stack screenOptions={({ route }) => (route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : STACK_OPTIONS)}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <NotificationTapHandler />
      <QuickActionHandler />
    </BudgetProviders>
  );
}
