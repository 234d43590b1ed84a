import BetterSqlite3 from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Budget } from '../../../src/core/changes/budget';
import { ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGETS } from '../../../src/core/runtime/local-budgets';
import { SERVER_PROFILE } from '../../../src/core/runtime/server-profile';
import type { Setting } from '../../../src/core/settings/settings-store';
import type { Device } from './device';

const LOCAL_BUDGET = {
  serverUrl: 'https://localhost',
  fileId: 'test-file',
  name: 'Test Budget',
  directory: 'budgets/test',
};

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
  const { serverUrl } = LOCAL_BUDGET;
  const directory = path.join(device.documentDirectory, LOCAL_BUDGET.directory);
  mkdirSync(directory, { recursive: true });
  budget.database.runStatement('VACUUM INTO ?', [path.join(directory, 'db.sqlite')]);
  storeSetting(device, SERVER_PROFILE, { serverUrl });
  storeSetting(device, LOCAL_BUDGETS, [LOCAL_BUDGET]);
  storeSetting(device, ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGET.directory);
  device.secrets.set('credentials', JSON.stringify({ serverUrl, token: 'test-token' }));
  device.launchTime = budget.clock.getCurrentTime();
  device.isOnline = false;
}
