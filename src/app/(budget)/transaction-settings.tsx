import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { TransactionSettingsScreen } from '../../features/transaction-settings/transaction-settings-screen';
import { useTranslator } from '../../ui/use-translator';

export default function TransactionSettingsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Transactions & Automation') }} />
      <TransactionSettingsScreen />
    </>
  );
}
