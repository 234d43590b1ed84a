import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FundingEditorScreen } from '../../../features/funding/funding-editor-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditFundingRoute(): ReactElement {
  const t = useTranslator();
  const automationId = useLocalSearchParams().automationId?.toString() ?? null;
  return (
    <>
      <Stack.Screen options={{ title: automationId === null ? t('New Automation') : t('Edit Automation') }} />
      <FundingEditorScreen key={automationId} automationId={automationId} />
    </>
  );
}
