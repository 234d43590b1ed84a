import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SpendingScreen } from '../../../../features/reports/spending-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function SpendingRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Spending') }} />
      <SpendingScreen />
    </>
  );
}
