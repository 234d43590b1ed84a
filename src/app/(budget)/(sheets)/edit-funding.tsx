import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FundingEditorScreen } from '../../../features/funding/funding-editor-screen';

export default function EditFundingRoute(): ReactElement {
  const automationId = useLocalSearchParams().automationId?.toString() ?? null;
  return (
    <>
      <Stack.Screen options={{ title: automationId === null ? 'New Automation' : 'Edit Automation' }} />
      <FundingEditorScreen key={automationId} automationId={automationId} />
    </>
  );
}
