import type { ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import { chooseBackupDirectory } from '../../core/runtime/backups/backup-actions';
import { recordError } from '../../core/runtime/logging/error-log';
import { BACKUP_DIRECTORY } from '../../core/sync/backups/backup-settings';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Asks for the backup directory of a local-only budget, or shows the chosen one. */
export function BackupDirectorySection(): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const [directory] = useSetting(BACKUP_DIRECTORY);
  const { mutate } = useExclusiveMutation({
    mutationFn: () => chooseBackupDirectory(runtime),
    onError(error) {
      recordError(runtime, 'Backup', error);
      showErrorToast(describeError(t, error));
    },
  });
  return directory === null ? (
    <Section
      footer={t(
        'If you lose this phone or delete the app, the budget goes with it. Backups in a cloud folder survive both.',
      )}
    >
      <ListRow
        title={t('Choose Backup Folder')}
        titleColor="accent"
        icon={ICONS.folder}
        accessory={null}
        onPress={mutate}
      />
    </Section>
  ) : (
    <Section footer={t('Each backup is copied to this folder.')}>
      <ListRow title={t('Backup Folder')} icon={ICONS.folder} value={directory.name} onPress={mutate} />
    </Section>
  );
}
