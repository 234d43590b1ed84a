import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerConnectScreen } from '../features/connect/server-connect-screen';

export default function ConnectRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: '' }} />
      <ServerConnectScreen />
    </>
  );
}
