import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditTransactionScreen } from '../../../features/transaction-editor/edit-transaction-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditTransactionRoute(): ReactElement {
  const t = useTranslator();
  const { transactionId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Edit Transaction') }} />
      <EditTransactionScreen transactionId={String(transactionId)} />
    </>
  );
}
