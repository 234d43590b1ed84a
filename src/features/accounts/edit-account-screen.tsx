import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { closeAccount, hasTransactions, type BalanceTransfer } from '../../core/domain/accounts/close-account';
import { listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import { getAccountNotes, updateAccount } from '../../core/domain/accounts/update-account';
import type { Change } from '../../core/storage/changes/change';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { formatList } from '../../core/foundation/i18n/format-list';
import { listReferringSchedules } from '../../core/domain/schedules/list-schedules';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { AccountForm } from './account-form';
import { CloseAccountForm } from './close-account-form';
import { ReopenAccountButton } from './reopen-account-button';
import { useAccountForm } from './use-account-form';

export function EditAccountScreen({ accountId }: { accountId: string }): ReactElement {
  const liveAccount = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  // The form and its input stay on screen when the account is deleted while it is open.
  const [initialAccount] = useState(liveAccount);
  const account = liveAccount ?? initialAccount;
  return account ? (
    <AccountEditor account={account} />
  ) : (
    <EmptyState title="Account not found" message="It may have been deleted on another device." />
  );
}

function AccountEditor({ account }: { account: Account }): ReactElement {
  const { id, name, kind, groupId } = account;
  const router = useRouter();
  const { confirmAction } = useServices().controls;
  const runCommand = useUndoableCommand();
  const form = useAccountForm({ name, kind, groupId, notes: useBudgetQuery(getAccountNotes, id) }, id);
  const isUnused = !useBudgetQuery(hasTransactions, id);
  const schedules = useBudgetQuery(listReferringSchedules, [id]);
  const [isCloseFormOpen, setIsCloseFormOpen] = useState(false);
  const submitForm = useFormSubmission(form.hasChanges);

  /** Saves the form's edits, and runs `command` in the same change. Returns whether it was committed. */
  function saveAccount(description: string, command?: (change: Change) => void): boolean {
    if (!form.validateName()) {
      return false;
    }
    const committedChange = submitForm(() =>
      runCommand(description, (change) => {
        updateAccount(change, id, form.patch);
        command?.(change);
      }),
    );
    return committedChange !== null;
  }

  function saveAndCloseAccount(transfer?: BalanceTransfer): void {
    const description = `${isUnused ? 'Deleted' : 'Closed'} ${name}`;
    if (saveAccount(description, (change) => closeAccount(change, id, transfer))) {
      // The screen under this form can be the account's register.
      router.dismissTo('/accounts');
    }
  }

  function confirmStoppedSchedules(): Promise<boolean> {
    const titles = schedules.map(({ title }) => title);
    return confirmAction({
      title: isUnused ? `Delete ${name}?` : `Close ${name}?`,
      message: `${formatCount(titles.length, 'schedule')} will no longer be posted: ${formatList(titles)}.`,
      confirmLabel: isUnused ? 'Delete' : 'Close',
      isDestructive: true,
    });
  }

  async function requestClose(): Promise<void> {
    if (schedules.length > 0 && !(await confirmStoppedSchedules())) {
      return;
    }
    if (account.leafBalance === 0) {
      saveAndCloseAccount();
    } else if (form.validateName()) {
      setIsCloseFormOpen(true);
    }
  }

  const footer = account.isClosed ? (
    <ReopenAccountButton accountId={id} onReopen={(command) => saveAccount(`Reopened ${name}`, command)} />
  ) : (
    <Button variant="destructive" label={isUnused ? 'Delete Account' : 'Close Account'} onPress={requestClose} />
  );
  return isCloseFormOpen && !account.isClosed ? (
    <CloseAccountForm account={account} onConfirm={saveAndCloseAccount} onCancel={() => setIsCloseFormOpen(false)} />
  ) : (
    <AccountForm form={form} onSave={() => saveAccount(`Edited ${name}`)} footer={footer} />
  );
}
