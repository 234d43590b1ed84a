import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SupportScreen } from '../features/support/support-screen';
import { useTranslator } from '../ui/use-translator';

export default function SupportRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Support & Diagnostics') }} />
      <SupportScreen />
    </>
  );
}
