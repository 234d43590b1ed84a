import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseLinkDate } from '../../features/schedules/parse-link-date';
import { ScheduleScreen } from '../../features/schedules/schedule-screen';
import { useTranslator } from '../../ui/use-translator';

export default function ScheduleRoute(): ReactElement {
  const t = useTranslator();
  const { scheduleId, date } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Schedule') }} />
      <ScheduleScreen scheduleId={String(scheduleId)} requestedDate={parseLinkDate(date)} />
    </>
  );
}
