import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PrivacyScreen } from '../../features/privacy/privacy-screen';

export default function PrivacyRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Privacy & App Lock' }} />
      <PrivacyScreen />
    </>
  );
}
