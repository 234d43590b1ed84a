import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { BackupPasswordSheet } from './backup-password-sheet';
import { BackupRow } from './backup-row';
import { BackupStatusCard } from './backup-status-card';
import { DirectorySection } from './directory-section';
import { PasswordSection } from './password-section';
import { ScheduleSection } from './schedule-section';
import { useBackupActions } from './use-backup-actions';
import { useBackupStatus } from './use-backup-status';

const PREVIOUS_COPY_FOOTER =
  'A Previous Copy is the budget as this phone had it before Download Again. It stays until you delete it.';

export function BackupsScreen(): ReactElement | null {
  const router = useRouter();
  const isEncrypted = useBudgetQuery(getSyncState).keyId !== null;
  const { backups, problem, hasPassword } = useBackupStatus();
  const actions = useBackupActions(isEncrypted);

  if (backups === undefined) {
    return null;
  }
  return (
    <>
      <ScrollScreen>
        <BackupStatusCard latestBackup={backups[0]} problem={problem} actions={actions} />
        <ScheduleSection />
        <DirectorySection actions={actions} />
        {isEncrypted && <PasswordSection hasPassword={hasPassword} actions={actions} />}
        {backups.length > 0 && (
          <Section
            title="On This Phone"
            footer={backups.some(({ isPreviousCopy }) => isPreviousCopy) ? PREVIOUS_COPY_FOOTER : undefined}
          >
            {backups.map((backup) => (
              <BackupRow key={backup.fileName} backup={backup} isEncrypted={isEncrypted} actions={actions} />
            ))}
          </Section>
        )}
        <Section footer="Restoring adds a new budget to your server. It never overwrites one.">
          <ListRow title="Restore from a File" onPress={() => router.navigate('/restore-backup')} />
        </Section>
      </ScrollScreen>
      {actions.passwordPrompt && (
        <BackupPasswordSheet {...actions.passwordPrompt} onClose={actions.closePasswordPrompt} />
      )}
    </>
  );
}
