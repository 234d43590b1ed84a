import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SupportScreen } from '../features/support/support-screen';

export default function SupportRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Support & Diagnostics' }} />
      <SupportScreen />
    </>
  );
}
