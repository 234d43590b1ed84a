import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddTransactionScreen } from '../../../features/transaction-editor/add-transaction-screen';

export default function AddTransactionRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: 'New Transaction' }} />
      <AddTransactionScreen parameters={parameters} />
    </>
  );
}
