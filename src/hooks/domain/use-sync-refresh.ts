import { useState } from 'react';
import { useBudgetSession } from '../runtime/use-budget-session';

interface SyncRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns pull-to-refresh props that sync. `refreshing` is false during an automatic sync. */
export function useSyncRefresh(): SyncRefresh {
  const { syncScheduler } = useBudgetSession();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void syncScheduler.syncNow().then(() => setRefreshing(false));
    },
  };
}
