import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConflictsScreen } from '../../features/conflicts/conflicts-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ConflictsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Conflicts') }} />
      <ConflictsScreen />
    </>
  );
}
