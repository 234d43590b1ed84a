import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CryptoProvider } from '../crdt/crypto-provider';
import type { Database } from '../database/database';
import type { DeviceClock } from '../dates/device-clock';
import { createBudgetSettings } from '../settings/create-budget-settings';
import type { SettingsStore } from '../settings/settings-store';

/** `edit`: a change with messages to send. `sync`: the result of a sync. `device`: a write to `client_` tables only. */
type CommitOrigin = 'edit' | 'sync' | 'device';

export interface BudgetServices {
  clock: DeviceClock;
  cryptoProvider: CryptoProvider;
}

/** An open budget file. */
export interface Budget extends BudgetServices {
  database: Database;
  settings: SettingsStore;
  /** Subscribers run after each commit and must not throw. */
  lastCommit: StoreApi<{ revision: number; origin: CommitOrigin }>;
}

export function createBudget(database: Database, { clock, cryptoProvider }: BudgetServices): Budget {
  const lastCommit: Budget['lastCommit'] = createStore(() => ({ revision: 0, origin: 'device' as CommitOrigin }));
  return { database, clock, cryptoProvider, settings: createBudgetSettings(database), lastCommit };
}

export function notifyCommit(budget: Budget, origin: CommitOrigin): void {
  budget.lastCommit.setState(({ revision }) => ({ revision: revision + 1, origin }));
}
