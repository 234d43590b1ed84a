import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { RESTORE_DIRECTORY, type BackupFile } from '../../core/sync/backups/open-backup-file';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import type { RemoteBudget } from '../../core/server/file-requests';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { describeError } from '../../core/foundation/errors/describe-error';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { useTranslator } from '../../ui/use-translator';
import { BackupFileChooser } from './backup-file-chooser';
import { RestoreForm } from './restore-form';
import { DownloadSteps } from './download-steps';
import { useOpenBudget } from './use-open-budget';

/** Restores a backup as a new budget. `fileName` names a backup in the app. Without it, the user picks a file. */
export function RestoreBackupScreen({ fileName }: { fileName: string | undefined }): ReactElement {
  const t = useTranslator();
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
          title={t('Sign in with a password to restore')}
          message={t(
            'Restoring adds a new budget to your server, which an API key can’t do. Sign in with the server’s password or OpenID. The budgets on this phone stay.',
          )}
          action={{ label: t('Sign In'), onPress: () => router.navigate('/connect') }}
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

function RestoredBudget({ budget }: { budget: RemoteBudget }): ReactElement {
  const t = useTranslator();
  const { isOpening, progress, error, openBudget } = useOpenBudget();
  return (
    <ScrollScreen>
      <StatusSummary
        tone="positive"
        icon={ICONS.check}
        title={t('Backup restored')}
        message={t(
          '“{{name}}” is on your server. To use it on another device, open it from that device’s list of budgets.',
          { name: budget.name },
        )}
      >
        <Button
          label={t('Open Budget')}
          isLoading={isOpening}
          onPress={() => openBudget({ source: 'remote', budget })}
        />
      </StatusSummary>
      {progress && <DownloadSteps progress={progress} />}
      {error && <ErrorText message={describeError(t, error)} />}
    </ScrollScreen>
  );
}
