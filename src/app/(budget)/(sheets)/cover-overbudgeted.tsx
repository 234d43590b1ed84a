import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CoverOverbudgetedScreen } from '../../../features/budget/move-money/cover-screens';

export default function CoverOverbudgetedRoute(): ReactElement {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Overbudgeted' }} />
      <CoverOverbudgetedScreen month={month} />
    </>
  );
}
