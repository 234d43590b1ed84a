import { useEffect, useState, type ReactElement } from 'react';
import { RESTORE_DIRECTORY, type BackupFile } from '../../core/backups/open-backup-file';
import type { RemoteBudget } from '../../core/server/file-requests';
import { useServices } from '../../hooks/use-services';
import { BackupFileChooser } from './backup-file-chooser';
import { RestoreForm } from './restore-form';
import { RestoredBudget } from './restored-budget';

/** `fileName` names a backup of the open budget. Without it, the user picks a file. */
export function RestoreBackupScreen({ fileName }: { fileName: string | undefined }): ReactElement {
  const { fileSystem } = useServices();
  const [file, setFile] = useState<BackupFile | null>(null);
  const [restoredBudget, setRestoredBudget] = useState<RemoteBudget | null>(null);
  useEffect(() => () => void fileSystem.deleteDirectory(RESTORE_DIRECTORY), [fileSystem]);

  if (restoredBudget !== null) {
    return <RestoredBudget budget={restoredBudget} />;
  }
  if (file !== null) {
    return <RestoreForm file={file} onRestored={setRestoredBudget} />;
  }
  return <BackupFileChooser internalFileName={fileName} onOpened={setFile} />;
}
