import { useStore } from 'zustand';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { getSyncProblem, type SyncProblem } from '../../core/sync/exchange/get-sync-problem';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntimeState } from '../runtime/use-runtime';
import { useSyncStateQuery } from '../data/use-sync-state-query';

export function useSyncProblem(): SyncProblem | null {
  const error = useStore(useBudgetSession().syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const { clockOffsetMs } = useSyncStateQuery(getSyncState);
  return getSyncProblem({ error, isConnected, clockOffsetMs });
}
