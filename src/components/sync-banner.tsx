import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { countUnsentChanges } from '../core/changes/outbox';
import { formatCount } from '../core/encoding/format-count';
import { describeError } from '../core/errors/describe-error';
import { useBudgetQuery } from '../hooks/use-budget-query';
import { useBudgetSession } from '../hooks/use-budget-session';
import { useRuntimeState } from '../hooks/use-runtime';
import { Banner } from '../ui/banner';
import { ICONS } from '../ui/icons';

/** Appears while the budget cannot sync. */
export function SyncBanner(): ReactElement | null {
  const router = useRouter();
  const { syncScheduler } = useBudgetSession();
  const error = useStore(syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const unsentCount = useBudgetQuery(countUnsentChanges);

  if (!isConnected || error?.code === 'serverUnreachable' || error?.code === 'requestTimeout') {
    const changes = unsentCount === 0 ? 'Changes' : formatCount(unsentCount, 'change');
    return (
      <Banner
        tone="neutral"
        icon={{ ios: 'wifi.slash', material: 'cloud_off' }}
        message={`Offline. ${changes} will sync later.`}
      />
    );
  }
  if (error === null) {
    return null;
  }
  const action =
    error.code === 'unauthorized'
      ? { label: 'Sign In', onPress: () => router.push('/connect') }
      : { label: 'Retry', onPress: () => void syncScheduler.syncNow() };
  return <Banner tone="negative" icon={ICONS.error} message={describeError(error)} action={action} />;
}
