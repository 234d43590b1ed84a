import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CurrencyScreen } from '../../features/currency/currency-screen';

export default function CurrencyRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Currency' }} />
      <CurrencyScreen />
    </>
  );
}
