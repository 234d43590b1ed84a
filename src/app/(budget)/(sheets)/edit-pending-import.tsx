import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingImportEditorScreen } from '../../../features/imports/pending-import-editor-screen';

export default function EditPendingImportRoute(): ReactElement {
  const importId = useLocalSearchParams().importId?.toString() ?? '';
  return (
    <>
      <Stack.Screen options={{ title: 'Review Import' }} />
      <PendingImportEditorScreen key={importId} importId={importId} />
    </>
  );
}
