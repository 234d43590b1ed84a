import type { Change, RowChange } from '../../storage/changes/change';
import { getPreference, setPreference } from './preferences';

const KEY_PREFIX = 'sync-reimport-deleted-';

/** Without this preference, the official bank sync imports a deleted transaction again. An explicit choice is kept. */
export function preventReimport(change: Change, accountId: string): void {
  const key = KEY_PREFIX + accountId;
  if (getPreference(change.database, key) === null) {
    setPreference(change, key, 'false');
  }
}

export function isReimportPreference({ table, rowId }: RowChange): boolean {
  return table === 'preferences' && rowId.startsWith(KEY_PREFIX);
}
