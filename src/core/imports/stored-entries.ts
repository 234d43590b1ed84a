import type { Change } from '../changes/change';
import type { ClientTables } from '../database/client-tables';
import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { SqlValue } from '../database/sqlite-connection';
import { toFlag } from '../database/synced-tables';
import type { ImportEntry } from './import-entry';

/** A queued entry that no device has approved or discarded yet. */
export const IS_PENDING_SQL = `entry.status = 'queued' AND NOT EXISTS (
  SELECT 1 FROM transactions t
  WHERE ((t.financial_id = entry.imported_id AND +t.acct = entry.account_id)
      OR (t.id = entry.transaction_id AND entry.imported_id IS NULL))
    AND (t.tombstone = 0 OR entry.is_restored = 0))`;

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

/** `conditionSql` refers to the table as `entry`. The newest entry is first. */
export function selectEntries(
  database: Database,
  conditionSql: string,
  parameters: SqlValue[] = [],
  limit = NO_LIMIT,
): ImportEntry[] {
  const rows = database.selectRows<ClientTables['client_imports']>(
    `SELECT details, status, review, transaction_id, sort_order, is_restored FROM client_imports entry
     WHERE ${conditionSql} ORDER BY +date DESC, sort_order DESC, id LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => {
    const { record, choices, mergedSources }: ImportEntry = JSON.parse(row.details);
    return {
      record,
      choices,
      mergedSources,
      status: row.status,
      review: row.review,
      transactionId: row.transaction_id,
      sortOrder: row.sort_order,
      isRestored: row.is_restored === 1,
    };
  });
}

export function listEntriesById(database: Database, importIds: readonly string[]): ImportEntry[] {
  return selectEntries(database, `id IN (${VALUE_LIST_SQL})`, [JSON.stringify(importIds)]);
}

export function findEntry(database: Database, importId: string): ImportEntry | null {
  return listEntriesById(database, [importId])[0] ?? null;
}

/** Undoing the history entry `historyId` queues `entries` again. */
export function storeEntries(
  database: Database,
  entries: readonly ImportEntry[],
  historyId: number | null = null,
): void {
  for (const { record, choices, mergedSources, status, review, transactionId, sortOrder, isRestored } of entries) {
    database.runStatement(
      `REPLACE INTO client_imports (id, source, account_id, imported_id, date, amount, details,
         status, review, transaction_id, sort_order, is_restored, history_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        record.id,
        record.source,
        record.accountId,
        record.importedId,
        record.date,
        record.amount,
        JSON.stringify({ record, choices, mergedSources }),
        status,
        review,
        transactionId,
        sortOrder,
        toFlag(isRestored),
        historyId,
      ],
    );
  }
}

/** The id that `commitChange` will give the history entry of `change`, or null while it has changed no synced row. */
export function getNextHistoryId({ database, rowChanges }: Change): number | null {
  const latestEntry = database.selectRow<{ id: number | null }>('SELECT max(id) AS id FROM client_history');
  return rowChanges.length === 0 ? null : (latestEntry?.id ?? 0) + 1;
}
