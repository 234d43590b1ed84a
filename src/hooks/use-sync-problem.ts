import { useStore } from 'zustand';
import { getSyncState } from '../core/changes/sync-state';
import { getSyncProblem, type SyncProblem } from '../core/sync/get-sync-problem';
import { useBudgetQuery } from './use-budget-query';
import { useBudgetSession } from './use-budget-session';
import { useRuntimeState } from './use-runtime';

export function useSyncProblem(): SyncProblem | null {
  const error = useStore(useBudgetSession().syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const { clockOffsetMs } = useBudgetQuery(getSyncState);
  return getSyncProblem({ error, isConnected, clockOffsetMs });
}
