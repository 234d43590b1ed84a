import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CreditCardScreen } from '../../features/credit-cards/credit-card-screen';

export default function CreditCardRoute(): ReactElement {
  const accountId = String(useLocalSearchParams().accountId);
  return (
    <>
      <Stack.Screen options={{ title: 'Credit Card' }} />
      <CreditCardScreen key={accountId} accountId={accountId} />
    </>
  );
}
