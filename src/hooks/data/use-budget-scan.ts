import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useSyncExternalStore } from 'react';
import type { Database } from '../../core/storage/database/database';
import { useBudgetSession } from '../runtime/use-budget-session';

type BudgetScan<Args extends unknown[], Result> = (
  database: Database,
  signal: AbortSignal,
  ...args: Args
) => Promise<Result>;

const ignoreCommits = () => (): void => undefined;

/**
 * Runs `scan(database, signal, ...args)`, and again after each commit while the screen is focused. A commit, new `args`
 * or unmounting cancels a running scan. `data` is undefined until the first result, and then keeps the previous result
 * during a scan. `scan` must be the same function in every render, and `args` JSON values. See `scanTransactions`.
 */
export function useBudgetScan<Args extends unknown[], Result>(
  scan: BudgetScan<Args, Result>,
  ...args: Args
): UseQueryResult<Result> {
  const { database, lastCommit } = useBudgetSession().budget;
  const isFocused = useIsFocused();
  const revision = useSyncExternalStore(
    isFocused ? lastCommit.subscribe : ignoreCommits,
    () => lastCommit.getState().revision,
  );
  const scanId = useId();
  return useQuery({
    queryKey: ['budgetScan', scanId, revision, args],
    queryFn: ({ signal }) => scan(database, signal, ...args),
    enabled: isFocused,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
