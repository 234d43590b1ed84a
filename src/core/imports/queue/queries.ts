import type { ClientTables } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { SqlValue } from '../../storage/database/sqlite-connection';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import type { ImportEntry } from '../import-entry';
import { MAX_TIP_FACTOR } from '../matching/compare-with-payment';
import { MAX_MATCH_DAY_COUNT, type ImportSource } from '../source-policies';

const getStoredDateSql = (dayOffset: number): string =>
  `CAST(strftime('%Y%m%d', entry.date, '${dayOffset} days') AS INTEGER)`;

const IS_SIMILAR_SQL = `(t.amount = entry.amount OR entry.is_settled = 0 OR entry.amount IS NULL)
  AND +t.date BETWEEN ${getStoredDateSql(-MAX_MATCH_DAY_COUNT)} AND ${getStoredDateSql(MAX_MATCH_DAY_COUNT)}
  AND t.id NOT IN (SELECT value ->> 'id' FROM json_each(entry.details, '$.possibleMatches'))`;

/**
 * Another device has imported the entry's record as transaction `t`. A bank can reuse an id, so `t` must also agree
 * with the entry, and not belong to another entry with that id.
 */
const HAS_RECORD_SQL = `t.financial_id = entry.imported_id AND +t.acct = entry.account_id
  AND (t.raw_synced_data = entry.details ->> '$.record.rawSyncedData' OR (${IS_SIMILAR_SQL}))
  AND NOT EXISTS (SELECT 1 FROM client_imports WHERE transaction_id = t.id AND imported_id = entry.imported_id)`;

/** A queued entry that no device has approved or discarded yet. */
export const IS_PENDING_SQL = `entry.status = 'queued' AND NOT EXISTS (
  SELECT 1 FROM transactions t
  WHERE (t.id = entry.transaction_id OR (${HAS_RECORD_SQL})) AND (t.tombstone = 0 OR entry.is_restored = 0))`;

/** A missing record is listed among the reviews instead. */
const IS_LISTED_SQL = `${IS_PENDING_SQL} AND entry.review IS NOT 'missing'`;

const AWAITS_APPROVAL_SQL = `entry.has_question = 0 AND ${IS_LISTED_SQL}`;

/** An open question about another record already shows the entry. */
const IS_POSSIBLE_MATCH_SQL = `EXISTS (
  SELECT 1 FROM client_imports other, json_each(other.details, '$.possibleMatches') possibleMatch
  WHERE other.has_question = 1 AND other.review IS NULL AND NOT possibleMatch.value ->> 'isRejected'
    AND possibleMatch.value ->> 'id' IN (entry.id, entry.transaction_id))`;

/** A review ends by itself once its transaction is deleted, cleared or corrected on any device. */
const NEEDS_REVIEW_SQL = `entry.review IN ('missing', 'locked') AND NOT ${IS_POSSIBLE_MATCH_SQL} AND ((${IS_PENDING_SQL}) OR EXISTS (
  SELECT 1 FROM client_live_transactions t
  WHERE t.id = entry.transaction_id AND entry.status = 'saved'
    AND iif(entry.review = 'missing', t.isCleared = 0, t.amount != entry.amount)))`;

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

/** The entries of one source in one account, from `startDate`. */
export interface Ledger {
  source: ImportSource;
  accountId: string | null;
  startDate: CalendarDate;
}

