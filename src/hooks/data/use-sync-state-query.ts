import { useStore } from 'zustand';
import type { Database } from '../../core/storage/database/database';
import { useBudgetQuery } from './use-budget-query';
import { useBudgetSession } from '../runtime/use-budget-session';

/** `useBudgetQuery` for the outbox and the sync state, which a sync changes even when it receives nothing. */
export function useSyncStateQuery<Result>(query: (database: Database) => Result): Result {
  const syncStateRevision = useStore(useBudgetSession().budget.lastCommit, (commit) => commit.syncStateRevision);
  // `query` ignores the argument. A new value only makes it run again.
  return useBudgetQuery<[syncStateRevision: number], Result>(query, syncStateRevision);
}
