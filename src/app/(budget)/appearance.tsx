import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppearanceScreen } from '../../features/appearance/appearance-screen';
import { useTranslator } from '../../ui/use-translator';

export default function AppearanceRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Appearance') }} />
      <AppearanceScreen />
    </>
  );
}
