import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PayeeListScreen } from '../../features/payees/payee-list-screen';
import { useTranslator } from '../../ui/use-translator';

export default function PayeesRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Payees') }} />
      <PayeeListScreen />
    </>
  );
}
