import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { ChoiceRow } from '../../components/pickers/choice-row';
import {
  BACKUP_INTERVAL_HOURS,
  BACKUP_KEEP_COUNT,
  BACKUP_DIRECTORY,
  UNPROTECTED_FILE_IDS,
} from '../../core/sync/backups/backup-settings';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { BackupPasswordSheet } from './backup-password-sheet';
import { BackupRow } from './backup-row';
import { BackupStatusCard } from './backup-status-card';
import { useBackupActions, type BackupActions } from './use-backup-actions';
import { useBackupStatus } from './use-backup-status';

interface PasswordSectionProps {
  hasPassword: boolean;
  actions: BackupActions;
}

const KEEP_COUNTS = [3, 5, 10, 20, 30, 60];

export function BackupsScreen(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const isEncrypted = useBudgetQuery(getSyncState).keyId !== null;
  const { backups, failure, hasPassword } = useBackupStatus();
  const actions = useBackupActions(isEncrypted);

  if (backups === undefined) {
    return null;
  }
  return (
    <>
      <ScrollScreen>
        <BackupStatusCard latestBackup={backups[0]} failure={failure} actions={actions} />
        <ScheduleSection />
        <DirectorySection actions={actions} />
        {isEncrypted && <PasswordSection hasPassword={hasPassword} actions={actions} />}
        {backups.length > 0 && (
          <Section
            title={t('On This Phone')}
            footer={
              backups.some(({ isPreviousCopy }) => isPreviousCopy)
                ? t(
                    'A Previous Copy is the budget as this phone had it before Download Again. It stays until you delete it.',
                  )
                : undefined
            }
          >
            {backups.map((backup) => (
              <BackupRow key={backup.fileName} backup={backup} isEncrypted={isEncrypted} actions={actions} />
            ))}
          </Section>
        )}
        <Section footer={t('Restoring adds a new budget. It never overwrites one.')}>
          <ListRow title={t('Restore from a File')} onPress={() => router.navigate('/restore-backup')} />
        </Section>
      </ScrollScreen>
      {actions.passwordPrompt && (
        <BackupPasswordSheet {...actions.passwordPrompt} onClose={actions.closePasswordPrompt} />
      )}
    </>
  );
}

function ScheduleSection(): ReactElement {
  const t = useTranslator();
  const [intervalHours, setIntervalHours] = useSetting(BACKUP_INTERVAL_HOURS);
  const [keepCount, setKeepCount] = useSetting(BACKUP_KEEP_COUNT);
  const intervalOptions = [
    { id: 6, title: t('Every 6 hours') },
    { id: 12, title: t('Every 12 hours') },
    { id: 24, title: t('Every day') },
    { id: 72, title: t('Every 3 days') },
    { id: 168, title: t('Every week') },
    { id: 0, title: t('Never') },
  ];
  const keepOptions = KEEP_COUNTS.map((id) => ({
    id,
    title: t('{{count}} backups', { count: id, defaultValue_one: '{{count}} backup' }),
  }));
  return (
    <Section title={t('Automatic Backups')} footer={t('Beyond this number, the oldest are deleted.')}>
      <ChoiceRow
        title={t('Frequency')}
        options={intervalOptions}
        selectedId={intervalHours}
        onSelect={setIntervalHours}
      />
      <ChoiceRow title={t('Keep')} options={keepOptions} selectedId={keepCount} onSelect={setKeepCount} />
    </Section>
  );
}

function DirectorySection({ actions }: { actions: BackupActions }): ReactElement {
  const t = useTranslator();
  const [directory] = useSetting(BACKUP_DIRECTORY);
  if (directory === null) {
    return (
      <Section
        title={t('Copy to a Folder')}
        footer={t(
          'Backups in the app are erased with their budget. Copies in a cloud folder survive even a lost phone.',
        )}
      >
        <ListRow title={t('Choose Folder')} titleColor="accent" accessory={null} onPress={actions.chooseDirectory} />
      </Section>
    );
  }
  return (
    <Section title={t('Copy to a Folder')} footer={t('Other files in the folder are never changed or deleted.')}>
      <ListRow title={t('Folder')} value={directory.name} onPress={actions.chooseDirectory} />
      <ListRow title={t('Stop Copying')} titleColor="negative" accessory={null} onPress={actions.removeDirectory} />
    </Section>
  );
}

function PasswordSection({ hasPassword, actions }: PasswordSectionProps): ReactElement {
  const t = useTranslator();
  const { fileId } = useBudgetSession().localBudget;
  const [directory] = useSetting(BACKUP_DIRECTORY);
  const [unprotectedFileIds] = useSetting(UNPROTECTED_FILE_IDS);
  return (
    <Section
      title={t('Encryption')}
      footer={t('This budget is encrypted, so a backup that leaves the app gets a password.')}
    >
      <ListRow
        title={t('Backup Password')}
        value={hasPassword ? t('Change') : t('Not set')}
        onPress={actions.openPasswordPrompt}
      />
      {directory !== null && (
        <SwitchRow
          title={t('Protect Folder Copies')}
          value={!unprotectedFileIds.includes(fileId)}
          onValueChange={actions.setProtection}
        />
      )}
    </Section>
  );
}
