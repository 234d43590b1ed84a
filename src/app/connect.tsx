import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerConnectScreen } from '../features/connect/server-connect-screen';

export default function ConnectRoute(): ReactElement {
  const { endpointIndex } = useLocalSearchParams<{ endpointIndex?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: '' }} />
      <ServerConnectScreen endpointIndex={endpointIndex === undefined ? undefined : Number(endpointIndex)} />
    </>
  );
}
