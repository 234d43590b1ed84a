import type { ReactElement } from 'react';
import { useRouter } from 'expo-router';
import { useStore } from 'zustand';
import { useSyncIssue } from '../../hooks/domain/use-sync-issue';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary, type StatusSummaryProps } from '../../ui/elements/status-summary';
import { PasswordForm } from '../../components/forms/password-form';
import { recoverBudget } from '../../core/runtime/lifecycle/recover-budget';
import { unlockBudget } from '../../core/runtime/auth/unlock-budget';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { useTranslator } from '../../ui/use-translator';
import type { SyncRecoveryAction } from '../../core/sync/exchange/get-sync-issue';
import { RecoveryControls } from './recovery-controls';
import { useBudgetRecovery } from './use-budget-recovery';

const APPEARANCES = {
  synced: { icon: ICONS.check, tone: 'positive' },
  unsent: { icon: ICONS.sync, tone: 'accent' },
  offline: { icon: ICONS.offline, tone: 'accent' },
  warning: { icon: ICONS.warning, tone: 'warning' },
  error: { icon: ICONS.error, tone: 'negative' },
} satisfies Record<string, Pick<StatusSummaryProps, 'icon' | 'tone'>>;

/** Shows the state of sync, with the cause and the recovery action of any issue. */
export function StatusCard({ unsentCount }: { unsentCount: number }): ReactElement {
  const t = useTranslator();
  const issue = useSyncIssue();
  const status = issue?.severity ?? (unsentCount === 0 ? 'synced' : 'unsent');
  const titles = {
    synced: t('Up to date'),
    unsent: t('{{count}} changes to send', { count: unsentCount, defaultValue_one: '{{count}} change to send' }),
    offline: t('Offline'),
    warning: t('Check the clock'),
    error: t('Not syncing'),
  };
  return (
    <StatusSummary
      {...APPEARANCES[status]}
      title={titles[status]}
      message={issue === null ? t('Changes sync by themselves.') : `${issue.cause} ${issue.helpText}`}
    >
      <SyncControls recoveryAction={issue?.recoveryAction ?? 'retry'} />
    </StatusSummary>
  );
}

function SyncControls({ recoveryAction }: { recoveryAction: SyncRecoveryAction }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { syncScheduler } = session;
  const isSyncing = useStore(syncScheduler.status, (status) => status.isSyncing);
  const recovery = useBudgetRecovery({
    runRecovery: (options) => recoverBudget(runtime, session, options),
    onRecovered: () => router.navigate('/server-and-sync'),
  });

  // A brief loss of the network changes `recoveryAction`, which must not hide a running download.
  if (recoveryAction === 'downloadAgain' || recovery.isRunning) {
    return (
      <RecoveryControls recovery={recovery} oldCopyText={t('The current copy stays on this phone as a backup.')} />
    );
  }
  if (recoveryAction === 'enterKey') {
    return <UnlockForm />;
  }
  return (
    <>
      {recoveryAction === 'signIn' && <Button label={t('Sign In')} onPress={() => router.navigate('/connect')} />}
      {recoveryAction === 'replaceCertificate' && (
        <Button label={t('Review Certificate')} onPress={() => router.navigate('/server-addresses')} />
      )}
      <Button
        variant="secondary"
        label={t('Sync Now')}
        isLoading={isSyncing}
        onPress={() => void syncScheduler.syncNow()}
      />
    </>
  );
}

function UnlockForm(): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const { error, isPending, mutate } = useExclusiveMutation({
    mutationFn: (keyPassword: string) => unlockBudget(runtime, session, keyPassword),
  });
  return (
    <PasswordForm
      label={t('Key password')}
      submitLabel={t('Unlock')}
      error={error}
      isSubmitting={isPending}
      onSubmit={mutate}
    />
  );
}
