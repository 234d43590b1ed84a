import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationSettingsScreen } from '../../features/integrations/notification-settings-screen';

export default function NotificationSettingsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Notifications' }} />
      <NotificationSettingsScreen />
    </>
  );
}
