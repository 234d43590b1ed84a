import { Stack, useRoute } from 'expo-router';
import type { ReactElement } from 'react';
import { AddTransactionScreen } from '../../../features/transaction-editor/add-transaction-screen';
import type { LinkParameters } from '../../../features/transaction-editor/parse-transaction-link';
import { useTranslator } from '../../../ui/use-translator';

export default function AddTransactionRoute(): ReactElement {
  const t = useTranslator();
  // `useLocalSearchParams` would decode the values a second time, and turn "%20" in the notes into a space.
  const parameters = useRoute().params as LinkParameters | undefined;
  return (
    <>
      <Stack.Screen options={{ title: t('New Transaction') }} />
      <AddTransactionScreen parameters={parameters} />
    </>
  );
}
