import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { TransactionSettingsScreen } from '../../features/transaction-settings/transaction-settings-screen';

export default function TransactionSettingsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Transactions & Automation' }} />
      <TransactionSettingsScreen />
    </>
  );
}
