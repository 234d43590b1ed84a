import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BudgetPickerScreen } from '../features/budget-picker/budget-picker-screen';

export default function BudgetsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Choose a Budget' }} />
      <BudgetPickerScreen />
    </>
  );
}
