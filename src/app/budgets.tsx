import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetPickerScreen } from '../features/budget-picker/budget-picker-screen';
import { useTranslator } from '../ui/use-translator';
import { useIsFirstRun } from '../features/first-run/use-is-first-run';

export default function BudgetsRoute(): ReactElement {
  const t = useTranslator();
  if (useIsFirstRun()) {
    return <Redirect href="/welcome" />;
  }
  return (
    <>
      <Stack.Screen options={{ title: t('Choose a Budget') }} />
      <BudgetPickerScreen />
    </>
  );
}
