import { useStore } from 'zustand';
import { getSyncState } from '../core/changes/sync-state';
import { getSyncProblem, type SyncProblem } from '../core/sync/get-sync-problem';
import { useBudgetSession } from './use-budget-session';
import { useRuntimeState } from './use-runtime';
import { useSyncStateQuery } from './use-sync-state-query';

export function useSyncProblem(): SyncProblem | null {
  const error = useStore(useBudgetSession().syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const { clockOffsetMs } = useSyncStateQuery(getSyncState);
  return getSyncProblem({ error, isConnected, clockOffsetMs });
}
