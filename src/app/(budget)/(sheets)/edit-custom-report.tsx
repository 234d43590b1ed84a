import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditReportScreen, NewReportScreen } from '../../../features/reports/custom-reports/report-builder-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditCustomReportRoute(): ReactElement {
  const t = useTranslator();
  const { reportId, pageId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Custom Report') }} />
      {typeof reportId === 'string' ? (
        <EditReportScreen key={reportId} reportId={reportId} />
      ) : (
        <NewReportScreen pageId={typeof pageId === 'string' ? pageId : undefined} />
      )}
    </>
  );
}
