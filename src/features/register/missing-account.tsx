import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';

export function MissingAccount(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Account'), headerRight: undefined }} />
      <EmptyState title={t('Account not found')} message={t('It may have been deleted on another device.')} />
    </>
  );
}
