/**
 * Every write to `client_imports`.
 *
 *   enqueueEntry ──▶ queued ──┬─ markSaved ──────▶ saved ──────┬─ requeueUndoneEntries ──▶ queued
 *                             ├─ markDiscarded ──▶ discarded ──┘
 *                             └─ markMerged ─────▶ merged
 *
 * The undo of a file's import makes its entries `undone` instead of queuing them.
 */
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { toFlag } from '../../storage/database/synced-tables';
import { findImportAmount, findQuestion, isCaptured, type ImportEntry } from '../import-entry';
import { IMPORT_SOURCES } from '../source-policies';
import { IS_PENDING_SQL, type Ledger } from './queries';

/** The source of the record on transaction `t`, as `parseStoredRecord` reads it. */
const STORED_SOURCE_SQL = `iif(json_valid(t.raw_synced_data), IFNULL(t.raw_synced_data ->> 'importSource', 'bank'), NULL)`;

/** Lists `entry` in Pending Imports, or updates it there. */
export function enqueueEntry(database: Database, entry: ImportEntry): ImportEntry {
  return storeEntry(database, { ...entry, status: 'queued' });
}

/** Records that transaction `transactionId` stands for `entry`. The entry stays saved when that is deleted. */
export function markSaved(
  database: Database,
  entry: ImportEntry,
  transactionId: string | null,
  review: ImportEntry['review'] = null,
): ImportEntry {
  return storeEntry(database, { ...entry, status: 'saved', transactionId, review });
}

/** Discards `entry`. `tombstoneId` is the deleted transaction that keeps other devices from importing the record. */
export function markDiscarded(database: Database, entry: ImportEntry, tombstoneId: string | null = null): ImportEntry {
  return storeEntry(database, { ...entry, status: 'discarded', transactionId: tombstoneId });
}

/** Records that another entry stands for the payment of `entry`. */
export function markMerged(database: Database, entry: ImportEntry): void {
  storeEntry(database, { ...entry, status: 'merged', transactionId: null, review: null });
}

/** Asks for a review of `entry`, which its source no longer lists. */
export function markMissing(database: Database, entry: ImportEntry): void {
  storeEntry(database, { ...entry, review: 'missing' });
}

/** Keeps the transaction or the pending import of `importId` as it is. */
export function dismissReview(database: Database, importId: string): void {
  database.runStatement("UPDATE client_imports SET review = 'dismissed' WHERE id = ?", [importId]);
}

/** Makes the undo of `change` queue `entries` again. A change that writes no synced row has no undo. */
export function requeueOnUndo(change: Change, entries: readonly ImportEntry[]): void {
  change.historyListeners.push((historyId) => setHistoryId(change.database, entries, historyId));
}

/** Makes the undo of history entry `historyId` apply to `entries`. */
export function setHistoryId(database: Database, entries: readonly ImportEntry[], historyId: number): void {
  database.runStatement(`UPDATE client_imports SET history_id = ? WHERE id IN (${VALUE_LIST_SQL})`, [
    historyId,
    JSON.stringify(entries.map(({ record }) => record.id)),
  ]);
}

/**
 * Returns the entries that history entry `historyId` saved or discarded to Pending Imports. Call it after reverting the
 * rows. An entry keeps the id of a transaction that the undo deleted, so that a redo takes it out of the list again.
 */
export function requeueUndoneEntries(database: Database, historyId: number): void {
  // The rows of a file were never in Pending Imports, unless one has taken the place of another source's entry.
  database.runStatement(
    `UPDATE client_imports SET status = 'undone', has_question = 0, review = NULL, history_id = NULL
     WHERE history_id = ? AND source = 'statement' AND json_array_length(details, '$.mergedSources') = 0
       AND (SELECT description ->> 'type' FROM client_history WHERE id = ?) = 'importStatement'`,
    [historyId, historyId],
  );
  database.runStatement(
    `UPDATE client_imports SET status = 'queued', is_restored = 1, history_id = NULL,
       transaction_id = (SELECT id FROM transactions WHERE id = transaction_id AND tombstone = 1),
       has_question = json_array_length(details, '$.possibleMatches') > 0,
       details = json_set(details, '$.possibleMatches', json((
         SELECT json_group_array(json_set(value, '$.isRejected', json('false')))
         FROM json_each(details, '$.possibleMatches'))))
     WHERE history_id = ?`,
    [historyId],
  );
}

/** Forgets `entry`, because its source has replaced the record with another. */
export function removeReplacedEntry(database: Database, entry: ImportEntry): void {
  database.runStatement('DELETE FROM client_imports WHERE id = ?', [entry.record.id]);
}

/** Removes the pending charges that the user has not edited. They are queued again when they settle. */
export function removeQueuedPendingCharges(database: Database, accountId: string): void {
  const ledgerSources = IMPORT_SOURCES.filter((source) => !isCaptured(source));
  database.runStatement(
    `DELETE FROM client_imports
     WHERE status = 'queued' AND account_id = ? AND source IN (${VALUE_LIST_SQL})
       AND is_settled = 0 AND details ->> '$.choices' = '{}'`,
    [accountId, JSON.stringify(ledgerSources)],
  );
}

/** Removes the queued entries whose id starts with `importIdPrefix`, unless another source's was merged into them. */
export function removeQueuedEntriesByPrefix(database: Database, importIdPrefix: string): void {
  database.runStatement(
    `DELETE FROM client_imports
     WHERE status = 'queued' AND instr(id, ?) = 1 AND json_array_length(details, '$.mergedSources') = 0`,
    [importIdPrefix],
  );
}

/**
 * Forgets the entries of a ledger that another device has overtaken, so that its records are matched with what the
 * transactions say. These are queued entries that it has processed and that are not among `listedIds`, and saved
 * entries whose transaction it has given another record.
 */
export function removeOutdatedEntries(database: Database, ledger: Ledger, listedIds: readonly string[]): void {
  database.runStatement(
    `DELETE FROM client_imports AS entry WHERE source = ? AND account_id = ? AND date >= ? AND CASE status
       WHEN 'queued' THEN id NOT IN (${VALUE_LIST_SQL}) AND NOT (${IS_PENDING_SQL})
       WHEN 'saved' THEN EXISTS (
         SELECT 1 FROM transactions t
         WHERE t.id = entry.transaction_id AND t.financial_id != entry.imported_id AND t.tombstone = 0
           AND t.reconciled = 0 AND entry.review IS NOT 'locked' AND ${STORED_SOURCE_SQL} = entry.source)
     END`,
    [ledger.source, ledger.accountId, ledger.startDate, JSON.stringify(listedIds)],
  );
}

/** Stores `entries` as they are, in a new download of the budget. */
export function restoreEntries(database: Database, entries: readonly ImportEntry[]): void {
  database.runTransaction(() => entries.forEach((entry) => storeEntry(database, entry)));
}

function storeEntry(database: Database, entry: ImportEntry): ImportEntry {
  const { record, choices, mergedSources, possibleMatches } = entry;
  database.runStatement(
    `REPLACE INTO client_imports (id, source, account_id, imported_id, date, amount, is_settled, details,
       status, has_question, review, transaction_id, history_id, sort_order, is_restored)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      record.source,
      record.accountId,
      record.importedId,
      record.date,
      findImportAmount(entry),
      toFlag(record.isSettled),
      JSON.stringify({ record, choices, mergedSources, possibleMatches }),
      entry.status,
      toFlag(entry.status === 'queued' && findQuestion(entry) !== null),
      entry.review,
      entry.transactionId,
      entry.historyId,
      entry.sortOrder,
      toFlag(entry.isRestored),
    ],
  );
  return entry;
}
