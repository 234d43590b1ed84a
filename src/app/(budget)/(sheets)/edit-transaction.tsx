import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTransactionScreen } from '../../../features/transaction-editor/edit-transaction-screen';

export default function EditTransactionRoute(): ReactElement {
  const { transactionId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: 'Edit Transaction' }} />
      <EditTransactionScreen transactionId={String(transactionId)} />
    </>
  );
}
