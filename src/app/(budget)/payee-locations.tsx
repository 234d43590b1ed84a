import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PayeeLocationsScreen } from '../../features/transaction-settings/payee-locations-screen';
import { useTranslator } from '../../ui/use-translator';

export default function PayeeLocationsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Payee Locations') }} />
      <PayeeLocationsScreen />
    </>
  );
}
