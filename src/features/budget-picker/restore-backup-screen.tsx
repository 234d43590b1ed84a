import { useEffect, useState, type ReactElement } from 'react';
import { RESTORE_DIRECTORY, type BackupFile } from '../../core/sync/backups/open-backup-file';
import { useServices } from '../../hooks/runtime/use-services';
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
import type { BudgetChoice } from '../../core/runtime/lifecycle/open-budget';

/** Restores a backup as a new budget. `fileName` names a backup in the app. Without it, the user picks a file. */
export function RestoreBackupScreen({ fileName }: { fileName: string | undefined }): ReactElement {
  const { fileSystem } = useServices();
  const [file, setFile] = useState<BackupFile | null>(null);
  const [restoredBudget, setRestoredBudget] = useState<BudgetChoice | null>(null);
  useEffect(() => () => void fileSystem.deleteDirectory(RESTORE_DIRECTORY), [fileSystem]);

  if (restoredBudget !== null) {
    return <RestoredBudget choice={restoredBudget} />;
  }
  if (file !== null) {
    return <RestoreForm file={file} onRestored={setRestoredBudget} />;
  }
  return <BackupFileChooser internalFileName={fileName} onOpened={setFile} />;
}

function RestoredBudget({ choice }: { choice: BudgetChoice }): ReactElement {
  const t = useTranslator();
  const { isOpening, progress, error, openBudget } = useOpenBudget();
  const { name } = choice.budget;
  return (
    <ScrollScreen>
      <StatusSummary
        tone="positive"
        icon={ICONS.check}
        title={t('Backup restored')}
        message={
          choice.source === 'local'
            ? t('“{{name}}” is only on this phone.', { name })
            : t(
                '“{{name}}” is on your server. To use it on another device, open it from that device’s list of budgets.',
                { name },
              )
        }
      >
        <Button label={t('Open Budget')} isLoading={isOpening} onPress={() => openBudget(choice)} />
      </StatusSummary>
      {progress && <DownloadSteps progress={progress} />}
      {error && <ErrorText message={describeError(t, error)} />}
    </ScrollScreen>
  );
}
