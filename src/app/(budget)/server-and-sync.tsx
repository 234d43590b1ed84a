import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncStatusScreen } from '../../features/sync-status/sync-status-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ServerAndSyncRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Server & Sync') }} />
      <SyncStatusScreen />
    </>
  );
}
