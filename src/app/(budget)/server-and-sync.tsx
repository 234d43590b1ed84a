import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncStatusScreen } from '../../features/sync-status/sync-status-screen';

export default function ServerAndSyncRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Server & Sync' }} />
      <SyncStatusScreen />
    </>
  );
}
