import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountListActions } from '../../../../features/accounts/account-list-actions';
import { AccountListScreen } from '../../../../features/accounts/account-list-screen';

export default function AccountsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Accounts', headerRight: () => <AccountListActions /> }} />
      <AccountListScreen />
    </>
  );
}
