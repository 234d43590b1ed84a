import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CurrencyScreen } from '../../features/currency/currency-screen';
import { useTranslator } from '../../ui/use-translator';

export default function CurrencyRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Currency') }} />
      <CurrencyScreen />
    </>
  );
}
