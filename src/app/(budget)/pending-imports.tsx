import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingImportsScreen } from '../../features/imports/pending-imports-screen';
import { useTranslator } from '../../ui/use-translator';

export default function PendingImportsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Pending Imports') }} />
      <PendingImportsScreen />
    </>
  );
}
