import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ReorderAccountsScreen } from '../../features/accounts/reorder-accounts-screen';

export default function ReorderAccountsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Reorder' }} />
      <ReorderAccountsScreen />
    </>
  );
}
