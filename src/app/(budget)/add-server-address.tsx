import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AddServerAddressScreen } from '../../features/connect/add-server-address-screen';
import { useTranslator } from '../../ui/use-translator';

export default function AddServerAddressRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Add Address') }} />
      <AddServerAddressScreen />
    </>
  );
}
