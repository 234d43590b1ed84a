import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';

export function getPreference(database: Database, key: string): string | null {
  return (
    database.selectRow<{ value: string | null }>('SELECT value FROM preferences WHERE id = ?', [key])?.value ?? null
  );
}

/** Returns the preference `key` if it is one of `choices`, and otherwise the first choice. */
export function getPreferenceChoice<Choice extends string>(
  database: Database,
  key: string,
  choices: readonly [Choice, ...Choice[]],
): Choice {
  const value = getPreference(database, key);
  return choices.find((choice) => choice === value) ?? choices[0];
}

/** Sets the synced preference `key`. A null `value` removes it. */
export function setPreference(change: Change, key: string, value: string | null): void {
  change.writeRows('preferences', [{ id: key, value }]);
}
