import { useState } from 'react';
import { useBudgetSession } from '../runtime/use-budget-session';

interface SyncRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Pull-to-refresh props. `refreshing` is false during an automatic sync, and `SyncBanner` shows any failure. */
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
