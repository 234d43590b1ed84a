import { replaceEqualDeep } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import type { Budget } from '../../core/storage/changes/budget';
import type { Database } from '../../core/storage/database/database';
import { useBudgetSession } from '../runtime/use-budget-session';

type BudgetQuery<Args extends unknown[], Result> = (database: Database, ...args: Args) => Result;

/**
 * Reads `query(database, ...args)` synchronously, and again after each commit while the screen is focused. Parts of
 * the result that did not change keep their identity. `query` must be a module-level function and `args` JSON values.
 */
export function useBudgetQuery<Args extends unknown[], Result>(
  query: BudgetQuery<Args, Result>,
  ...args: Args
): Result {
  const { budget } = useBudgetSession();
  const isFocused = useIsFocused();
  const [readResult] = useState(() => createResultReader<Args, Result>());
  return useSyncExternalStore(budget.lastCommit.subscribe, () => readResult(budget, query, args, isFocused));
}

function createResultReader<Args extends unknown[], Result>(): (
  budget: Budget,
  query: BudgetQuery<Args, Result>,
  args: Args,
  isFocused: boolean,
) => Result {
  let lastRead: { query: unknown; argsKey: string; revision: number; result: Result } | undefined;
  return (budget, query, args, isFocused) => {
    const { revision } = budget.lastCommit.getState();
    const argsKey = JSON.stringify(args);
    if (lastRead?.query !== query || lastRead.argsKey !== argsKey || (isFocused && lastRead.revision !== revision)) {
      const results = getSharedResults(budget.database, revision, query);
      if (!results.has(argsKey)) {
        results.set(argsKey, query(budget.database, ...args));
      }
      const result = replaceEqualDeep(lastRead?.result, results.get(argsKey) as Result);
      // The other components then recognize an unchanged result by its identity, without a deep comparison each.
      results.set(argsKey, result);
      lastRead = { query, argsKey, revision, result };
    }
    return lastRead.result;
  };
}

const createResultCache = (): { revision: number; resultsByQuery: Map<unknown, Map<string, unknown>> } => ({
  revision: 0,
  resultsByQuery: new Map(),
});

/** The results of `query` by arguments, shared by all components until the next commit. */
function getSharedResults(database: Database, revision: number, query: unknown): Map<string, unknown> {
  const cache = database.getCache(createResultCache);
  if (cache.revision !== revision) {
    cache.revision = revision;
    cache.resultsByQuery.clear();
  }
  const results = cache.resultsByQuery.get(query) ?? new Map<string, unknown>();
  cache.resultsByQuery.set(query, results);
  return results;
}
