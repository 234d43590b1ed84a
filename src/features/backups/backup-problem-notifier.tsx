import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { BackupProblem } from '../../core/sync/backups/backup-settings';
import { useBackupProblem } from '../../hooks/runtime/use-backup-problem';
import { showActionToast } from '../../ui/feedback/action-toast';
import { PROBLEM_SUMMARIES } from './backup-status-card';

/** Automatic backups have no screen, so a toast reports a problem when it starts and at each later launch. */
export function BackupProblemNotifier(): null {
  const router = useRouter();
  const pathname = usePathname();
  const problem = useBackupProblem();
  const showProblem = useEffectEvent((newProblem: BackupProblem) => {
    // A tablet shows Backups at /more/backups.
    if (!pathname.endsWith('/backups')) {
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
