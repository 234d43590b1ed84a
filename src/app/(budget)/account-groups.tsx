import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGroupsScreen } from '../../features/accounts/account-groups-screen';
import { useTranslator } from '../../ui/use-translator';

export default function AccountGroupsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Account Groups') }} />
      <AccountGroupsScreen />
    </>
  );
}
