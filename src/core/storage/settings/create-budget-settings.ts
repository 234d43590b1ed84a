import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';
import { createSettingsStore, type SettingsStore } from './settings-store';

/** Settings of one budget on one phone. They are stored in the budget's file and are not synced. */
export function createBudgetSettings(database: Database): SettingsStore {
  return createSettingsStore({
    getItem: (key) =>
      database.selectRow(queryBuilder.selectFrom('client_values').select('value').where('key', '=', key))?.value ??
      null,
    setItem: (key, value) => database.runStatement(queryBuilder.replaceInto('client_values').values({ key, value })),
  });
}
