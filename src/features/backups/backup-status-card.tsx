import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { BackupFailure } from '../../core/sync/backups/backup-settings';
import type { Backup } from '../../core/sync/backups/internal-backups';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary, type StatusSummaryProps } from '../../ui/elements/status-summary';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';
import { describeBackup } from './describe-backup';
import type { BackupActions } from './use-backup-actions';

interface BackupStatusCardProps {
  latestBackup: Backup | undefined;
  failure: BackupFailure | null;
  actions: BackupActions;
}

export function summarizeFailure(t: Translator, failure: BackupFailure): StatusSummaryProps {
  const summaries: Record<BackupFailure, StatusSummaryProps> = {
    backupFailed: {
      tone: 'negative',
      icon: ICONS.error,
      title: t('The last backup failed'),
      message: t('Check that this phone has free storage, then try again. Earlier backups are untouched.'),
    },
    diskFull: {
      tone: 'negative',
      icon: ICONS.error,
      title: t('No room for a backup'),
      message: t('This phone’s storage is full. Free up some space, then try again. Earlier backups are untouched.'),
    },
    corruptDatabase: {
      tone: 'negative',
      icon: ICONS.error,
      title: t('The budget’s file on this phone is damaged'),
      message: t('It can’t be backed up until it is repaired. Earlier backups are untouched.'),
    },
    directoryUnwritable: {
      tone: 'warning',
      icon: ICONS.warning,
      title: t('Can’t write to your backup folder'),
      message: t('The backup is kept on this phone, and is copied once the folder is available again.'),
    },
    passwordRequired: {
      tone: 'warning',
      icon: ICONS.lock,
      title: t('Backups need a password'),
      message: t('This budget is encrypted, so its backups stay on this phone until you set one.'),
    },
  };
  return summaries[failure];
}

function summarizeBackup(
  t: Translator,
  backup: Backup | undefined,
  today: CalendarDate,
  dateFormat: DateFormat,
): StatusSummaryProps {
  if (backup === undefined) {
    return {
      tone: 'accent',
      icon: { ios: 'externaldrive', material: 'backup' },
      title: t('No backups yet'),
      message: t('A backup is a zip that Actual can import.'),
    };
  }
  const { date, time } = describeBackup(t, backup, today, dateFormat);
  return {
    tone: 'positive',
    icon: ICONS.check,
    title: t('Last backup'),
    message: t('{{date}} at {{time}}', { date, time }),
  };
}

export function BackupStatusCard({ latestBackup, failure, actions }: BackupStatusCardProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const summary = failure === null ? summarizeBackup(t, latestBackup, today, dateFormat) : summarizeFailure(t, failure);
  return (
    <StatusSummary {...summary}>
      {failure === 'directoryUnwritable' && (
        <Button label={t('Choose Folder Again')} onPress={actions.chooseDirectory} />
      )}
      {failure === 'corruptDatabase' && (
        <Button label={t('Check & Repair')} onPress={() => router.navigate('/repair-budget')} />
      )}
      {failure === 'passwordRequired' && <Button label={t('Set Password')} onPress={actions.openPasswordPrompt} />}
      <Button variant="secondary" label={t('Back Up Now')} isLoading={actions.isBusy} onPress={actions.startBackup} />
    </StatusSummary>
  );
}
