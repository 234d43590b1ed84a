import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseLinkDate } from '../../../features/schedules/parse-link-date';
import { ScheduleEditorScreen } from '../../../features/schedules/schedule-editor-screen';
import { useToday } from '../../../hooks/runtime/use-today';
import { useTranslator } from '../../../ui/use-translator';

export default function EditScheduleRoute(): ReactElement {
  const t = useTranslator();
  const { scheduleId, transactionId, date } = useLocalSearchParams();
  const today = useToday();
  const source = {
    scheduleId: scheduleId ? String(scheduleId) : null,
    transactionId: transactionId ? String(transactionId) : null,
    startDate: parseLinkDate(date) ?? today,
  };
  return (
    <>
      <Stack.Screen options={{ title: scheduleId ? t('Edit Schedule') : t('New Schedule') }} />
      {/* A link can change the parameters of this route while it is open. */}
      <ScheduleEditorScreen key={source.scheduleId ?? source.transactionId} source={source} />
    </>
  );
}
