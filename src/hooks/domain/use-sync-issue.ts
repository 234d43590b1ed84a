import { useStore } from 'zustand';
import { getSyncState } from '../../core/storage/changes/sync-state';
import { getSyncIssue, type SyncIssue } from '../../core/sync/exchange/get-sync-issue';
import { useTranslator } from '../../ui/use-translator';
import { useSyncStateQuery } from '../data/use-budget-query';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntimeState } from '../runtime/use-runtime';
import { usesServer } from '../../core/runtime/local-budgets/local-budgets';

export function useSyncIssue(): SyncIssue | null {
  const t = useTranslator();
  const { localBudget, syncScheduler } = useBudgetSession();
  const error = useStore(syncScheduler.status, (status) => status.error);
  const isConnected = useRuntimeState((state) => state.isConnected);
  const { clockOffsetMs } = useSyncStateQuery(getSyncState);
  return usesServer(localBudget) ? getSyncIssue(t, { error, isConnected, clockOffsetMs }) : null;
}
