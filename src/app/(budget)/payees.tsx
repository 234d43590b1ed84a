import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PayeeListScreen } from '../../features/payees/payee-list-screen';

export default function PayeesRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Payees' }} />
      <PayeeListScreen />
    </>
  );
}
