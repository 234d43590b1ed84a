import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../components/pickers/menu-button';
import { ReminderSection } from '../../components/accounts/reminder-section';
import type { Change } from '../../core/storage/changes/change';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { findScheduleDetails, type ScheduleDetails } from '../../core/domain/schedules/find-schedule-details';
import { completeSchedule, deleteSchedule } from '../../core/domain/schedules/save-schedule';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Banner } from '../../ui/feedback/banner';
import type { MenuAction } from '../../ui/controls/controls';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { describePostingProblem } from './describe-schedule';
import { LinkedTransactionsSection } from './linked-transactions-section';
import { MissingSchedule } from './missing-schedule';
import { OccurrenceCard } from './occurrence-card';
import { ScheduleTermsSection } from './schedule-terms-section';

interface ScheduleScreenProps {
  scheduleId: string;
  requestedDate: CalendarDate | null;
}

export function ScheduleScreen({ scheduleId, requestedDate }: ScheduleScreenProps): ReactElement {
  const router = useRouter();
  const submitForm = useFormSubmission(false);
  const runCommand = useUndoableCommand();
  const currentDetails = useBudgetQuery(findScheduleDetails, scheduleId, { today: useToday(), requestedDate });
  // While the screen closes it keeps its content, instead of showing the following date.
  const [closingDetails, setClosingDetails] = useState<ScheduleDetails | null>(null);
  const details = closingDetails ?? currentDetails;

  if (details === null) {
    return <MissingSchedule />;
  }
  const { schedule, occurrence, postingProblem } = details;
  const openEditor = (): void => router.navigate({ pathname: '/edit-schedule', params: { scheduleId } });

  function commitAndClose(verb: string, command: (change: Change, scheduleId: string) => void): void {
    if (submitForm(() => runCommand(`${verb} ${schedule.title}`, (change) => command(change, scheduleId)))) {
      setClosingDetails(details);
    }
  }

  const ruleAction: MenuAction = {
    title: 'Edit as Rule',
    icon: ICONS.automation,
    onSelect: () => router.navigate({ pathname: '/edit-rule', params: { ruleId: schedule.ruleId } }),
  };
  const completeAction: MenuAction = {
    title: 'Complete Schedule',
    icon: ICONS.check,
    onSelect: () => commitAndClose('Completed schedule', completeSchedule),
  };
  const deleteAction: MenuAction = {
    title: 'Delete Schedule',
    icon: ICONS.delete,
    isDestructive: true,
    onSelect: () => commitAndClose('Deleted schedule', deleteSchedule),
  };
  const renderHeaderButtons = (): ReactElement => (
    <View style={{ flexDirection: 'row' }}>
      <IconButton label="Edit Schedule" icon={ICONS.edit} onPress={openEditor} />
      <MenuButton
        label="Schedule actions"
        sections={[schedule.isCompleted ? [ruleAction] : [ruleAction, completeAction], [deleteAction]]}
      />
    </View>
  );

  return (
    <>
      {schedule.postsTransaction && postingProblem !== null && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={`This phone doesn’t post this schedule automatically. ${describePostingProblem(postingProblem)}`}
        />
      )}
      <ScrollScreen>
        <Stack.Screen options={{ title: schedule.title, headerRight: renderHeaderButtons }} />
        <OccurrenceCard details={details} onCommand={commitAndClose} onEdit={openEditor} />
        <ScheduleTermsSection details={details} />
        {occurrence !== null && <ReminderSection itemId={scheduleId} />}
        <LinkedTransactionsSection scheduleId={scheduleId} />
      </ScrollScreen>
    </>
  );
}
