import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SetAmountsScreen } from '../../../features/budget/assign/set-amounts-screen';

export default function SetAmountsRoute(): ReactElement {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Set All Amounts' }} />
      <SetAmountsScreen month={month} />
    </>
  );
}
