import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FundingListScreen } from '../../features/funding/funding-list-screen';
import { useTranslator } from '../../ui/use-translator';

export default function FundingRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Funding Automation') }} />
      <FundingListScreen />
    </>
  );
}
