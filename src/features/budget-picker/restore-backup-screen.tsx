import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { RESTORE_DIRECTORY, type BackupFile } from '../../core/sync/backups/open-backup-file';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import type { RemoteBudget } from '../../core/server/file-requests';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { BackupFileChooser } from './backup-file-chooser';
import { RestoreForm } from './restore-form';
import { RestoredBudget } from './restored-budget';

/** `fileName` names a backup in the app. Without it, the user picks a file. */
export function RestoreBackupScreen({ fileName }: { fileName: string | undefined }): ReactElement {
  const { fileSystem } = useServices();
  const router = useRouter();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [file, setFile] = useState<BackupFile | null>(null);
  const [restoredBudget, setRestoredBudget] = useState<RemoteBudget | null>(null);
  useEffect(() => () => void fileSystem.deleteDirectory(RESTORE_DIRECTORY), [fileSystem]);

  if (serverProfile?.user?.loginMethod === 'api-key') {
    return (
      <ScrollScreen>
        <EmptyState
          title="Sign in with a password to restore"
          message="Restoring adds a new budget to your server, which an API key can’t do. Sign in with the server’s password or OpenID. The budgets on this phone stay."
          action={{ label: 'Sign In', onPress: () => router.navigate('/connect') }}
        />
      </ScrollScreen>
    );
  }
  if (restoredBudget !== null) {
    return <RestoredBudget budget={restoredBudget} />;
  }
  if (file !== null) {
    return <RestoreForm file={file} onRestored={setRestoredBudget} />;
  }
  return <BackupFileChooser internalFileName={fileName} onOpened={setFile} />;
}
