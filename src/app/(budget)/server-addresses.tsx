import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerAddressesScreen } from '../../features/connect/server-addresses-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ServerAddressesRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Server Addresses') }} />
      <ServerAddressesScreen />
    </>
  );
}
