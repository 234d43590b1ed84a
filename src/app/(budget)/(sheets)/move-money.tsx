import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveMoneyScreen } from '../../../features/budget/move-money/move-money-screen';

export default function MoveMoneyRoute(): ReactElement {
  const { month, categoryId } = useLocalSearchParams<{ month?: string; categoryId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: 'Move Money' }} />
      <MoveMoneyScreen month={month} categoryId={categoryId} />
    </>
  );
}
