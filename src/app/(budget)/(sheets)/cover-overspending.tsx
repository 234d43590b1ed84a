import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CoverOverspendingScreen } from '../../../features/budget/move-money/cover-screens';
import { useTranslator } from '../../../ui/use-translator';

export default function CoverOverspendingRoute(): ReactElement {
  const t = useTranslator();
  const { month, categoryId } = useLocalSearchParams<{ month?: string; categoryId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('Cover Overspending') }} />
      <CoverOverspendingScreen month={month} categoryId={categoryId} />
    </>
  );
}
