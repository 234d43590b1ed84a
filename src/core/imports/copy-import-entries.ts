import type { Database } from '../storage/database/database';
import { VALUE_LIST_SQL } from '../storage/database/sql-condition';
import { addCalendarDays, type CalendarDate } from '../foundation/dates/calendar-date';
import type { ImportEntry } from './import-entry';
import { listCurrentEntries, listPendingEntries } from './queue/queries';
import { restoreEntries } from './queue/transitions';

/** Older records are outside every download and every match window. */
const MAX_AGE_DAY_COUNT = 100;

/**
 * Carries this phone's imports over to a new download of the budget. An import whose transaction did not reach
 * `target` is queued again.
 */
export function copyImportEntries(source: Database, target: Database, today: CalendarDate): void {
  const entries = listCurrentEntries(source, addCalendarDays(today, -MAX_AGE_DAY_COUNT));
  const pendingIds = new Set(listPendingEntries(source).map(({ record }) => record.id));
  const idsJson = JSON.stringify(entries.map((entry) => entry.transactionId));
  const selectIds = (database: Database, table: string): Set<string | null> =>
    new Set(
      database
        .selectRows<{ id: string }>(`SELECT id FROM ${table} WHERE id IN (${VALUE_LIST_SQL})`, [idsJson])
        .map((row) => row.id),
    );
  const sourceIds = selectIds(source, 'client_live_transactions');
  const targetIds = selectIds(target, 'transactions');

  function getStatus({ record, status, transactionId }: ImportEntry): ImportEntry['status'] {
    if (status === 'queued') {
      // A reset removes the tombstone with which another device discarded the record.
      return pendingIds.has(record.id) ? 'queued' : 'saved';
    }
    return status === 'saved' && sourceIds.has(transactionId) && !targetIds.has(transactionId) ? 'queued' : status;
  }

  // A history id is valid only in `source`.
  restoreEntries(
    target,
    entries.map((entry) => ({ ...entry, status: getStatus(entry), historyId: null })),
  );
}
