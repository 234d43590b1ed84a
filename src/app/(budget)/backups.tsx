import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupsScreen } from '../../features/backups/backups-screen';

export default function BackupsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Backups' }} />
      <BackupsScreen />
    </>
  );
}
