import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountListScreen } from '../../../../features/accounts/account-list-screen';

export default function AccountsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Accounts' }} />
      <AccountListScreen />
    </>
  );
}
