import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { hasTransactions, type BalanceTransfer } from '../../core/domain/account-closing/close-account';
import { listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import { getAccountNotes, updateAccount } from '../../core/domain/accounts/update-account';
import { updateAccountStatus, type MissedDateAction } from '../../core/domain/account-closing/update-account-status';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { formatList } from '../../core/foundation/i18n/format-list';
import { listReferringSchedules } from '../../core/domain/schedules/list-schedules';
import { formatScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useForm } from '../../hooks/input/use-form';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { AccountForm } from './account-form';
import { CloseAccountForm } from './close-account-form';
import { ReopenAccountButton } from './reopen-account-button';
import { useAccountForm } from './use-account-form';

export function EditAccountScreen({ accountId }: { accountId: string }): ReactElement {
  const t = useTranslator();
  const liveAccount = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  // The form and its input stay on screen when the account is deleted while it is open.
  const [initialAccount] = useState(liveAccount);
  const account = liveAccount ?? initialAccount;
  return account ? (
    <AccountEditor account={account} />
  ) : (
    <EmptyState title={t('Account not found')} message={t('It may have been deleted on another device.')} />
  );
}

function AccountEditor({ account }: { account: Account }): ReactElement {
  const t = useTranslator();
  const { id, name, kind, groupId } = account;
  const router = useRouter();
  const confirmAction = useConfirmAction();
  const { runUndoableCommand } = useBudgetCommands();
  const form = useAccountForm({ name, kind, groupId, notes: useBudgetQuery(getAccountNotes, id) }, id);
  const isUnused = !useBudgetQuery(hasTransactions, id);
  const schedules = useBudgetQuery(listReferringSchedules, [id]);
  const [isCloseFormOpen, setIsCloseFormOpen] = useState(false);
  const { submitForm } = useForm(form.hasEdits);

  /** Commits `command` and closes the form, unless the name is invalid. Returns whether it was committed. */
  function submitCommand(description: ChangeDescription, command: (change: Change) => void): boolean {
    return form.validateName() && submitForm(() => runUndoableCommand(description, command)) !== null;
  }

  function saveAccount(): void {
    submitCommand({ type: 'updateAccount', name }, (change) => updateAccount(change, id, form.patch));
  }

  function saveAndReopenAccount(missedDateAction: MissedDateAction): void {
    submitCommand({ type: 'reopenAccount', name }, (change) =>
      updateAccountStatus(change, id, { status: 'open', missedDateAction }, form.patch),
    );
  }

  function saveAndCloseAccount(transfer?: BalanceTransfer): void {
    const isCommitted = submitCommand({ type: isUnused ? 'deleteAccount' : 'closeAccount', name }, (change) =>
      updateAccountStatus(change, id, { status: 'closed', transfer }, form.patch),
    );
    if (isCommitted) {
      // The screen under this form can be the account's register.
      router.dismissTo('/accounts');
    }
  }

  function confirmStoppedSchedules(): Promise<boolean> {
    const titles = schedules.map(({ title }) => formatScheduleTitle(t, title));
    return confirmAction({
      title: isUnused ? t('Delete {{name}}?', { name }) : t('Close {{name}}?', { name }),
      message: t('{{count}} schedules will no longer be posted: {{titles}}.', {
        count: titles.length,
        titles: formatList(t, titles),
        defaultValue_one: '{{count}} schedule will no longer be posted: {{titles}}.',
      }),
      confirmLabel: isUnused ? t('Delete') : t('Close', { context: 'account' }),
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
    <ReopenAccountButton accountId={id} onReopen={saveAndReopenAccount} />
  ) : (
    <Button variant="destructive" label={isUnused ? t('Delete Account') : t('Close Account')} onPress={requestClose} />
  );
  return isCloseFormOpen && !account.isClosed ? (
    <CloseAccountForm account={account} onConfirm={saveAndCloseAccount} onCancel={() => setIsCloseFormOpen(false)} />
  ) : (
    <AccountForm form={form} onSave={saveAccount} footer={footer} />
  );
}
