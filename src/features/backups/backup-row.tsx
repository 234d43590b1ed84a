import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import type { Backup } from '../../core/sync/backups/internal-backups';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';
import { describeBackup } from './describe-backup';
import type { BackupActions } from './use-backup-actions';

interface BackupRowProps {
  backup: Backup;
  isEncrypted: boolean;
  actions: BackupActions;
}

export function BackupRow({ backup, isEncrypted, actions }: BackupRowProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { dateFormat } = useDisplayPreferences();
  const { date, time, size } = describeBackup(t, backup, useToday(), dateFormat);
  const shareAction: MenuAction = {
    title: t('Share'),
    icon: ICONS.share,
    onSelect: () => (isEncrypted ? actions.shareWithPassword(backup) : actions.shareWithoutPassword(backup)),
  };
  const plaintextAction: MenuAction = {
    title: t('Share Without Password'),
    icon: ICONS.unlocked,
    onSelect: () => actions.shareWithoutPassword(backup),
  };
  const restoreAction: MenuAction = {
    title: t('Restore as New Budget'),
    icon: ICONS.restore,
    onSelect: () => router.navigate({ pathname: '/restore-backup', params: { fileName: backup.fileName } }),
  };
  const deleteAction: MenuAction = {
    title: t('Delete'),
    icon: ICONS.delete,
    isDestructive: true,
    onSelect: () => actions.deleteBackup(backup),
  };
  const sections = [isEncrypted ? [shareAction, plaintextAction] : [shareAction], [restoreAction], [deleteAction]];
  const menuLabel = backup.isPreviousCopy
    ? t('Actions for the previous copy of {{date}} at {{time}}', { date, time })
    : t('Actions for the backup of {{date}} at {{time}}', { date, time });
  return (
    <ListRow
      title={backup.isPreviousCopy ? t('Previous Copy') : date}
      subtitle={backup.isPreviousCopy ? `${date} · ${time} · ${size}` : `${time} · ${size}`}
      accessory={<MenuButton label={menuLabel} sections={sections} />}
    />
  );
}
