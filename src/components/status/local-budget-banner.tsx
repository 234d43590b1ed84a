import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { BACKUP_DIRECTORY } from '../../core/sync/backups/backup-settings';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { Banner } from '../../ui/feedback/banner';
import { useTranslator } from '../../ui/use-translator';

/** Says that the open budget has no other copy, until the user has chosen a backup directory. */
export function LocalBudgetBanner(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { name } = useBudgetSession().localBudget;
  const [directory] = useSetting(BACKUP_DIRECTORY);
  return directory !== null ? null : (
    <Banner
      tone="neutral"
      icon={ICONS.phone}
      message={t('“{{name}}” is only on this phone.', { name })}
      action={{ label: t('Options'), onPress: () => router.navigate('/server-and-sync') }}
    />
  );
}
