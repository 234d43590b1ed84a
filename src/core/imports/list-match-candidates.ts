import type { Database } from '../database/database';
import { VALUE_LIST_SQL } from '../database/sql-condition';
import type { Flag } from '../database/synced-tables';
import { addCalendarDays, fromStoredDate, toStoredDate, type CalendarDate } from '../dates/calendar-date';
import type { RuleResult } from '../transactions/rule-result';
import type { ImportEntry, ImportRecord } from './import-entry';
import { IS_PENDING_SQL, selectEntries } from './stored-entries';

/** Actual's limit for the days between a record and the transaction that it matches. */
export const MAX_MATCH_DAY_COUNT = 7;

/** A transaction, or a pending import when `transactionId` is null, that a record could be another report of. */
export interface MatchCandidate extends Pick<
  ImportRecord,
  'accountId' | 'amount' | 'date' | 'importedId' | 'merchant' | 'isSettled'
> {
  transactionId: string | null;
  payeeId: string | null;
  payeeName: string | null;
  /** The entries that already stand for this payment. */
  entries: ImportEntry[];
}

type TransactionRow = Omit<MatchCandidate, 'date' | 'isSettled' | 'entries'> & { date: number; isCleared: Flag };

/** Actual's editor moves a split's payee to its lines. */
const LINE_PAYEE_ID_SQL = `
  SELECT payeeId FROM client_live_transactions WHERE parentId = t.id AND payeeId IS NOT NULL ORDER BY sortOrder DESC`;

const CANDIDATE_TRANSACTIONS_SQL = `
  SELECT *, (SELECT name FROM payees WHERE id = payeeId) AS payeeName FROM (
    SELECT id AS transactionId, accountId, amount, date, importedId, importedPayee AS merchant, isCleared,
      IFNULL(payeeId, (${LINE_PAYEE_ID_SQL})) AS payeeId
    FROM client_live_transactions t
    WHERE accountId IN (${VALUE_LIST_SQL}) AND amount IN (${VALUE_LIST_SQL})
      AND date BETWEEN ? AND ? AND isStartingBalance IS NOT 1
      AND (isChild = 0 OR (SELECT financial_id FROM transactions WHERE id = parentId) IS NULL))
  ORDER BY +transactionId`;

/** Narrows by the accounts, amounts and dates of all `drafts` together. `findMatches` checks each pair. */
export function listMatchCandidates(database: Database, drafts: RuleResult[]): MatchCandidate[] {
  const range = getDateRange(drafts);
  if (range === null) {
    return [];
  }
  const lists = [drafts.map((draft) => draft.accountId), drafts.map((draft) => draft.amount)].map((list) =>
    JSON.stringify(list),
  );
  const rows = database.selectRows<TransactionRow>(CANDIDATE_TRANSACTIONS_SQL, [...lists, ...range.map(toStoredDate)]);
  const savedEntries = selectEntries(database, `+status = 'saved' AND transaction_id IN (${VALUE_LIST_SQL})`, [
    JSON.stringify(rows.map((row) => row.transactionId)),
  ]);
  const pendingEntries = selectEntries(
    database,
    `+account_id IN (${VALUE_LIST_SQL}) AND amount IN (${VALUE_LIST_SQL})
     AND date BETWEEN ? AND ? AND ${IS_PENDING_SQL}`,
    [...lists, ...range],
  );
  return [
    ...rows.map((row) => ({
      ...row,
      date: fromStoredDate(row.date),
      isSettled: row.isCleared === 1,
      entries: savedEntries.filter((entry) => entry.transactionId === row.transactionId),
    })),
    ...pendingEntries.map((entry) => ({
      ...entry.record,
      transactionId: null,
      payeeId: null,
      payeeName: null,
      entries: [entry],
    })),
  ];
}

function getDateRange(drafts: RuleResult[]): CalendarDate[] | null {
  const dates = drafts.map((draft) => draft.date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate === undefined || lastDate === undefined
    ? null
    : [addCalendarDays(firstDate, -MAX_MATCH_DAY_COUNT), addCalendarDays(lastDate, MAX_MATCH_DAY_COUNT)];
}
