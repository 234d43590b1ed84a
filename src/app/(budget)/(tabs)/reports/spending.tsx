import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SpendingScreen } from '../../../../features/reports/spending-screen';

export default function SpendingRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Spending' }} />
      <SpendingScreen />
    </>
  );
}
