import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { LAST_BACKUP_RESULT, type BackupProblem } from '../../core/backups/backup-settings';
import { useRuntimeState } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { showActionToast } from '../../ui/action-toast';
import { PROBLEM_SUMMARIES } from './backup-status-card';

/** Automatic backups have no screen, so a toast reports a problem when it starts and at each later launch. */
export function BackupProblemNotifier(): null {
  const router = useRouter();
  const pathname = usePathname();
  const openFileId = useRuntimeState((state) => state.session?.localBudget.fileId);
  const [lastResult] = useSetting(LAST_BACKUP_RESULT);
  const problem = lastResult !== null && lastResult.fileId === openFileId ? lastResult.problem : null;
  const showProblem = useEffectEvent((newProblem: BackupProblem) => {
    if (pathname !== '/backups') {
      const action = { label: 'Review', onPress: () => router.navigate('/backups') };
      showActionToast({ message: PROBLEM_SUMMARIES[newProblem].title, action });
    }
  });
  useEffect(() => {
    if (problem !== null) {
      showProblem(problem);
    }
  }, [problem]);
  return null;
}
