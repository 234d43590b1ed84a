import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditAccountScreen } from '../../../features/accounts/edit-account-screen';
import { NewAccountScreen } from '../../../features/accounts/new-account-screen';

export default function EditAccountRoute(): ReactElement {
  const { accountId } = useLocalSearchParams();
  const isNew = typeof accountId !== 'string';
  return (
    <>
      <Stack.Screen options={{ title: isNew ? 'New Account' : 'Edit Account' }} />
      {isNew ? <NewAccountScreen /> : <EditAccountScreen key={accountId} accountId={accountId} />}
    </>
  );
}
