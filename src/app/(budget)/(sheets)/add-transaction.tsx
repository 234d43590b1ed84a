import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TransactionEditorScreen } from '../../../features/transaction-editor/transaction-editor-screen';

export default function AddTransactionRoute(): ReactElement {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'New Transaction' }} />
      <TransactionEditorScreen accountId={accountId} />
    </>
  );
}
