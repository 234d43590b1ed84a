import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGroupsScreen } from '../../features/accounts/account-groups-screen';

export default function AccountGroupsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Account Groups' }} />
      <AccountGroupsScreen />
    </>
  );
}
