import { useStore } from 'zustand';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { getSyncProblem, type SyncProblem } from '../../core/sync/exchange/get-sync-problem';
import { useTranslator } from '../../ui/use-translator';
import { useSyncStateQuery } from '../data/use-budget-query';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntimeState } from '../runtime/use-runtime';

export function useSyncProblem(): SyncProblem | null {
  const t = useTranslator();
  const error = useStore(useBudgetSession().syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const { clockOffsetMs } = useSyncStateQuery(getSyncState);
  return getSyncProblem(t, { error, isConnected, clockOffsetMs });
}
