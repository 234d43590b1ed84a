import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NewBudgetScreen } from '../features/first-run/new-budget-screen';
import { useTranslator } from '../ui/use-translator';

export default function NewBudgetRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('New Budget') }} />
      <NewBudgetScreen />
    </>
  );
}
