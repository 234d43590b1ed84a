import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SERVER_PROFILE } from '../core/runtime/auth/server-profile';
import { RestoreBackupScreen } from '../features/budget-picker/restore-backup-screen';
import { useSetting } from '../hooks/runtime/use-setting';
import { useTranslator } from '../ui/use-translator';

export default function RestoreBackupRoute(): ReactElement {
  const t = useTranslator();
  const { fileName } = useLocalSearchParams();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  if (serverProfile === null) {
    return <Redirect href="/connect" />;
  }
  return (
    <>
      <Stack.Screen options={{ title: t('Restore Backup') }} />
      <RestoreBackupScreen fileName={typeof fileName === 'string' ? fileName : undefined} />
    </>
  );
}
