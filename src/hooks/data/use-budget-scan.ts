import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useSyncExternalStore } from 'react';
import type { Database } from '../../core/storage/database/database';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetSession } from '../runtime/use-budget-session';

type BudgetScan<Args extends unknown[], Value> = (
  database: Database,
  signal: AbortSignal,
  ...args: Args
) => Promise<Value>;

const ignoreCommits = () => (): void => undefined;
const selectWholeResult = <Value>(result: Value): Value => result;

/**
 * Runs `scan(database, signal, ...args)`, and again after each commit while the screen is focused. A commit, new `args`
 * or unmounting cancels a running scan. `data` is undefined until the first result, and then keeps the previous result
 * during a scan. `scan` must be the same function in every render, and `args` JSON values or the translator. See
 * `scanTransactions`.
 */
export function useBudgetScan<Args extends unknown[], Value>(
  scan: BudgetScan<Args, Value>,
  ...args: Args
): UseQueryResult<Value> {
  return useScanQuery(scan, args);
}

/**
 * Like `useBudgetScan`, but `data` keeps its identity when a scan returns an equal result, so the caller does not render
 * again. The comparison is deep, which is too slow for a list of transactions.
 */
export function useStableBudgetScan<Args extends unknown[], Value>(
  scan: BudgetScan<Args, Value>,
  ...args: Args
): UseQueryResult<Value> {
  // TanStack Query applies structural sharing across query keys only to the result of `select`.
  return useScanQuery(scan, args, selectWholeResult);
}

function useScanQuery<Args extends unknown[], Value>(
  scan: BudgetScan<Args, Value>,
  args: Args,
  select?: (result: Value) => Value,
): UseQueryResult<Value> {
  const { database, lastCommit } = useBudgetSession().budget;
  const { deviceLocale } = useTranslator();
  const isFocused = useIsFocused();
  const revision = useSyncExternalStore(
    isFocused ? lastCommit.subscribe : ignoreCommits,
    () => lastCommit.getState().revision,
  );
  const scanId = useId();
  return useQuery({
    queryKey: ['budgetScan', scanId, revision, deviceLocale, args],
    queryFn: ({ signal }) => scan(database, signal, ...args),
    enabled: isFocused,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    select,
  });
}
