import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CoverOverspendingScreen } from '../../../features/budget/move-money/cover-screens';

export default function CoverOverspendingRoute(): ReactElement {
  const { month } = useLocalSearchParams<{ month?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Cover Overspending' }} />
      <CoverOverspendingScreen month={month} />
    </>
  );
}
