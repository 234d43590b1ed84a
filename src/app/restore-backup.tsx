import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RestoreBackupScreen } from '../features/budget-picker/restore-backup-screen';
import { useTranslator } from '../ui/use-translator';

export default function RestoreBackupRoute(): ReactElement {
  const t = useTranslator();
  const { fileName } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: t('Restore Backup') }} />
      <RestoreBackupScreen fileName={typeof fileName === 'string' ? fileName : undefined} />
    </>
  );
}
