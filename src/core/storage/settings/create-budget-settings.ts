import type { Database } from '../database/database';
import { createSettingsStore, type SettingsStore } from './settings-store';

/** Returns the settings of one budget on one device. They are stored in the budget's file and are not synced. */
export function createBudgetSettings(database: Database): SettingsStore {
  return createSettingsStore({
    getItem: (key) =>
      database.selectRow<{ value: string }>('SELECT value FROM client_values WHERE key = ?', [key])?.value ?? null,
    setItem: (key, value) =>
      database.runStatement('REPLACE INTO client_values (key, value) VALUES (?, ?)', [key, value]),
  });
}
