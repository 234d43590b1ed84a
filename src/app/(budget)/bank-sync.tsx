import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BankSyncScreen } from '../../features/imports/bank-sync-screen';
import { useTranslator } from '../../ui/use-translator';

export default function BankSyncRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Bank Sync') }} />
      <BankSyncScreen />
    </>
  );
}
