import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WelcomeScreen } from '../features/first-run/welcome-screen';

export default function WelcomeRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: '' }} />
      <WelcomeScreen />
    </>
  );
}
