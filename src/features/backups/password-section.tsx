import type { ReactElement } from 'react';
import { BACKUP_DIRECTORY, UNPROTECTED_FILE_IDS } from '../../core/sync/backups/backup-settings';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import type { BackupActions } from './use-backup-actions';

interface PasswordSectionProps {
  hasPassword: boolean;
  actions: BackupActions;
}

export function PasswordSection({ hasPassword, actions }: PasswordSectionProps): ReactElement {
  const { fileId } = useBudgetSession().localBudget;
  const [directory] = useSetting(BACKUP_DIRECTORY);
  const [unprotectedFileIds] = useSetting(UNPROTECTED_FILE_IDS);
  return (
    <Section title="Encryption" footer="This budget is encrypted, so a backup that leaves the app gets a password.">
      <ListRow
        title="Backup Password"
        value={hasPassword ? 'Change' : 'Not set'}
        onPress={actions.openPasswordPrompt}
      />
      {directory !== null && (
        <SwitchRow
          title="Protect Folder Copies"
          value={!unprotectedFileIds.includes(fileId)}
          onValueChange={actions.setProtection}
        />
      )}
    </Section>
  );
}
