import BetterSqlite3 from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Budget } from '../../../src/core/storage/changes/budget';
import { ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGETS } from '../../../src/core/runtime/local-budgets/local-budgets';
import { SERVER_PROFILE } from '../../../src/core/runtime/auth/server-profile';
import type { Setting } from '../../../src/core/storage/settings/settings-store';
import type { Device } from './device';
import { createServerIdentity } from '../../../src/core/server/server-identity';

export const LOCAL_BUDGET = {
  origin: createServerIdentity('https://localhost'),
  fileId: 'test-file',
  name: 'Test Budget',
  directory: 'budgets/test',
};

const getDatabasePath = (device: Device): string =>
  path.join(device.documentDirectory, LOCAL_BUDGET.directory, 'db.sqlite');

/** Stores `value` for `setting` in the database of expo-sqlite/kv-store. Call it before a launch. */
export function storeSetting<Value>(device: Device, setting: Setting<Value>, value: Value): void {
  const directory = path.join(device.documentDirectory, 'SQLite');
  mkdirSync(directory, { recursive: true });
  const database = new BetterSqlite3(path.join(directory, 'ExpoSQLiteStorage'));
  database.exec('CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)');
  database.prepare('REPLACE INTO storage VALUES (?, ?)').run(setting.key, JSON.stringify(value));
  database.close();
}

/** Makes a copy of `budget` the open budget of `device`, which is then signed in, offline and at the budget's time. */
export function installBudget(device: Device, budget: Budget): void {
  const { origin } = LOCAL_BUDGET;
  mkdirSync(path.dirname(getDatabasePath(device)), { recursive: true });
  budget.database.runStatement('VACUUM INTO ?', [getDatabasePath(device)]);
  storeSetting(device, SERVER_PROFILE, origin);
  storeSetting(device, LOCAL_BUDGETS, [LOCAL_BUDGET]);
  storeSetting(device, ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGET.directory);
  device.secrets.set(
    'credentials',
    JSON.stringify({ serverId: origin.serverId, token: 'test-token', endpoints: [{ serverUrl: origin.serverUrl }] }),
  );
  device.launchTime = budget.clock.getCurrentTime();
  device.isOnline = false;
}

/** Runs `sql` on the file that `installBudget` has written, and that the app may have changed since. */
export function selectInstalledRows(device: Device, sql: string): unknown[] {
  const database = new BetterSqlite3(getDatabasePath(device), { readonly: true });
  const rows = database.prepare(sql).all();
  database.close();
  return rows;
}
