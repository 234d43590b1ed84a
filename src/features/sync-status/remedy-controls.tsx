import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PasswordForm } from '../../components/forms/password-form';
import { recoverBudget } from '../../core/runtime/lifecycle/recover-budget';
import { unlockBudget } from '../../core/runtime/auth/unlock-budget';
import type { SyncProblem } from '../../core/sync/exchange/get-sync-problem';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { RecoveryControls } from './recovery-controls';
import { useBudgetRecovery } from './use-budget-recovery';

export function RemedyControls({ remedy }: Pick<SyncProblem, 'remedy'>): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { syncScheduler } = session;
  const isSyncing = useStore(syncScheduler.status, (status) => status.isSyncing);
  const recovery = useBudgetRecovery({
    runRecovery: (options) => recoverBudget(runtime, session, options),
    onRecovered: () => router.navigate('/server-and-sync'),
  });

  // A brief loss of the network changes the remedy, which must not hide a running download.
  if (remedy === 'downloadAgain' || recovery.isRunning) {
    return <RecoveryControls recovery={recovery} oldCopyText="The current copy stays on this phone as a backup." />;
  }
  if (remedy === 'enterKey') {
    return <UnlockForm />;
  }
  return (
    <>
      {remedy === 'signIn' && <Button label="Sign In" onPress={() => router.navigate('/connect')} />}
      <Button variant="secondary" label="Sync Now" isLoading={isSyncing} onPress={() => void syncScheduler.syncNow()} />
    </>
  );
}

function UnlockForm(): ReactElement {
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { error, isPending, mutate } = useExclusiveMutation({
    mutationFn: (keyPassword: string) => unlockBudget(runtime, session, keyPassword),
  });
  return (
    <PasswordForm label="Key password" submitLabel="Unlock" error={error} isSubmitting={isPending} onSubmit={mutate} />
  );
}
