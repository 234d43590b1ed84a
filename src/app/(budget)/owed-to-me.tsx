import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { DebtListScreen } from '../../features/debts/debt-list-screen';
import { useTranslator } from '../../ui/use-translator';

export default function OwedToMeRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Owed to Me') }} />
      <DebtListScreen />
    </>
  );
}
