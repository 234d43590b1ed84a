import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetScreen } from '../../../../features/budget/budget-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function BudgetRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Budget') }} />
      <BudgetScreen />
    </>
  );
}
