import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReorderAccountsScreen } from '../../features/accounts/reorder-accounts-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ReorderAccountsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Reorder') }} />
      <ReorderAccountsScreen />
    </>
  );
}
