import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CryptoProvider } from '../crdt/crypto-provider';
import type { Database } from '../database/database';
import type { DeviceClock } from '../../foundation/dates/calendar-date';
import { createBudgetSettings } from '../settings/create-budget-settings';
import type { SettingsStore } from '../settings/settings-store';

/** `edit`: a change with messages to send. `sync`: the result of a sync. `device`: a write to `client_` tables only. */
type CommitOrigin = 'edit' | 'sync' | 'device';

interface CommitState {
  /** Counts the commits that can have changed the budget's data. */
  revision: number;
  /** Counts the other commits, which changed only the outbox and the sync state. */
  syncStateRevision: number;
  origin: CommitOrigin;
}

export interface BudgetServices {
  clock: DeviceClock;
  cryptoProvider: CryptoProvider;
}

/** An open budget file. */
export interface Budget extends BudgetServices {
  database: Database;
  settings: SettingsStore;
  /** Subscribers run after each commit and must not throw. */
  lastCommit: StoreApi<CommitState>;
}

export function createBudget(database: Database, { clock, cryptoProvider }: BudgetServices): Budget {
  const lastCommit = createStore<CommitState>(() => ({ revision: 0, syncStateRevision: 0, origin: 'device' }));
  return { database, clock, cryptoProvider, settings: createBudgetSettings(database), lastCommit };
}

export function notifyCommit(budget: Budget, origin: CommitOrigin): void {
  budget.lastCommit.setState(({ revision }) => ({ revision: revision + 1, origin }));
}

/** Notifies subscribers but keeps `revision`, so that a sync that receives nothing does not repeat a screen's queries. */
export function notifySyncStateCommit(budget: Budget): void {
  budget.lastCommit.setState(({ syncStateRevision }) => ({ syncStateRevision: syncStateRevision + 1, origin: 'sync' }));
}
