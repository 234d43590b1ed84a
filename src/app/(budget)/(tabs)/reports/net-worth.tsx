import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NetWorthScreen } from '../../../../features/reports/net-worth-screen';
import { useTranslator } from '../../../../ui/use-translator';

export default function NetWorthRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Net Worth') }} />
      <NetWorthScreen />
    </>
  );
}
