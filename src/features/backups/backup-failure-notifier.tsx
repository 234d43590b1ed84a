import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { BackupFailure } from '../../core/sync/backups/backup-settings';
import { useBackupFailure } from '../../hooks/runtime/use-backup-failure';
import { showActionToast } from '../../ui/feedback/action-toast';
import { useTranslator } from '../../ui/use-translator';
import { summarizeFailure } from './backup-status-card';

/**
 * Reports a failed backup. Automatic backups have no screen, so a toast reports a failure when it starts and at each
 * later launch.
 */
export function BackupFailureNotifier(): null {
  const t = useTranslator();
  const router = useRouter();
  const pathname = usePathname();
  const failure = useBackupFailure();
  const showFailure = useEffectEvent((newFailure: BackupFailure) => {
    // A tablet shows Backups at /more/backups.
    if (!pathname.endsWith('/backups')) {
      const action = { label: t('Review'), onPress: () => router.navigate('/backups') };
      showActionToast({ message: summarizeFailure(t, newFailure).title, action });
    }
  });
  useEffect(() => {
    if (failure !== null) {
      showFailure(failure);
    }
  }, [failure]);
  return null;
}
