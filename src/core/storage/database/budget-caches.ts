import type { Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import type { BudgetTableName } from './synced-tables';

/** Everything that is stored about one month. The records are keyed by category id. */
export interface MonthInputs {
  budgetTable: BudgetTableName;
  spent: Record<string, Amount>;
  budgeted: Record<string, Amount>;
  carryover: Record<string, 0 | 1>;
  /** The amount that the user holds for the next month. */
  buffered: Amount;
}

/** A text as `foldText` returns it, and the value that identifies it in a query. */
export interface FoldedText {
  id: string;
  foldedText: string;
}

/** One value, and the key that it was created for. Read it with `getCachedValue`, from one function only. */
interface KeyedCache {
  key?: string | number;
  value?: unknown;
}

/**
 * Every in-memory cache of a budget's data. Each value can be derived from the file again, so discarding a cache never
 * changes a result. A rollback and `Database.runScript` discard all of them; each field states its own rule.
 */
export interface BudgetCaches {
  /** The result of `getWritableColumns`. It is valid until the schema changes, which takes `runScript`. */
  writableColumns: ReadonlyMap<string, ReadonlySet<string>> | null;
  /** The results of `getMonthInputs`. `maintainDerivedData` deletes each month that a write affects. */
  readonly monthInputs: Map<Month, MonthInputs>;
  /** The months that `getMonthState` has calculated. Each is reused while the inputs of its calculation are the same. */
  readonly monthStates: KeyedCache;
  /** The result of `listRules`. Its key is the stored text of the rules and of the merged payee and category ids. */
  readonly rules: KeyedCache;
  /** The notes that a search has folded, by chunk. `maintainDerivedData` clears them when a transaction is written. */
  readonly foldedNotes: Map<string, FoldedText[]>;
  /** The fits of `detectRecurringSeries`. Its key is the date. `maintainDerivedData` discards it when a payment can change. */
  cadenceFits: KeyedCache;
  /** The results of `useBudgetQuery`. Its key is the budget's revision, so each commit discards them. */
  readonly queryResults: KeyedCache;
}

export function createBudgetCaches(): BudgetCaches {
  return {
    writableColumns: null,
    monthInputs: new Map(),
    monthStates: {},
    rules: {},
    foldedNotes: new Map(),
    cadenceFits: {},
    queryResults: {},
  };
}

/** Returns the value of `cache`, after replacing it with `createValue()` if it was not created for `key`. */
export function getCachedValue<Value>(cache: KeyedCache, key: string | number, createValue: () => Value): Value {
  if (cache.key !== key) {
    cache.value = createValue();
    cache.key = key;
  }
  // The type of the value belongs to the layer that reads it, which storage cannot import.
  return cache.value as Value;
}
