import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BankSyncScreen } from '../../features/imports/bank-sync-screen';

export default function BankSyncRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Bank Sync' }} />
      <BankSyncScreen />
    </>
  );
}
