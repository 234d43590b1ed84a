import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditAccountScreen } from '../../../features/accounts/edit-account-screen';
import { NewAccountScreen } from '../../../features/accounts/new-account-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditAccountRoute(): ReactElement {
  const t = useTranslator();
  const { accountId } = useLocalSearchParams();
  const isNew = typeof accountId !== 'string';
  return (
    <>
      <Stack.Screen options={{ title: isNew ? t('New Account') : t('Edit Account') }} />
      {isNew ? <NewAccountScreen /> : <EditAccountScreen key={accountId} accountId={accountId} />}
    </>
  );
}
