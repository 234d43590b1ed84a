import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationSettingsScreen } from '../../features/integrations/notification-settings-screen';
import { useTranslator } from '../../ui/use-translator';

export default function NotificationSettingsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Notifications') }} />
      <NotificationSettingsScreen />
    </>
  );
}
