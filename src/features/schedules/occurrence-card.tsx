import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeDaysUntil,
  describeScheduleStatus,
  formatLongDate,
  formatShortDate,
} from '../../components/transactions/describe-due-date';
import { PaymentCard } from '../../components/transactions/payment-card';
import type { ScheduleDetails } from '../../core/domain/schedules/find-schedule-details';
import { postOccurrence, skipOccurrence } from '../../core/domain/schedules/post-occurrence';
import { restartSchedule } from '../../core/domain/schedules/save-schedule';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import type { StatusBadgeProps } from '../../ui/elements/status-badge';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeBlockReason, describeScheduleState } from './describe-schedule';

interface OccurrenceCardProps {
  details: ScheduleDetails;
  onCommand: (description: ChangeDescription, command: (change: Change, scheduleId: string) => void) => void;
  onEdit: () => void;
}

/** One pending date of a schedule, with the buttons that post or skip it. */
export function OccurrenceCard({
  details: { schedule, occurrence, earlierPendingDate, laterDueDate, blockReason },
  onCommand,
  onEdit,
}: OccurrenceCardProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const confirmAction = useConfirmAction();
  const today = useToday();
  const title = schedule.amountCondition.op === 'is' ? t('Amount') : t('Estimated amount');
  const accountButton = <Button variant="secondary" label={t('Choose an Account')} onPress={onEdit} />;

  if (occurrence === null) {
    return (
      <PaymentCard
        title={title}
        amount={schedule.amount}
        caption={t('No more dates')}
        status={describeScheduleState(t, schedule, today, dateFormat)}
      >
        {schedule.isCompleted ? (
          <Button
            variant="secondary"
            label={t('Restart Schedule')}
            onPress={() => onCommand({ type: 'restartSchedule', title: schedule.title }, restartSchedule)}
          />
        ) : (
          schedule.isAccountClosed && accountButton
        )}
      </PaymentCard>
    );
  }
  const { occurrenceDate } = occurrence;
  const dateText = formatShortDate(t, occurrenceDate, today, dateFormat);

  async function confirmBlockedPosting(): Promise<boolean> {
    return (
      blockReason === null ||
      // `useBudgetCommands` asks whether to reopen the account.
      blockReason.type === 'closedAccount' ||
      confirmAction({
        title: t('Post this schedule anyway?'),
        message: describeBlockReason(t, blockReason),
        confirmLabel: t('Post Anyway'),
      })
    );
  }

  async function postTransaction(transactionDate: CalendarDate): Promise<void> {
    const isConfirmed =
      earlierPendingDate === null ||
      (await confirmAction({
        title: t('Skip the earlier dates?'),
        message: t('{{earlierDate}} hasn’t been posted. The schedule will continue after {{date}}.', {
          earlierDate: formatShortDate(t, earlierPendingDate, today, dateFormat),
          date: dateText,
        }),
        confirmLabel: t('Skip and Post'),
      }));
    if (isConfirmed && (await confirmBlockedPosting())) {
      onCommand({ type: 'postSchedule', title: schedule.title }, (change, scheduleId) =>
        postOccurrence(change, scheduleId, { occurrenceDate, transactionDate }),
      );
    }
  }

  async function postToday(): Promise<void> {
    const isConfirmed =
      laterDueDate === null ||
      (await confirmAction({
        title: t('Mark the later dates as paid?'),
        message: t(
          'A transaction dated today also marks {{laterDate}} and any other date up to today as paid. To pay only this date, post it on {{date}}.',
          { laterDate: formatShortDate(t, laterDueDate, today, dateFormat), date: dateText },
        ),
        confirmLabel: t('Post Today'),
      }));
    if (isConfirmed) {
      await postTransaction(today);
    }
  }

  function skipDate(): void {
    onCommand({ type: 'skipSchedule', title: schedule.title }, (change, scheduleId) =>
      skipOccurrence(change, scheduleId, occurrenceDate),
    );
  }

  const status: StatusBadgeProps =
    occurrence.status === 'upcoming'
      ? { label: describeDaysUntil(t, occurrenceDate, today), tone: 'neutral' }
      : describeScheduleStatus(t, occurrence.status, occurrenceDate, today, dateFormat);
  const hasAccount = schedule.accountId !== null;
  const postLabel = occurrenceDate === today ? t('Post Transaction') : t('Post on {{date}}', { date: dateText });
  return (
    <PaymentCard
      title={title}
      amount={occurrence.amount}
      caption={formatLongDate(t, occurrenceDate, today, dateFormat)}
      status={status}
    >
      <View style={styles.actions}>
        {hasAccount ? <Button label={postLabel} onPress={() => postTransaction(occurrenceDate)} /> : accountButton}
        {earlierPendingDate === null && (
          <View style={styles.secondaryActions}>
            {hasAccount && occurrenceDate !== today && (
              <Button variant="secondary" label={t('Post Today')} onPress={postToday} style={styles.button} />
            )}
            <Button variant="secondary" label={t('Skip')} onPress={skipDate} style={styles.button} />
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
