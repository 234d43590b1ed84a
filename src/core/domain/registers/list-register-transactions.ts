import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';
import { joinConditions, type SqlCondition } from '../../storage/database/sql-condition';
import {
  fromStoredDate,
  MAX_CALENDAR_DATE,
  toStoredDate,
  type CalendarDate,
} from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import { createSearchCondition, parseSearchTerms } from './search-condition';
import { REGISTER_ORDER_SQL } from '../transactions/transaction-queries';

export const MAX_SEARCH_LENGTH = 100;

const STATUS_SQL = {
  all: 'true',
  uncleared: 'isCleared IS NOT 1 AND isReconciled IS NOT 1',
  cleared: 'isCleared = 1 AND isReconciled IS NOT 1',
  reconciled: 'isReconciled = 1',
  unreconciled: 'isReconciled IS NOT 1',
};

export type StatusFilter = keyof typeof STATUS_SQL;

export interface RegisterFilter {
  /** Null for all accounts. */
  accountId: string | null;
  searchText?: string;
  status?: StatusFilter;
  startDate?: CalendarDate;
}

/** One row of a list. It is small because only the rows on screen load their transaction. */
export interface RegisterItem {
  id: string;
  /** `YYYYMMDD`. */
  storedDate: number;
  amount: Amount;
  /** The account's balance after this transaction. Set only in an unfiltered register of one account. */
  runningBalance?: Amount;
}

/** The cast keeps one corrupt amount from spreading to totals and running balances. */
export const REGISTER_ITEM_COLUMNS_SQL = 'id, date AS storedDate, CAST(amount AS INTEGER) AS amount';

export function isRegisterFiltered({ searchText = '', status = 'all' }: RegisterFilter): boolean {
  return searchText.trim() !== '' || status !== 'all';
}

/** Returns the matching transactions, newest first. A search text longer than `MAX_SEARCH_LENGTH` matches nothing. */
export async function listRegisterTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  filter: RegisterFilter,
): Promise<RegisterItem[]> {
  const { accountId, searchText = '', status = 'all', startDate } = filter;
  if (searchText.length > MAX_SEARCH_LENGTH) {
    return [];
  }
  const terms = parseSearchTerms(database, searchText);
  const hasRunningBalance = accountId !== null && !isRegisterFiltered(filter);
  // Subtracting from the stored balance avoids reading the transactions before startDate.
  let balance = getStoredBalance(database, accountId);

  return scanTransactions(database, { signal, accountId, startDate }, (bounds) => {
    const scope = joinConditions([{ sql: 'date BETWEEN ? AND ?', parameters: bounds }, filterByAccount(accountId)]);
    const condition = joinConditions([scope, terms.length > 0 && createSearchCondition(database, terms, scope)]);
    const items = database.selectRows<RegisterItem>(
      `SELECT ${REGISTER_ITEM_COLUMNS_SQL} FROM client_live_transactions AS txn
       WHERE isChild = 0 AND ${STATUS_SQL[status]} AND ${condition.sql} ORDER BY ${REGISTER_ORDER_SQL}`,
      condition.parameters,
    );
    if (hasRunningBalance) {
      for (const item of items) {
        item.runningBalance = balance;
        balance -= item.amount;
      }
    }
    return items;
  });
}

/**
 * Returns the `startDate` that lists at least `rowCount` more transactions than `currentStartDate`. Undefined lists
 * all.
 */
export function findPageStartDate(
  database: Database,
  accountId: string | null,
  rowCount: number,
  currentStartDate: CalendarDate = MAX_CALENDAR_DATE,
): CalendarDate | undefined {
  const condition = joinConditions([
    { sql: 'date > 0 AND date < ?', parameters: [toStoredDate(currentStartDate)] },
    filterByAccount(accountId),
  ]);
  const row = database.selectRow<{ date: number }>(
    `SELECT date FROM client_live_transactions WHERE isChild = 0 AND ${condition.sql}
     ORDER BY date DESC LIMIT 1 OFFSET ?`,
    [...condition.parameters, rowCount - 1],
  );
  return row === null ? undefined : fromStoredDate(row.date);
}

function filterByAccount(accountId: string | null): SqlCondition | false {
  return accountId !== null && { sql: 'accountId = ?', parameters: [accountId] };
}

function getStoredBalance(database: Database, accountId: string | null): Amount {
  const sql = 'SELECT balance FROM client_account_sums WHERE account_id = ?';
  return database.selectRow<{ balance: Amount }>(sql, [accountId])?.balance ?? 0;
}
