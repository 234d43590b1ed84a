import type { Change } from '../changes/change';
import { getPreference, setPreference } from './preferences';

/** Without this preference, the official bank sync imports a deleted transaction again. An explicit choice is kept. */
export function preventReimport(change: Change, accountId: string): void {
  const key = `sync-reimport-deleted-${accountId}`;
  if (getPreference(change.database, key) === null) {
    setPreference(change, key, 'false');
  }
}
