import { addCalendarDays, fromStoredDate, toStoredDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { Flag } from '../../storage/database/synced-tables';
import { findImportAmount, isCaptured, type ImportEntry } from '../import-entry';
import { MAX_SETTLEMENT_DAY_COUNT } from '../matching/compare-with-own-report';
import type { MatchCandidate, Report } from '../matching/match-types';
import {
  HAS_SEARCHED_AMOUNT_SQL,
  listCandidateEntries,
  listSavedEntries,
  type CandidateSearch,
} from '../queue/queries';
import { parseStoredRecord } from '../raw-synced-data';
import { MAX_MATCH_DAY_COUNT } from '../source-policies';
import type { DraftedImport } from './create-import-drafter';
import { getScheduleCandidateId, type ScheduleCandidate } from './list-schedule-candidates';

interface CandidateRow extends Pick<MatchCandidate, 'accountId' | 'amount' | 'parentId' | 'payeeId' | 'payeeName'> {
  id: string;
  date: number;
  importedId: string | null;
  merchant: string | null;
  rawSyncedData: string | null;
  scheduleId: string | null;
  isTransfer: Flag;
  isCleared: Flag;
  isLive: Flag;
}

/** Actual's editor moves a split's payee to its lines. */
const LINE_PAYEE_ID_SQL = `
  SELECT payeeId FROM client_live_transactions WHERE parentId = t.id AND payeeId IS NOT NULL ORDER BY sortOrder DESC`;

const isImportedSql = (alias: string): string =>
  `COALESCE(${alias}.financial_id, ${alias}.raw_synced_data) IS NOT NULL`;

/**
 * A split that was imported as a whole has no candidate lines, and one that is imported line by line no candidate
 * parent.
 */
const IS_MATCHABLE_PART_SQL = `${isImportedSql('t')} OR NOT EXISTS (
  SELECT 1 FROM transactions other
  WHERE ((t.isChild = 1 AND other.id = t.parent_id) OR (t.isParent = 1 AND other.parent_id = t.id))
    AND +other.tombstone = 0 AND ${isImportedSql('other')})`;

/** An uncleared transaction can be a pending charge or an estimate, so it is a candidate whatever its amount. */
const CANDIDATE_ROWS_SQL = `
  SELECT *, (SELECT name FROM payees WHERE id = payeeId) AS payeeName FROM (
    SELECT t.id, t.acct AS accountId, t.date, IFNULL(t.amount, 0) AS amount, t.financial_id AS importedId,
      t.imported_description AS merchant, t.raw_synced_data AS rawSyncedData, t.schedule AS scheduleId,
      iif(t.isChild = 1, t.parent_id, NULL) AS parentId, t.transferred_id IS NOT NULL AS isTransfer,
      t.cleared AS isCleared, EXISTS (SELECT 1 FROM client_live_transactions WHERE id = t.id) AS isLive,
      IFNULL((SELECT payeeId FROM client_live_transactions WHERE id = t.id), (${LINE_PAYEE_ID_SQL})) AS payeeId
    FROM transactions t
    WHERE t.id IN (
        ${VALUE_LIST_SQL}
        UNION ALL SELECT id FROM transactions WHERE financial_id IN (${VALUE_LIST_SQL}) AND +acct IN (${VALUE_LIST_SQL})
        UNION ALL SELECT id FROM transactions
          WHERE acct IN (${VALUE_LIST_SQL}) AND date BETWEEN ? AND ? AND (cleared = 0 OR ${HAS_SEARCHED_AMOUNT_SQL}))
      AND +t.date IS NOT NULL AND t.starting_balance_flag IS NOT 1 AND (${IS_MATCHABLE_PART_SQL}))
  ORDER BY id`;

/** Returns the payments that any of `items` could match. `matchRecords` checks each pair. */
export function listMatchCandidates(
  database: Database,
  items: DraftedImport[],
  schedules: ScheduleCandidate[],
): MatchCandidate[] {
  const dates = items.flatMap(({ entry, draft }) => [entry.record.date, draft.date]).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) {
    return [];
  }
  const search: CandidateSearch = {
    accountIds: [...new Set(items.flatMap(({ entry, draft }) => [entry.record.accountId, draft.accountId]))],
    amounts: items.flatMap(({ entry, draft }) => [entry.record.amount, draft.amount]),
    unsettledAmounts: items.flatMap(({ entry, draft }) => (entry.record.isSettled ? [] : draft.amount)),
    importedIds: items.map(({ entry }) => entry.record.importedId),
    ids: items.flatMap((item) => [item.derivedTransactionId, ...item.entry.possibleMatches.map(({ id }) => id)]),
    ledgerSources: items.map(({ entry }) => entry.record.source).filter((source) => !isCaptured(source)),
    startDate: addCalendarDays(firstDate, -MAX_SETTLEMENT_DAY_COUNT),
    endDate: addCalendarDays(lastDate, MAX_MATCH_DAY_COUNT),
  };
  const entries = listCandidateEntries(database, search);
  const { queued = [], processed = [] } = Object.groupBy(entries, ({ status }) =>
    status === 'queued' ? 'queued' : 'processed',
  );
  // The user may have moved an entry's transaction to any account, date or amount.
  const transactionIds = [...search.ids, ...processed.map((entry) => entry.transactionId)];
  const rows = database.selectRows<CandidateRow>(CANDIDATE_ROWS_SQL, [
    ...[transactionIds, search.importedIds, search.accountIds, search.accountIds].map((list) => JSON.stringify(list)),
    toStoredDate(addCalendarDays(firstDate, -MAX_MATCH_DAY_COUNT)),
    toStoredDate(search.endDate),
    JSON.stringify(search.amounts),
    JSON.stringify(search.unsettledAmounts),
  ]);
  const savedEntries = listSavedEntries(
    database,
    rows.map((row) => row.id),
  );
  const entriesByRowId = Object.groupBy(savedEntries, (entry) => entry.transactionId ?? '');
  const entriesWithoutRow = processed.filter((entry) => entriesByRowId[entry.transactionId ?? ''] === undefined);
  return [
    ...rows.map((row) => toRowCandidate(row, entriesByRowId[row.id] ?? [], schedules)),
    ...[...queued, ...entriesWithoutRow].map(toEntryCandidate),
    ...schedules.filter(({ isAwaited, accountId }) => isAwaited && search.accountIds.includes(accountId)),
  ];
}

