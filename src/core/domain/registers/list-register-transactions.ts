import type { Database } from '../../storage/database/database';
import { buildChunkCondition, scanTransactions, type DateRange } from '../../storage/database/scan-transactions';
import { joinConditions, type SqlCondition } from '../../storage/database/sql-condition';
import {
  fromStoredDate,
  MAX_CALENDAR_DATE,
  toStoredDate,
  type CalendarDate,
} from '../../foundation/dates/calendar-date';
import type { Amount } from '../../foundation/money/amount';
import { getFilterDateRange } from '../filters/comparison-conditions';
import { compileFilter } from '../filters/compile-filter';
import { STATUS_CONDITIONS, type StatusFilter } from '../filters/create-conditions';
import { createFilter, type Filter } from '../filters/filter';
import { MAX_SEARCH_LENGTH } from '../filters/suggest-filters';
import { REGISTER_ORDER_SQL } from '../transactions/transaction-queries';
import { createSearchCondition, parseSearchTerms } from './search-condition';

/** The fields that can differ between the lines of a split, apart from the amount. */
const SPLIT_LINE_FIELDS = ['category', 'category_group', 'payee', 'notes', 'transfer'];

/** A row must match every field that is set. */
export interface RegisterFilter extends DateRange {
  /** Null for all accounts. */
  accountId: string | null;
  searchText?: string;
  status?: StatusFilter;
  filters?: Filter[];
  /** A condition on split lines and unsplit transactions, for what a `Filter` cannot express. */
  lineCondition?: SqlCondition;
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

export function isRegisterFiltered({
  searchText = '',
  status,
  filters = [],
  lineCondition,
  endDate,
}: RegisterFilter): boolean {
  const hasConditions = filters.some(({ conditions }) => conditions.length > 0);
  return hasConditions || searchText.trim() !== '' || (status ?? lineCondition ?? endDate) !== undefined;
}

/**
 * Returns the matching transactions, newest first. A filter that can match only a part of a split lists the lines
 * instead of their parent. A search text longer than `MAX_SEARCH_LENGTH` matches nothing.
 */
export async function listRegisterTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  filter: RegisterFilter,
): Promise<RegisterItem[]> {
  const { accountId, searchText = '', status, filters = [], lineCondition } = filter;
  if (searchText.length > MAX_SEARCH_LENGTH) {
    return [];
  }
  const terms = await parseSearchTerms(database, signal, searchText);
  const buildFilterCondition = compileFilter(
    database,
    ...filters,
    createFilter(status ? STATUS_CONDITIONS[status] : []),
  );
  const listsLines = lineCondition !== undefined || filters.some(hasSplitLineField);
  const hasRunningBalance = accountId !== null && !isRegisterFiltered(filter);
  // Subtracting from the stored balance avoids reading the transactions before startDate.
  let balance = getStoredBalance(database, accountId);

  return scanTransactions(database, { signal, accountId, ...getFilterDateRange(filters, filter) }, (bounds) => {
    const condition = joinConditions([
      { sql: listsLines ? 'isParent = 0' : 'isChild = 0', parameters: [] },
      lineCondition ?? false,
      buildFilterCondition(bounds, accountId),
      terms.length > 0 && createSearchCondition(database, terms, buildChunkCondition(bounds, accountId), listsLines),
    ]);
    const items = database.selectRows<RegisterItem>(
      `SELECT ${REGISTER_ITEM_COLUMNS_SQL} FROM client_live_transactions AS txn
       WHERE ${condition.sql} ORDER BY ${REGISTER_ORDER_SQL}`,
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

function hasSplitLineField({ conditions }: Filter): boolean {
  return conditions.some(({ field }) => SPLIT_LINE_FIELDS.includes(field));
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
