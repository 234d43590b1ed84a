import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CalculatorListScreen } from '../../../../features/reports/calculator-list-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function CalculatorsRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Calculators') }} />
      <CalculatorListScreen />
    </>
  );
}
