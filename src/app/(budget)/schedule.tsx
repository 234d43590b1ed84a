import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { parseLinkDate } from '../../features/schedules/parse-link-date';
import { ScheduleScreen } from '../../features/schedules/schedule-screen';

export default function ScheduleRoute(): ReactElement {
  const { scheduleId, date } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: 'Schedule' }} />
      <ScheduleScreen scheduleId={String(scheduleId)} requestedDate={parseLinkDate(date)} />
    </>
  );
}
