import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetScreen } from '../../../../features/budget/budget-screen';

export default function BudgetRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Budget' }} />
      <BudgetScreen />
    </>
  );
}
