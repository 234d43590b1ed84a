import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ForecastScreen } from '../../features/calendar/forecast-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ForecastRoute(): ReactElement {
  const t = useTranslator();
  const accountId = String(useLocalSearchParams().accountId);
  return (
    <>
      <Stack.Screen options={{ title: t('Forecast') }} />
      <ForecastScreen key={accountId} accountId={accountId} />
    </>
  );
}
