import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { LAST_BACKUP_RESULT, loadBackupPassword } from '../../core/sync/backups/backup-settings';
import type { Backup } from '../../core/sync/backups/internal-backups';
import { describeError } from '../../core/foundation/errors/describe-error';
import {
  chooseBackupDirectory,
  deleteBackup,
  setBackupDirectory,
  setCopyProtection,
  shareProtectedBackup,
} from '../../core/runtime/backups/backup-actions';
import { recordError } from '../../core/runtime/logging/error-log';
import { backUpNow, runDueBackup } from '../../core/runtime/backups/run-due-backup';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { BACKUPS_QUERY_KEY } from './use-backup-status';

export interface BackupActions {
  isBusy: boolean;
  /** Set while the password sheet is open. `onSaved` continues the action that needed the password. */
  passwordPrompt: { onSaved?: (password: string) => Promise<void> } | null;
  openPasswordPrompt: () => void;
  closePasswordPrompt: () => void;
  startBackup: () => void;
  chooseDirectory: () => void;
  removeDirectory: () => void;
  setProtection: (isProtected: boolean) => void;
  shareWithPassword: (backup: Backup) => void;
  /** Warns first when the budget is encrypted. */
  shareWithoutPassword: (backup: Backup) => void;
  /** Asks first. */
  deleteBackup: (backup: Backup) => void;
}

export function useBackupActions(isEncrypted: boolean): BackupActions {
  const t = useTranslator();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const session = useBudgetSession();
  const confirmAction = useConfirmAction();
  const { fileExchange, haptics, secureStore } = useServices();
  const [passwordPrompt, setPasswordPrompt] = useState<BackupActions['passwordPrompt']>(null);

  function showError(error: Error): void {
    recordError(runtime, 'Backup', error);
    showErrorToast(describeError(t, error));
  }

  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: showError,
  });
  const manualBackup = useExclusiveMutation({
    mutationFn: () => backUpNow(runtime),
    onSuccess(failure) {
      haptics.playFeedback(failure === null ? 'success' : 'error');
      if (failure === null) {
        showToast(t('Backed up'));
      }
    },
    onError: showError,
  });

  function confirmPlaintext(title: string, confirmLabel: string): Promise<boolean> {
    return confirmAction({
      title,
      message: t(
        'This budget is end-to-end encrypted. Without a password, anyone who gets a backup can read all of it.',
      ),
      confirmLabel,
      isDestructive: true,
    });
  }

  async function chooseDirectory(): Promise<void> {
    const isChosen = await chooseBackupDirectory(runtime);
    if (isChosen && runtime.settings.getValue(LAST_BACKUP_RESULT)?.problem === 'passwordRequired') {
      setPasswordPrompt({});
    }
  }

  async function setProtection(isProtected: boolean): Promise<void> {
    if (isProtected || (await confirmPlaintext(t('Copy backups without a password?'), t('Turn Off')))) {
      await setCopyProtection(runtime, session.localBudget.fileId, isProtected);
    }
  }

  async function shareWithPassword(backup: Backup): Promise<void> {
    const shareBackup = (password: string): Promise<void> => shareProtectedBackup(runtime, session, backup, password);
    const storedPassword = await loadBackupPassword(secureStore);
    if (storedPassword === null) {
      setPasswordPrompt({ onSaved: shareBackup });
    } else {
      await shareBackup(storedPassword);
    }
  }

  async function shareWithoutPassword(backup: Backup): Promise<void> {
    if (!isEncrypted || (await confirmPlaintext(t('Share without a password?'), t('Share')))) {
      await fileExchange.shareFile(backup.path, 'application/zip');
    }
  }

  async function confirmDeletion(backup: Backup): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('Delete this backup?'),
      message: t('The budget that you use now stays as it is, and so does a copy in your backup folder.'),
      confirmLabel: t('Delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBackup(runtime, backup);
      await queryClient.invalidateQueries({ queryKey: BACKUPS_QUERY_KEY });
    }
  }

  return {
    isBusy: isPending || manualBackup.isPending,
    passwordPrompt,
    openPasswordPrompt: () => setPasswordPrompt({}),
    closePasswordPrompt() {
      setPasswordPrompt(null);
      // Writes the copies that were waiting for a password.
      runAction(() => runDueBackup(runtime));
    },
    startBackup: manualBackup.mutate,
    chooseDirectory: () => runAction(chooseDirectory),
    removeDirectory: () => runAction(() => setBackupDirectory(runtime, null)),
    setProtection: (isProtected) => runAction(() => setProtection(isProtected)),
    shareWithPassword: (backup) => runAction(() => shareWithPassword(backup)),
    shareWithoutPassword: (backup) => runAction(() => shareWithoutPassword(backup)),
    deleteBackup: (backup) => runAction(() => confirmDeletion(backup)),
  };
}
