import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WidgetsScreen } from '../../features/integrations/widgets-screen';

export default function WidgetsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Widgets' }} />
      <WidgetsScreen />
    </>
  );
}
