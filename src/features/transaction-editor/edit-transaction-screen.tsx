import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ItemHistoryRow } from '../../components/history/item-history-row';
import { MenuButton } from '../../components/pickers/menu-button';
import { measureCategoryImpact } from '../../core/domain/budget/measure-category-impact';
import { rollOverOwedAmounts } from '../../core/domain/debts/debt-commands';
import { deleteTransactionAndRestoreDates } from '../../core/domain/schedules/restore-prepaid-dates';
import { saveEditedTransaction } from '../../core/domain/transactions/save-transaction';
import { isCalendarDate, type CalendarDate } from '../../core/foundation/dates/calendar-date';
import { getMonth } from '../../core/foundation/dates/month';
import { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { isLiveRow } from '../../core/storage/database/is-live-row';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useForm } from '../../hooks/input/use-form';
import { Button } from '../../ui/controls/button';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { useImpactToast } from './impact-toast';
import { loadSavedTransaction, type SavedTransaction } from './load-saved-transaction';
import { TransactionEditor } from './transaction-editor';
import { toTransactionDraft, type FormEdits, type TransactionForm } from './transaction-form';

export function EditTransactionScreen({ transactionId }: { transactionId: string }): ReactElement {
  const t = useTranslator();
  // A sync must not change the fields while the user edits them.
  const [initial] = useState(useBudgetQuery(loadSavedTransaction, transactionId));
  if (initial === null) {
    return <EmptyState title={t('Transaction not found')} message={t('It was deleted, perhaps on another device.')} />;
  }
  return <SavedTransactionEditor initial={initial} />;
}

function SavedTransactionEditor({ initial }: { initial: SavedTransaction }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const confirmAction = useConfirmAction();
  const { maskText } = useMoneyFormatter();
  const transactionId = initial.transaction.id;
  const current = useBudgetQuery(loadSavedTransaction, transactionId);
  const { transaction, counterparts } = current ?? initial;
  const [edits, setEdits] = useState<FormEdits>({});
  const form = { ...initial.form, ...edits };
  const hasUnsavedInput = JSON.stringify(form) !== JSON.stringify(initial.form);
  const { runCommand } = useBudgetCommands();
  const { submitForm } = useForm(hasUnsavedInput);
  const showImpactToast = useImpactToast();
  const storedDates = [transaction, ...counterparts].map(({ date }) => date);
  const isTransfer = transaction.transferId !== null;
  const scheduleId = transaction.scheduleId ?? '';
  const hasSchedule = useBudgetQuery(isLiveRow, 'schedules', scheduleId);
  const reconciledTitle = isTransfer ? t('This transfer is reconciled') : t('This transaction is reconciled');
  const deletedText = isTransfer ? t('This transfer was deleted') : t('This transaction was deleted');

  /** Commits `command` and closes the form. `dates` are those of the rows that it writes, before and after. */
  function submitCommand(
    description: ChangeDescription,
    dates: CalendarDate[],
    command: (change: Change) => void,
  ): void {
    const months = dates.filter(isCalendarDate).map(getMonth);
    const committedChange = submitForm(() =>
      runCommand(
        description,
        (change) => measureCategoryImpact(change, months, () => command(change)),
        (confirmedChange) => {
          submitForm(() => confirmedChange);
          showImpactToast(description, confirmedChange);
        },
      ),
    );
    showImpactToast(description, committedChange);
  }

  async function confirmIfReconciled(action: 'save' | 'delete'): Promise<boolean> {
    if (![transaction, ...counterparts].some(({ isReconciled }) => isReconciled)) {
      return true;
    }
    return confirmAction({
      title: transaction.isReconciled ? reconciledTitle : t('The other side of this transfer is reconciled'),
      message: t('After this change, the account may no longer match its statement.'),
      confirmLabel: action === 'delete' ? t('Delete') : t('Save'),
      isDestructive: action === 'delete',
    });
  }

  async function saveChanges(savedForm: TransactionForm): Promise<void> {
    if (!hasUnsavedInput || (await confirmIfReconciled('save'))) {
      submitCommand(
        { type: isTransfer ? 'editTransfer' : 'editTransaction' },
        [...storedDates, savedForm.date],
        (change) => {
          const draft = toTransactionDraft(savedForm);
          saveEditedTransaction(change, transactionId, toTransactionDraft(initial.form), draft);
          rollOverOwedAmounts(change, draft);
        },
      );
    }
  }

  async function deleteAndClose(): Promise<void> {
    if (await confirmIfReconciled('delete')) {
      submitCommand({ type: isTransfer ? 'deleteTransfer' : 'deleteTransaction' }, storedDates, (change) =>
        deleteTransactionAndRestoreDates(change, transactionId),
      );
    }
  }

  const createRuleAction: MenuAction = {
    title: t('Create Rule'),
    icon: ICONS.automation,
    onSelect: () => router.navigate({ pathname: '/edit-rule', params: { transactionId } }),
  };
  const scheduleAction: MenuAction = {
    title: hasSchedule ? t('View Schedule') : t('Create Schedule'),
    icon: ICONS.calendar,
    // A schedule is a full screen, so it replaces this sheet instead of opening above it.
    onSelect: () =>
      hasSchedule
        ? router.replace({ pathname: '/schedule', params: { scheduleId } })
        : router.navigate({ pathname: '/edit-schedule', params: { transactionId } }),
  };
  const duplicateAction: MenuAction = {
    title: t('Duplicate', { context: 'verb' }),
    icon: { ios: 'plus.square.on.square', material: 'content_copy' },
    onSelect: () => router.replace({ pathname: '/add-transaction', params: { duplicateOf: transactionId } }),
  };
  const refundAction: MenuAction = {
    title: t('Refund', { context: 'verb' }),
    icon: { ios: 'arrow.uturn.backward', material: 'undo' },
    onSelect: () => router.replace({ pathname: '/add-transaction', params: { refundOf: transactionId } }),
  };
  const copyActions = transaction.amount < 0 && !isTransfer ? [duplicateAction, refundAction] : [duplicateAction];
  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <MenuButton label={t('Transaction actions')} sections={[copyActions, [createRuleAction, scheduleAction]]} />
          ),
        }}
      />
      <TransactionEditor
        form={form}
        savedForm={current?.form}
        formError={current === null ? deletedText : undefined}
        header={
          transaction.importedPayee ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={2} style={{ textAlign: 'center' }}>
              {t('Imported as “{{name}}”', { name: maskText(transaction.importedPayee) })}
            </Text>
          ) : null
        }
        extraRow={
          initial.form.isReconciled && (
            <SwitchRow
              title={t('Reconciled')}
              icon={ICONS.lock}
              value={form.isReconciled}
              onValueChange={(isReconciled) => setEdits({ ...edits, isReconciled, isCleared: true })}
            />
          )
        }
        footer={
          <>
            <ItemHistoryRow scope={{ type: 'transaction', transactionId }} />
            <Button
              variant="destructive"
              label={isTransfer ? t('Delete Transfer') : t('Delete Transaction')}
              isDisabled={current === null}
              onPress={deleteAndClose}
            />
          </>
        }
        onChange={setEdits}
        onSave={saveChanges}
      />
    </>
  );
}
