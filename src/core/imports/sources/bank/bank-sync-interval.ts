import { type } from 'arktype';
import type { Budget } from '../../../storage/changes/budget';
import type { Change } from '../../../storage/changes/change';
import type { Database } from '../../../storage/database/database';
import { getPreference, setPreference } from '../../../domain/preferences/preferences';
import type { Setting } from '../../../storage/settings/settings-store';
import { BANK_SYNC_REPORTS, listBankSyncStates } from './bank-sync-reports';

const INTERVAL_KEY = 'bank-sync-interval';

/**
 * When this phone last started a sync of all accounts. It limits a failing account to one request for each interval.
 */
export const LAST_BANK_SYNC_ATTEMPT_TIME: Setting<number> = {
  key: 'lastBankSyncAttemptTime',
  schema: type('number'),
  defaultValue: 0,
};

/** Returns Actual's synced interval of automatic bank sync. 0 turns it off. */
export function getBankSyncIntervalMinutes(database: Database): number {
  return Math.max(0, Number.parseInt(getPreference(database, INTERVAL_KEY) ?? '', 10) || 0);
}

export function setBankSyncIntervalMinutes(change: Change, intervalMinutes: number): void {
  setPreference(change, INTERVAL_KEY, String(intervalMinutes));
}

/**
 * Returns whether the interval has passed since this phone's last attempt, and since any device synced one of the
 * accounts.
 */
export function isBankSyncDue({ database, settings, clock }: Budget): boolean {
  const intervalMs = getBankSyncIntervalMinutes(database) * 60_000;
  // A time far in the future comes from a wrong clock, and must not suspend the sync until then.
  const hasElapsed = (time: number): boolean => Math.abs(clock.getCurrentTime() - time) >= intervalMs;
  return (
    intervalMs > 0 &&
    hasElapsed(settings.getValue(LAST_BANK_SYNC_ATTEMPT_TIME)) &&
    listBankSyncStates(database, settings.getValue(BANK_SYNC_REPORTS)).some(
      ({ provider, lastSyncTime }) => provider !== null && hasElapsed(lastSyncTime ?? 0),
    )
  );
}
