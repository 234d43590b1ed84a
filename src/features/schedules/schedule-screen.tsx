import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReminderSection } from '../../components/accounts/reminder-section';
import { AmountText } from '../../components/amounts/amount-text';
import { MenuButton } from '../../components/pickers/menu-button';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { findScheduleDetails, type ScheduleDetails } from '../../core/domain/schedules/find-schedule-details';
import { listLinkedTransactions } from '../../core/domain/schedules/linked-transactions';
import { completeSchedule, deleteSchedule } from '../../core/domain/schedules/save-schedule';
import { findActionCategoryId } from '../../core/domain/schedules/schedule-rule';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { formatScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useForm } from '../../hooks/input/use-form';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { useToday } from '../../hooks/runtime/use-today';
import type { MenuAction } from '../../ui/controls/controls';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { toAmountForm } from './amount-form';
import { describeBlockReason, describeDates } from './describe-schedule';
import { MissingSchedule } from './missing-schedule';
import { OccurrenceCard } from './occurrence-card';

interface ScheduleScreenProps {
  scheduleId: string;
  requestedDate: CalendarDate | null;
}

export function ScheduleScreen({ scheduleId, requestedDate }: ScheduleScreenProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { submitForm } = useForm(false);
  const { runUndoableCommand } = useBudgetCommands();
  const currentDetails = useBudgetQuery(findScheduleDetails, scheduleId, { today: useToday(), requestedDate });
  // While the screen closes it keeps its content, instead of showing the following date.
  const [closingDetails, setClosingDetails] = useState<ScheduleDetails | null>(null);
  const details = closingDetails ?? currentDetails;

  if (details === null) {
    return <MissingSchedule />;
  }
  const { schedule, occurrence, blockReason } = details;
  const openEditor = (): void => router.navigate({ pathname: '/edit-schedule', params: { scheduleId } });

  function commitAndClose(description: ChangeDescription, command: (change: Change, scheduleId: string) => void): void {
    if (submitForm(() => runUndoableCommand(description, (change) => command(change, scheduleId)))) {
      setClosingDetails(details);
    }
  }

  const ruleAction: MenuAction = {
    title: t('Edit as Rule'),
    icon: ICONS.automation,
    onSelect: () => router.navigate({ pathname: '/edit-rule', params: { ruleId: schedule.ruleId } }),
  };
  const completeAction: MenuAction = {
    title: t('Complete Schedule'),
    icon: ICONS.check,
    onSelect: () => commitAndClose({ type: 'completeSchedule', title: schedule.title }, completeSchedule),
  };
  const deleteAction: MenuAction = {
    title: t('Delete Schedule'),
    icon: ICONS.delete,
    isDestructive: true,
    onSelect: () => commitAndClose({ type: 'deleteSchedule', title: schedule.title }, deleteSchedule),
  };
  const renderHeaderButtons = (): ReactElement => (
    <View style={{ flexDirection: 'row' }}>
      <IconButton label={t('Edit Schedule')} icon={ICONS.edit} onPress={openEditor} />
      <MenuButton
        label={t('Schedule actions')}
        sections={[schedule.isCompleted ? [ruleAction] : [ruleAction, completeAction], [deleteAction]]}
      />
    </View>
  );

  return (
    <>
      {schedule.postsTransaction && blockReason !== null && (
        <Banner
          tone="warning"
          icon={ICONS.warning}
          message={t('This phone doesn’t post this schedule automatically. {{reason}}', {
            reason: describeBlockReason(t, blockReason),
          })}
        />
      )}
      <ScrollScreen>
        <Stack.Screen options={{ title: formatScheduleTitle(t, schedule.title), headerRight: renderHeaderButtons }} />
        <OccurrenceCard details={details} onCommand={commitAndClose} onEdit={openEditor} />
        <ScheduleTermsSection details={details} />
        {occurrence !== null && <ReminderSection itemId={scheduleId} />}
        <LinkedTransactionsSection scheduleId={scheduleId} />
      </ScrollScreen>
    </>
  );
}

/** Shows the result of the rules when there is an occurrence. */
function ScheduleTermsSection({ details }: { details: ScheduleDetails }): ReactElement {
  const t = useTranslator();
  const { schedule, occurrence, blockReason } = details;
  const { formatAmount, maskText, isHidden } = useMoneyFormatter();
  const { dateFormat } = useDisplayPreferences();
  const hasServer = useHasServer();
  const postingText = hasServer
    ? t('Posts automatically, at the first sync on or after each date.')
    : t('Posts automatically, when you open this budget on or after each date.');
  const transaction = occurrence ?? {
    ...schedule,
    accountId: schedule.accountId ?? '',
    categoryId: findActionCategoryId(schedule.actions),
  };
  const labels = getTransactionLabels(t, transaction, useBudgetQuery(getDisplayNames));
  const { operator, magnitude, maxMagnitude } = toAmountForm(schedule.amountCondition);
  return (
    <Section
      title={describeDates(t, schedule.dateCondition.value, dateFormat)}
      footer={schedule.postsTransaction && blockReason === null ? postingText : undefined}
    >
      <ListRow title={t('Payee')} value={labels.payee} />
      <ListRow title={t('Category')} value={labels.category} />
      <ListRow title={t('Account')} value={transaction.accountId === '' ? t('None') : labels.account} />
      {operator === 'isbetween' && !isHidden && (
        <ListRow
          title={t('Range')}
          value={t('{{min}} to {{max}}', { min: formatAmount(magnitude), max: formatAmount(maxMagnitude) })}
        />
      )}
      {occurrence?.notes ? <ListRow title={t('Notes')} value={maskText(occurrence.notes)} /> : null}
    </Section>
  );
}

const TRANSACTION_COUNT = 12;

function LinkedTransactionsSection({ scheduleId }: { scheduleId: string }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const transactions = useBudgetQuery(listLinkedTransactions, scheduleId, TRANSACTION_COUNT);
  return transactions.length === 0 ? null : (
    <Section title={t('Recent Transactions')}>
      {transactions.map(({ id, date, amount }) => (
        <ListRow
          key={id}
          title={formatDate(t, date, dateFormat)}
          value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
          onPress={() => router.navigate({ pathname: '/edit-transaction', params: { transactionId: id } })}
        />
      ))}
    </Section>
  );
}
