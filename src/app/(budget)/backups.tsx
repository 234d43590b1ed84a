import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupsScreen } from '../../features/backups/backups-screen';
import { useTranslator } from '../../ui/use-translator';

export default function BackupsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Backups') }} />
      <BackupsScreen />
    </>
  );
}