function toRowCandidate(row: CandidateRow, entries: ImportEntry[], schedules: ScheduleCandidate[]): MatchCandidate {
  const { id, parentId, accountId, amount, payeeId, payeeName, scheduleId } = row;
  const isOwnSchedule = (other: ScheduleCandidate): boolean =>
    other.schedule.id === scheduleId && other.accountId === accountId;
  const reports = [...entries.map(toEntryReport), ...listRowReports(row, entries)];
  const isUnmatchedPosting = scheduleId !== null && row.isLive === 1 && row.isCleared === 0;
  return {
    kind: row.isLive === 1 ? 'transaction' : 'deleted',
    ids: [
      id,
      ...entries.map(({ record }) => record.id),
      ...(isUnmatchedPosting ? [getScheduleCandidateId(scheduleId)] : []),
    ],
    transactionId: id,
    parentId,
    accountId,
    date: fromStoredDate(row.date),
    amount,
    payeeId,
    payeeName,
    isTransfer: row.isTransfer === 1,
    isCleared: row.isCleared === 1,
    schedule: (isUnmatchedPosting && schedules.find(isOwnSchedule)?.schedule) || null,
    entries,
    reports,
  };
}

/** Converts an entry without a row: a queued one, one that a rule discarded, or one whose tombstone a reset removed. */
function toEntryCandidate(entry: ImportEntry): MatchCandidate {
  const { record, choices, status } = entry;
  return {
    kind: status === 'queued' ? 'pendingImport' : 'deleted',
    ids: [record.id],
    transactionId: null,
    parentId: null,
    accountId: record.accountId,
    date: record.date,
    amount: findImportAmount(entry) ?? 0,
    payeeId: choices.payee?.payeeId ?? null,
    payeeName: null,
    isTransfer: false,
    isCleared: record.isSettled,
    schedule: null,
    entries: [entry],
    reports: [toEntryReport(entry)],
  };
}

function toEntryReport({ record, review }: ImportEntry): Report {
  return { ...record, isTracked: review === null };
}

/** Returns what another device has stored on `row`. */
function listRowReports(row: CandidateRow, entries: ImportEntry[]): Report[] {
  const { accountId, importedId, merchant, rawSyncedData } = row;
  const isFromEntry = entries.some(
    ({ record }) => record.importedId === importedId && record.rawSyncedData === rawSyncedData,
  );
  if (isFromEntry || (importedId ?? merchant ?? rawSyncedData) === null) {
    return [];
  }
  const values = parseStoredRecord(rawSyncedData) ?? {
    source: null,
    date: fromStoredDate(row.date),
    amount: row.amount,
    isSettled: row.isCleared === 1,
  };
  return [{ ...values, accountId, importedId, merchant, isTracked: false }];
}
