import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { LAST_BACKUP_RESULT, type BackupFailure, loadBackupPassword } from '../../core/sync/backups/backup-settings';
import { listBackups, type Backup } from '../../core/sync/backups/internal-backups';
import { recordError } from '../../core/runtime/logging/error-log';
import { useBackupFailure } from '../../hooks/runtime/use-backup-failure';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';

export interface BackupStatus {
  /** Undefined until they have been listed. */
  backups: Backup[] | undefined;
  failure: BackupFailure | null;
  hasPassword: boolean;
}

export const BACKUPS_QUERY_KEY = ['backups'];
export const HAS_PASSWORD_QUERY_KEY = ['hasBackupPassword'];

export function useBackupStatus(): BackupStatus {
  const runtime = useRuntime();
  const { fileSystem, secureStore } = useServices();
  const { directory } = useBudgetSession().localBudget;
  const failure = useBackupFailure();
  const [lastResult] = useSetting(LAST_BACKUP_RESULT);
  const backupsQuery = useQuery({
    queryKey: [...BACKUPS_QUERY_KEY, directory, lastResult?.finishedAt],
    queryFn: () =>
      listBackups(fileSystem, directory).catch((error) => {
        recordError(runtime, 'Backup', error);
        return [];
      }),
    placeholderData: keepPreviousData,
  });
  const passwordQuery = useQuery({
    queryKey: HAS_PASSWORD_QUERY_KEY,
    queryFn: async () => (await loadBackupPassword(secureStore)) !== null,
  });
  return {
    backups: backupsQuery.data,
    failure,
    hasPassword: passwordQuery.data ?? false,
  };
}
