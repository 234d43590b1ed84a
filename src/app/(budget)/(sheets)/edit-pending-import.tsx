import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PendingImportEditorScreen } from '../../../features/imports/pending-import-editor-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditPendingImportRoute(): ReactElement {
  const t = useTranslator();
  const importId = useLocalSearchParams().importId?.toString() ?? '';
  return (
    <>
      <Stack.Screen options={{ title: t('Review Import') }} />
      <PendingImportEditorScreen key={importId} importId={importId} />
    </>
  );
}
