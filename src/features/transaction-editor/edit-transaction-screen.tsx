import { Stack, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import { isLiveRow } from '../../core/storage/database/is-live-row';
import { restorePrepaidDates } from '../../core/domain/schedules/restore-prepaid-dates';
import { deleteTransaction } from '../../core/domain/transactions/delete-transaction';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import type { MenuAction } from '../../ui/controls/controls';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ICONS } from '../../ui/elements/icons';
import { SwitchRow } from '../../ui/lists/switch-row';
import { Text } from '../../ui/elements/text';
import { loadSavedTransaction, type SavedTransaction } from './load-saved-transaction';
import { saveEditedTransaction } from './save-transaction-form';
import { TransactionEditor } from './transaction-editor';
import type { FormEntries, TransactionForm } from './transaction-form';
import { useClosingCommand } from './use-closing-command';

export function EditTransactionScreen({ transactionId }: { transactionId: string }): ReactElement {
  // A sync must not change the fields while the user edits them.
  const [initial] = useState(useBudgetQuery(loadSavedTransaction, transactionId));
  if (initial === null) {
    return <EmptyState title="Transaction not found" message="It was deleted, perhaps on another device." />;
  }
  return <SavedTransactionEditor initial={initial} />;
}

function SavedTransactionEditor({ initial }: { initial: SavedTransaction }): ReactElement {
  const router = useRouter();
  const { confirmAction } = useServices().controls;
  const { maskText } = useMoneyFormatter();
  const transactionId = initial.transaction.id;
  const current = useBudgetQuery(loadSavedTransaction, transactionId);
  const { transaction, counterparts } = current ?? initial;
  const [entries, setEntries] = useState<FormEntries>({});
  const form = { ...initial.form, ...entries };
  const hasUnsavedInput = JSON.stringify(form) !== JSON.stringify(initial.form);
  const runClosingCommand = useClosingCommand(hasUnsavedInput);
  const storedDates = [transaction, ...counterparts].map(({ date }) => date);
  const isTransfer = transaction.transferId !== null;
  const scheduleId = transaction.scheduleId ?? '';
  const hasSchedule = useBudgetQuery(isLiveRow, 'schedules', scheduleId);
  const noun = isTransfer ? 'transfer' : 'transaction';

  async function confirmIfReconciled(confirmLabel: 'Save' | 'Delete'): Promise<boolean> {
    if (![transaction, ...counterparts].some(({ isReconciled }) => isReconciled)) {
      return true;
    }
    return confirmAction({
      title: transaction.isReconciled ? `This ${noun} is reconciled` : 'The other side of this transfer is reconciled',
      message: 'After this change, the account may no longer match its statement.',
      confirmLabel,
      isDestructive: confirmLabel === 'Delete',
    });
  }

  async function saveChanges(savedForm: TransactionForm): Promise<void> {
    if (!hasUnsavedInput || (await confirmIfReconciled('Save'))) {
      runClosingCommand(`Edited ${noun}`, [...storedDates, savedForm.date], (change) =>
        saveEditedTransaction(change, transactionId, initial.form, savedForm),
      );
    }
  }

  async function deleteAndClose(): Promise<void> {
    if (await confirmIfReconciled('Delete')) {
      runClosingCommand(`Deleted ${noun}`, storedDates, (change) => {
        deleteTransaction(change, transactionId);
        restorePrepaidDates(change);
      });
    }
  }

  const createRuleAction: MenuAction = {
    title: 'Create Rule',
    icon: ICONS.automation,
    onSelect: () => router.navigate({ pathname: '/edit-rule', params: { transactionId } }),
  };
  const scheduleAction: MenuAction = {
    title: hasSchedule ? 'View Schedule' : 'Create Schedule',
    icon: ICONS.calendar,
    // A schedule is a full screen, so it replaces this sheet instead of opening above it.
    onSelect: () =>
      hasSchedule
        ? router.replace({ pathname: '/schedule', params: { scheduleId } })
        : router.navigate({ pathname: '/edit-schedule', params: { transactionId } }),
  };
  const deleteAction = { title: 'Delete', icon: ICONS.delete, isDestructive: true, onSelect: deleteAndClose };
  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <MenuButton label="Transaction actions" sections={[[createRuleAction, scheduleAction], [deleteAction]]} />
          ),
        }}
      />
      <TransactionEditor
        form={form}
        formError={current === null ? `This ${noun} was deleted` : undefined}
        header={
          transaction.importedPayee ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={2} style={{ textAlign: 'center' }}>
              Imported as “{maskText(transaction.importedPayee)}”
            </Text>
          ) : null
        }
        extraRow={
          initial.form.isReconciled && (
            <SwitchRow
              title="Reconciled"
              icon={ICONS.lock}
              value={form.isReconciled}
              onValueChange={(isReconciled) => setEntries({ ...entries, isReconciled, isCleared: true })}
            />
          )
        }
        footer={
          <Button
            variant="destructive"
            label={isTransfer ? 'Delete Transfer' : 'Delete Transaction'}
            isDisabled={current === null}
            onPress={deleteAndClose}
          />
        }
        onChange={setEntries}
        onSave={saveChanges}
      />
    </>
  );
}
