import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { BackupProblem } from '../../core/sync/backups/backup-settings';
import type { Backup } from '../../core/sync/backups/internal-backups';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary, type StatusSummaryProps } from '../../ui/elements/status-summary';
import { describeBackup } from './describe-backup';
import type { BackupActions } from './use-backup-actions';

interface BackupStatusCardProps {
  latestBackup: Backup | undefined;
  problem: BackupProblem | null;
  actions: BackupActions;
}

export const PROBLEM_SUMMARIES: Record<BackupProblem, StatusSummaryProps> = {
  backupFailed: {
    tone: 'negative',
    icon: ICONS.error,
    title: 'The last backup failed',
    message: 'Check that this phone has free storage, then try again. Earlier backups are untouched.',
  },
  diskFull: {
    tone: 'negative',
    icon: ICONS.error,
    title: 'No room for a backup',
    message: 'This phone’s storage is full. Free up some space, then try again. Earlier backups are untouched.',
  },
  corruptDatabase: {
    tone: 'negative',
    icon: ICONS.error,
    title: 'The budget’s file on this phone is damaged',
    message: 'It can’t be backed up until it is repaired. Earlier backups are untouched.',
  },
  directoryUnwritable: {
    tone: 'warning',
    icon: ICONS.warning,
    title: 'Can’t write to your backup folder',
    message: 'The backup is kept on this phone, and is copied once the folder is available again.',
  },
  passwordRequired: {
    tone: 'warning',
    icon: ICONS.lock,
    title: 'Backups need a password',
    message: 'This budget is encrypted, so its backups stay on this phone until you set one.',
  },
};

function summarizeBackup(backup: Backup | undefined, today: CalendarDate, dateFormat: DateFormat): StatusSummaryProps {
  if (backup === undefined) {
    return {
      tone: 'accent',
      icon: { ios: 'externaldrive', material: 'backup' },
      title: 'No backups yet',
      message: 'A backup is a zip that Actual can import.',
    };
  }
  const { date, time } = describeBackup(backup, today, dateFormat);
  return { tone: 'positive', icon: ICONS.check, title: 'Last backup', message: `${date} at ${time}` };
}

export function BackupStatusCard({ latestBackup, problem, actions }: BackupStatusCardProps): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const summary = problem === null ? summarizeBackup(latestBackup, today, dateFormat) : PROBLEM_SUMMARIES[problem];
  return (
    <StatusSummary {...summary}>
      {problem === 'directoryUnwritable' && <Button label="Choose Folder Again" onPress={actions.chooseDirectory} />}
      {problem === 'corruptDatabase' && (
        <Button label="Check & Repair" onPress={() => router.navigate('/repair-budget')} />
      )}
      {problem === 'passwordRequired' && <Button label="Set Password" onPress={actions.openPasswordPrompt} />}
      <Button variant="secondary" label="Back Up Now" isLoading={actions.isBusy} onPress={actions.startBackup} />
    </StatusSummary>
  );
}
