import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeDaysUntil,
  describeScheduleStatus,
  formatLongDate,
  formatShortDate,
} from '../../components/transactions/describe-due-date';
import { PaymentCard } from '../../components/transactions/payment-card';
import type { Change } from '../../core/storage/changes/change';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { ScheduleDetails } from '../../core/domain/schedules/find-schedule-details';
import { postOccurrence, skipOccurrence } from '../../core/domain/schedules/post-occurrence';
import { restartSchedule } from '../../core/domain/schedules/save-schedule';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';
import { SPACING } from '../../ui/theme/theme';
import { describePostingProblem, describeScheduleState } from './describe-schedule';

interface OccurrenceCardProps {
  details: ScheduleDetails;
  /** `verb` precedes the schedule's title in History. */
  onCommand: (verb: string, command: (change: Change, scheduleId: string) => void) => void;
  onEdit: () => void;
}

/** One pending date of a schedule, with the buttons that post or skip it. */
export function OccurrenceCard({
  details: { schedule, occurrence, earlierPendingDate, laterDueDate, postingProblem },
  onCommand,
  onEdit,
}: OccurrenceCardProps): ReactElement {
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const { confirmAction } = useServices().controls;
  const today = useToday();
  const title = schedule.amountCondition.op === 'is' ? 'Amount' : 'Estimated amount';
  const accountButton = <Button variant="secondary" label="Choose an Account" onPress={onEdit} />;

  if (occurrence === null) {
    return (
      <PaymentCard
        title={title}
        amount={schedule.amount}
        caption="No more dates"
        status={describeScheduleState(schedule, today, dateFormat)}
      >
        {schedule.isCompleted ? (
          <Button
            variant="secondary"
            label="Restart Schedule"
            onPress={() => onCommand('Restarted schedule', restartSchedule)}
          />
        ) : (
          schedule.isAccountClosed && accountButton
        )}
      </PaymentCard>
    );
  }
  const { occurrenceDate } = occurrence;

  async function confirmPostingProblem(): Promise<boolean> {
    return (
      postingProblem === null ||
      // `useBudgetCommand` asks whether to reopen the account.
      postingProblem.type === 'closedAccount' ||
      confirmAction({
        title: 'Post this schedule anyway?',
        message: describePostingProblem(postingProblem),
        confirmLabel: 'Post Anyway',
      })
    );
  }

  async function postTransaction(transactionDate: CalendarDate): Promise<void> {
    const isConfirmed =
      earlierPendingDate === null ||
      (await confirmAction({
        title: 'Skip the earlier dates?',
        message: `${formatShortDate(earlierPendingDate, today, dateFormat)} hasn’t been posted. The schedule will continue after ${formatShortDate(occurrenceDate, today, dateFormat)}.`,
        confirmLabel: 'Skip and Post',
      }));
    if (isConfirmed && (await confirmPostingProblem())) {
      onCommand('Posted', (change, scheduleId) =>
        postOccurrence(change, scheduleId, { occurrenceDate, transactionDate }),
      );
    }
  }

  async function postToday(): Promise<void> {
    const isConfirmed =
      laterDueDate === null ||
      (await confirmAction({
        title: 'Mark the later dates as paid?',
        message: `A transaction dated today also marks ${formatShortDate(laterDueDate, today, dateFormat)} and any other date up to today as paid. To pay only this date, post it on ${formatShortDate(occurrenceDate, today, dateFormat)}.`,
        confirmLabel: 'Post Today',
      }));
    if (isConfirmed) {
      await postTransaction(today);
    }
  }

  function skipDate(): void {
    onCommand('Skipped', (change, scheduleId) => skipOccurrence(change, scheduleId, occurrenceDate));
  }

  const status: StatusBadgeProps =
    occurrence.status === 'upcoming'
      ? { label: describeDaysUntil(occurrenceDate, today), tone: 'neutral' }
      : describeScheduleStatus(occurrence.status, occurrenceDate, today, dateFormat);
  const hasAccount = schedule.accountId !== null;
  const postLabel =
    occurrenceDate === today ? 'Post Transaction' : `Post on ${formatShortDate(occurrenceDate, today, dateFormat)}`;
  return (
    <PaymentCard
      title={title}
      amount={occurrence.amount}
      caption={formatLongDate(occurrenceDate, today, dateFormat)}
      status={status}
    >
      <View style={styles.actions}>
        {hasAccount ? <Button label={postLabel} onPress={() => postTransaction(occurrenceDate)} /> : accountButton}
        {earlierPendingDate === null && (
          <View style={styles.secondaryActions}>
            {hasAccount && occurrenceDate !== today && (
              <Button variant="secondary" label="Post Today" onPress={postToday} style={styles.button} />
            )}
            <Button variant="secondary" label="Skip" onPress={skipDate} style={styles.button} />
          </View>
        )}
      </View>
    </PaymentCard>
  );
}

const useStyles = createStyles(() => ({
  actions: { gap: SPACING.sm },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
}));