/** What the records that are being matched have in common with their candidates. */
export interface CandidateSearch {
  accountIds: (string | null)[];
  amounts: (Amount | null)[];
  /** A candidate can be one of these plus a tip. */
  unsettledAmounts: Amount[];
  importedIds: (string | null)[];
  /** Ids of transactions and entries that are candidates whatever their values. */
  ids: string[];
  /** The sources whose pending charges are candidates whatever their amount. */
  ledgerSources: ImportSource[];
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Its parameters are `amounts` and `unsettledAmounts` of a `CandidateSearch`. */
export const HAS_SEARCHED_AMOUNT_SQL = `amount IN (${VALUE_LIST_SQL})
  OR EXISTS (${VALUE_LIST_SQL} WHERE 1.0 * amount / value BETWEEN 1 AND ${MAX_TIP_FACTOR})`;

/** Returns the entries that meet `conditionSql`, newest first. The alias of the table is `entry`. */
function listImportEntries(
  database: Database,
  conditionSql: string,
  parameters: SqlValue[] = [],
  limit = NO_LIMIT,
): ImportEntry[] {
  const rows = database.selectRows<ClientTables['client_imports']>(
    `SELECT details, status, review, transaction_id, history_id, sort_order, is_restored FROM client_imports entry
     WHERE ${conditionSql} ORDER BY +date DESC, sort_order DESC, id LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map((row) => {
    const { record, choices, mergedSources, possibleMatches }: ImportEntry = JSON.parse(row.details);
    return {
      record,
      choices,
      mergedSources,
      possibleMatches,
      status: row.status,
      review: row.review,
      transactionId: row.transaction_id,
      historyId: row.history_id,
      sortOrder: row.sort_order,
      isRestored: row.is_restored === 1,
    };
  });
}

export function listEntriesById(database: Database, importIds: readonly string[]): ImportEntry[] {
  return listImportEntries(database, `id IN (${VALUE_LIST_SQL})`, [JSON.stringify(importIds)]);
}

export function findEntry(database: Database, importId: string): ImportEntry | null {
  return listEntriesById(database, [importId])[0] ?? null;
}

/** Returns those of `importIds` whose entry has left the queue. */
export function listProcessedIds(database: Database, importIds: readonly string[]): string[] {
  const sql = `SELECT id FROM client_imports WHERE id IN (${VALUE_LIST_SQL}) AND status != 'queued'`;
  return database.selectRows<{ id: string }>(sql, [JSON.stringify(importIds)]).map((row) => row.id);
}

/** Returns what became of those of `importIds` that this phone has imported and not undone. */
export function listImportResults(
  database: Database,
  importIds: readonly string[],
): { id: string; result: 'matched' | 'question' | 'deleted' }[] {
  return database.selectRows(
    `SELECT id, CASE
       WHEN status = 'merged' OR EXISTS (SELECT 1 FROM client_live_transactions WHERE id = entry.transaction_id) THEN 'matched'
       WHEN status = 'queued' THEN 'question' ELSE 'deleted' END AS result
     FROM client_imports entry WHERE id IN (${VALUE_LIST_SQL}) AND status != 'undone'`,
    [JSON.stringify(importIds)],
  );
}

export function hasUndoneEntry(database: Database, { accountId, startDate }: Ledger, endDate: CalendarDate): boolean {
  const sql =
    "SELECT 1 FROM client_imports WHERE account_id = ? AND date BETWEEN ? AND ? AND status = 'undone' LIMIT 1";
  return database.selectRow(sql, [accountId, startDate, endDate]) !== null;
}

export function findPendingEntry(database: Database, importId: string): ImportEntry | null {
  return listImportEntries(database, `id = ? AND ${IS_PENDING_SQL}`, [importId])[0] ?? null;
}

export function listPendingEntries(database: Database): ImportEntry[] {
  return listImportEntries(database, IS_PENDING_SQL);
}

/** Returns the pending entries that have neither a question nor a review. */
export function listEntriesToApprove(database: Database, limit = NO_LIMIT): ImportEntry[] {
  return listImportEntries(database, AWAITS_APPROVAL_SQL, [], limit);
}

export function listEntriesToApproveById(database: Database, importIds: readonly string[]): ImportEntry[] {
  return listImportEntries(database, `id IN (${VALUE_LIST_SQL}) AND ${AWAITS_APPROVAL_SQL}`, [
    JSON.stringify(importIds),
  ]);
}

export function listEntriesToApproveByAmount(database: Database, amount: Amount): ImportEntry[] {
  return listImportEntries(database, `amount = ? AND ${AWAITS_APPROVAL_SQL}`, [amount]);
}

/** Returns the pending entries of `accountId` from other sources than `source`. */
export function listEntriesOfOtherSources(database: Database, { source, accountId }: Ledger): ImportEntry[] {
  return listImportEntries(database, `source != ? AND +account_id = ? AND ${IS_LISTED_SQL}`, [source, accountId]);
}

export function listEntriesWithQuestion(database: Database, limit = NO_LIMIT): ImportEntry[] {
  return listImportEntries(database, `has_question = 1 AND ${IS_LISTED_SQL}`, [], limit);
}

/** Returns the entries that have a question and one of `matchIds` among their possible matches. */
export function listEntriesByPossibleMatch(database: Database, matchIds: readonly string[]): ImportEntry[] {
  return listImportEntries(
    database,
    `has_question = 1 AND EXISTS (
       SELECT 1 FROM json_each(entry.details, '$.possibleMatches') possibleMatch
       WHERE possibleMatch.value ->> 'id' IN (${VALUE_LIST_SQL}))`,
    [JSON.stringify(matchIds)],
  );
}

export function listEntriesToReview(database: Database): ImportEntry[] {
  return listImportEntries(database, NEEDS_REVIEW_SQL);
}

/** Counts the entries that wait for an approval, an answer or a review. */
export function countOpenEntries(database: Database): number {
  const sql = `SELECT (SELECT count(*) FROM client_imports entry WHERE ${IS_LISTED_SQL})
    + (SELECT count(*) FROM client_imports entry WHERE ${NEEDS_REVIEW_SQL}) AS count`;
  return database.selectRow<{ count: number }>(sql)?.count ?? 0;
}

/** Returns the entries that are queued, have a review or are dated from `startDate`. */
export function listCurrentEntries(database: Database, startDate: CalendarDate): ImportEntry[] {
  return listImportEntries(database, "status = 'queued' OR review IS NOT NULL OR date >= ?", [startDate]);
}

/** Returns the ledger's pending charges and queued entries that have no review and are not among `listedIds`. */
export function listUnlistedEntries(database: Database, ledger: Ledger, listedIds: readonly string[]): ImportEntry[] {
  return listImportEntries(
    database,
    `account_id = ? AND date >= ? AND source = ? AND review IS NULL AND status != 'merged'
     AND (is_settled = 0 OR +status = 'queued') AND id NOT IN (${VALUE_LIST_SQL})`,
    [ledger.accountId, ledger.startDate, ledger.source, JSON.stringify(listedIds)],
  );
}

/** Returns the ledger's settled entries until `endDate` that are saved or await approval. */
export function listSettledEntries(database: Database, ledger: Ledger, endDate: CalendarDate): ImportEntry[] {
  return listImportEntries(
    database,
    `account_id = ? AND source = ? AND date BETWEEN ? AND ? AND is_settled = 1
     AND (status = 'saved' OR (${AWAITS_APPROVAL_SQL}))`,
    [ledger.accountId, ledger.source, ledger.startDate, endDate],
  );
}

export function listSavedEntries(database: Database, transactionIds: readonly string[]): ImportEntry[] {
  return listImportEntries(database, `+status IN ('saved', 'discarded') AND transaction_id IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(transactionIds),
  ]);
}

