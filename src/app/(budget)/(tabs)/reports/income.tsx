import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { IncomeScreen } from '../../../../features/reports/income-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function IncomeRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Income & Spending') }} />
      <IncomeScreen />
    </>
  );
}
