import type { ReactElement } from 'react';
import { BACKUP_DIRECTORY } from '../../core/sync/backups/backup-settings';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import type { BackupActions } from './use-backup-actions';

export function DirectorySection({ actions }: { actions: BackupActions }): ReactElement {
  const [directory] = useSetting(BACKUP_DIRECTORY);
  if (directory === null) {
    return (
      <Section
        title="Copy to a Folder"
        footer="Backups in the app are erased when you sign out. Copies in a cloud folder survive even a lost phone."
      >
        <ListRow title="Choose Folder" titleColor="accent" accessory={null} onPress={actions.chooseDirectory} />
      </Section>
    );
  }
  return (
    <Section title="Copy to a Folder" footer="Other files in the folder are never changed or deleted.">
      <ListRow title="Folder" value={directory.name} onPress={actions.chooseDirectory} />
      <ListRow title="Stop Copying" titleColor="negative" accessory={null} onPress={actions.removeDirectory} />
    </Section>
  );
}
