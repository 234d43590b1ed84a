import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../../features/history/history-screen';
import { useTranslator } from '../../ui/use-translator';

export default function HistoryRoute(): ReactElement {
  const t = useTranslator();
  const { view } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('History') }} />
      <HistoryScreen startsWithUnseen={view === 'new'} />
    </>
  );
}
