import { LAST_BACKUP_RESULT, type BackupFailure } from '../../core/sync/backups/backup-settings';
import { useRuntimeState } from './use-runtime';
import { useSetting } from './use-setting';

/** Returns the failure of the open budget's latest backup, or null when it succeeded or no budget is open. */
export function useBackupFailure(): BackupFailure | null {
  const openFileId = useRuntimeState((state) => state.session?.localBudget.fileId);
  const [lastResult] = useSetting(LAST_BACKUP_RESULT);
  return lastResult !== null && lastResult.fileId === openFileId ? lastResult.problem : null;
}
