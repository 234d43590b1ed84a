import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ForecastScreen } from '../../features/calendar/forecast-screen';

export default function ForecastRoute(): ReactElement {
  const accountId = String(useLocalSearchParams().accountId);
  return (
    <>
      <Stack.Screen options={{ title: 'Forecast' }} />
      <ForecastScreen key={accountId} accountId={accountId} />
    </>
  );
}