/** Returns the pending, saved and discarded entries that `search` describes. */
export function listCandidateEntries(database: Database, search: CandidateSearch): ImportEntry[] {
  const { accountIds, amounts, unsettledAmounts, importedIds, ids, ledgerSources, startDate, endDate } = search;
  return listImportEntries(
    database,
    `date BETWEEN ? AND ? AND account_id IN (${VALUE_LIST_SQL})
     AND (${HAS_SEARCHED_AMOUNT_SQL} OR imported_id IN (${VALUE_LIST_SQL}) OR +id IN (${VALUE_LIST_SQL})
       OR (is_settled = 0 AND (+status = 'queued' OR source IN (${VALUE_LIST_SQL}))))
     AND (+status IN ('saved', 'discarded') OR (+${IS_PENDING_SQL}))`,
    [
      startDate,
      endDate,
      ...[accountIds, amounts, unsettledAmounts, importedIds, ids, ledgerSources].map((list) => JSON.stringify(list)),
    ],
  );
}

/** `listSameIdPairs` runs after each commit, so it covers only this many days before an account's newest record. */
const PAIR_SEARCH_DAY_COUNT = 31;

const SAME_ID_PAIRS_SQL = `
  SELECT entry.id AS importId, original.id AS originalId, copy.id AS copyId
  FROM accounts account
  CROSS JOIN client_imports entry ON entry.account_id = account.id
    AND entry.date >= (
      SELECT date(max(date), '-${PAIR_SEARCH_DAY_COUNT} days') FROM client_imports WHERE account_id = account.id)
  CROSS JOIN transactions other ON other.financial_id = entry.imported_id AND +other.acct = account.id
    AND NOT EXISTS (SELECT 1 FROM client_imports WHERE transaction_id = other.id AND imported_id = entry.imported_id)
    AND ((other.amount = entry.amount AND other.date = ${getStoredDateSql(0)}) OR NOT EXISTS (
      SELECT 1 FROM transactions WHERE financial_id = entry.imported_id AND +tombstone = 0 LIMIT 1 OFFSET 2))
  CROSS JOIN client_live_transactions original ON original.id IN (entry.transaction_id, other.id)
  CROSS JOIN client_live_transactions copy ON copy.id IN (entry.transaction_id, other.id)
  WHERE +entry.status = 'saved' AND +entry.review IS NULL AND (entry.source != 'statement' OR other.amount = entry.amount)
    AND original.isChild = 0 AND copy.isChild = 0 AND copy.isReconciled = 0
    AND (original.isReconciled, original.isCleared, original.id) > (copy.isReconciled, copy.isCleared, copy.id)
  LIMIT ?`;

/**
 * Pairs each saved entry's transaction with the others that have its imported id and no entry. When more than two share
 * the id, the amount and the date must agree too. The original is the
 * reconciled or cleared one, so that every phone orders a pair in the same way.
 */
export function listSameIdPairs(
  database: Database,
  limit: number,
): { importId: string; originalId: string; copyId: string }[] {
  return database.selectRows(SAME_ID_PAIRS_SQL, [limit]);
}
