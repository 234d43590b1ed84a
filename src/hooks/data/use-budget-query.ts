import { replaceEqualDeep } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Budget } from '../../core/storage/changes/budget';
import { getCachedValue } from '../../core/storage/database/budget-caches';
import type { Database } from '../../core/storage/database/database';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetSession } from '../runtime/use-budget-session';

type BudgetQuery<Args extends unknown[], Value> = (database: Database, ...args: Args) => Value;
type ResultsByArgs = Map<string, unknown>;

/**
 * Reads `query(database, ...args)` synchronously, and again after each commit while the screen is focused. Parts of
 * the result that did not change keep their identity. `query` must be a module-level function, and `args` JSON values
 * or the translator.
 */
export function useBudgetQuery<Args extends unknown[], Value>(query: BudgetQuery<Args, Value>, ...args: Args): Value {
  const { budget } = useBudgetSession();
  const isFocused = useIsFocused();
  // JSON omits a translator in `args`, so its locale is part of the key.
  const argsKey = JSON.stringify([useTranslator().deviceLocale, args]);
  const [readResult] = useState(() => createResultReader<Args, Value>());
  return useSyncExternalStore(budget.lastCommit.subscribe, () => readResult(budget, query, args, argsKey, isFocused));
}

function createResultReader<Args extends unknown[], Value>(): (
  budget: Budget,
  query: BudgetQuery<Args, Value>,
  args: Args,
  argsKey: string,
  isFocused: boolean,
) => Value {
  let lastRead: { query: unknown; argsKey: string; revision: number; result: Value } | undefined;
  return (budget, query, args, argsKey, isFocused) => {
    const { revision } = budget.lastCommit.getState();
    if (lastRead?.query !== query || lastRead.argsKey !== argsKey || (isFocused && lastRead.revision !== revision)) {
      const results = getSharedResults(budget.database, revision, query);
      if (!results.has(argsKey)) {
        results.set(argsKey, query(budget.database, ...args));
      }
      const result = replaceEqualDeep(lastRead?.result, results.get(argsKey) as Value);
      // The other components then recognize an unchanged result by its identity, without a deep comparison each.
      results.set(argsKey, result);
      lastRead = { query, argsKey, revision, result };
    }
    return lastRead.result;
  };
}

/** Returns the results of `query` by arguments, shared by all components until the next commit. */
function getSharedResults(database: Database, revision: number, query: unknown): ResultsByArgs {
  const resultsByQuery = getCachedValue(
    database.caches.queryResults,
    revision,
    () => new Map<unknown, ResultsByArgs>(),
  );
  const results = resultsByQuery.get(query) ?? new Map<string, unknown>();
  resultsByQuery.set(query, results);
  return results;
}

/** Reads `query` like `useBudgetQuery`, and also after a sync that changed only the outbox or the sync state. */
export function useSyncStateQuery<Value>(query: (database: Database) => Value): Value {
  const syncStateRevision = useStore(useBudgetSession().budget.lastCommit, (commit) => commit.syncStateRevision);
  // `query` ignores the argument. A new value only makes it run again.
  return useBudgetQuery<[syncStateRevision: number], Value>(query, syncStateRevision);
}
