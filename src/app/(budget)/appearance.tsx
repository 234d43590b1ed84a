import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppearanceScreen } from '../../features/appearance/appearance-screen';

export default function AppearanceRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Appearance' }} />
      <AppearanceScreen />
    </>
  );
}
