import { LAST_BACKUP_RESULT, type BackupProblem } from '../../core/sync/backups/backup-settings';
import { useRuntimeState } from './use-runtime';
import { useSetting } from './use-setting';

/** The problem of the open budget's latest backup. Null when it had none, or no budget is open. */
export function useBackupProblem(): BackupProblem | null {
  const openFileId = useRuntimeState((state) => state.session?.localBudget.fileId);
  const [lastResult] = useSetting(LAST_BACKUP_RESULT);
  return lastResult !== null && lastResult.fileId === openFileId ? lastResult.problem : null;
}
