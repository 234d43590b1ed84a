import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MoveMoneyScreen } from '../../../features/budget/move-money/move-money-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function MoveMoneyRoute(): ReactElement {
  const t = useTranslator();
  const { month, categoryId } = useLocalSearchParams<{ month?: string; categoryId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('Move Money') }} />
      <MoveMoneyScreen month={month} categoryId={categoryId} />
    </>
  );
}
