import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CoverOverbudgetedScreen } from '../../../features/budget/move-money/cover-screens';
import { useTranslator } from '../../../ui/use-translator';

export default function CoverOverbudgetedRoute(): ReactElement {
  const t = useTranslator();
  const { month } = useLocalSearchParams<{ month?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('Overbudgeted') }} />
      <CoverOverbudgetedScreen month={month} />
    </>
  );
}
