import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SetAmountsScreen } from '../../../features/budget/assign/set-amounts-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function SetAmountsRoute(): ReactElement {
  const t = useTranslator();
  const { month } = useLocalSearchParams<{ month?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('Set All Amounts') }} />
      <SetAmountsScreen month={month} />
    </>
  );
}
