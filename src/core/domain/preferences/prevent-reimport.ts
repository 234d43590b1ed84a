import type { Change, RowChange } from '../../storage/changes/change';
import { getPreference, setPreference } from './preferences';

const KEY_PREFIX = 'sync-reimport-deleted-';

/**
 * Stops Actual's bank sync from importing deleted transactions of `accountId` again, unless the user has set that
 * preference.
 */
export function preventReimport(change: Change, accountId: string): void {
  const key = KEY_PREFIX + accountId;
  if (getPreference(change.database, key) === null) {
    setPreference(change, key, 'false');
  }
}

export function isReimportPreference({ table, rowId }: RowChange): boolean {
  return table === 'preferences' && rowId.startsWith(KEY_PREFIX);
}
