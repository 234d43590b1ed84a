import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { getPreference, setPreference } from '../preferences/preferences';

/** Returns Actual's synced preference for the register of `accountId`, which is null for all accounts. */
export function shouldHideReconciled(database: Database, accountId: string | null): boolean {
  return getPreference(database, getPreferenceKey(accountId)) === 'true';
}

export function setHideReconciled(change: Change, accountId: string | null, shouldHide: boolean): void {
  setPreference(change, getPreferenceKey(accountId), String(shouldHide));
}

function getPreferenceKey(accountId: string | null): string {
  return `hide-reconciled-${accountId ?? 'all'}`;
}
