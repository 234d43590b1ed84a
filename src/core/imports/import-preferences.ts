import { type } from 'arktype';
import type { Change } from '../storage/changes/change';
import type { Database } from '../storage/database/database';
import { getPreference, setPreference } from '../domain/preferences/preferences';
import type { Setting } from '../storage/settings/settings-store';
import { removeQueuedPendingCharges } from './queue/transitions';

export const SHOULD_APPROVE_AUTOMATICALLY: Setting<boolean> = {
  key: 'shouldApproveImportsAutomatically',
  schema: type('boolean'),
  defaultValue: false,
};

/** Actual's synced options of an account. Its own default for `reimport-deleted` is true. */
const DEFAULT_VALUES = {
  'import-pending': true,
  'import-notes': true,
  'import-transactions': true,
  'update-dates': false,
  'reimport-deleted': false,
};

type SyncOption = keyof typeof DEFAULT_VALUES;

export function getSyncOption(database: Database, accountId: string | null, option: SyncOption): boolean {
  const value = getPreference(database, `sync-${option}-${accountId}`);
  return value === null ? DEFAULT_VALUES[option] : value === 'true';
}

export function setShouldImportPending(change: Change, accountId: string, shouldImport: boolean): void {
  setPreference(change, `sync-import-pending-${accountId}`, String(shouldImport));
  if (!shouldImport) {
    removeQueuedPendingCharges(change.database, accountId);
  }
}
