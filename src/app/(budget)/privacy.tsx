import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { PrivacyScreen } from '../../features/privacy/privacy-screen';
import { useTranslator } from '../../ui/use-translator';

export default function PrivacyRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Privacy & App Lock') }} />
      <PrivacyScreen />
    </>
  );
}
