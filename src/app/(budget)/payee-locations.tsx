import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PayeeLocationsScreen } from '../../features/transaction-settings/payee-locations-screen';

export default function PayeeLocationsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Payee Locations' }} />
      <PayeeLocationsScreen />
    </>
  );
}
