import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditCardScreen } from '../../../features/reports/dashboard/card-editor-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditCardRoute(): ReactElement {
  const t = useTranslator();
  const cardId = String(useLocalSearchParams().cardId);
  return (
    <>
      <Stack.Screen options={{ title: t('Edit Card') }} />
      <EditCardScreen key={cardId} cardId={cardId} />
    </>
  );
}
