import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import type { Database } from './database';
import { joinConditions, type SqlCondition } from './sql-condition';

const CHUNK_ROW_COUNT = 4000;

export interface DateRange {
  /** Inclusive. */
  startDate?: CalendarDate;
  /** Inclusive. */
  endDate?: CalendarDate;
}

interface ScanOptions extends DateRange {
  signal?: AbortSignal;
  /** Sizes the chunks by this account's transactions. `selectChunk` must still filter by it. */
  accountId?: string | null;
}

/** The parameters of `date BETWEEN ? AND ?`, as `YYYYMMDD`. */
export type ChunkBounds = [startDate: number, endDate: number];

/**
 * Divides the date range into chunks of a few thousand transactions, calls `selectChunk` for each from newest to oldest,
 * and concatenates the results. Yields between chunks, and rejects with `cancelled` after `signal` aborts.
 */
export async function scanTransactions<Row>(
  database: Database,
  { signal, accountId = null, startDate = '0000-01-01', endDate = '9999-12-31' }: ScanOptions,
  selectChunk: (bounds: ChunkBounds) => readonly Row[],
): Promise<Row[]> {
  const rows: Row[] = [];
  const rangeStart = toStoredDate(startDate);
  let chunkEnd = toStoredDate(endDate);
  while (chunkEnd >= rangeStart) {
    const chunkStart = findChunkStart(database, accountId, [rangeStart, chunkEnd]) ?? rangeStart;
    selectChunk([chunkStart, chunkEnd]).forEach((row) => rows.push(row));
    chunkEnd = chunkStart - 1;
    if (chunkEnd >= rangeStart) {
      await yieldToEventLoop(signal);
    }
  }
  return rows;
}

/** Returns a condition on `client_live_transactions AS txn` for one chunk of `accountId`, or of all accounts. */
export function buildChunkCondition(bounds: ChunkBounds, accountId: string | null = null): SqlCondition {
  return joinConditions([
    { sql: 'txn.date BETWEEN ? AND ?', parameters: bounds },
    accountId !== null && { sql: 'txn.accountId = ?', parameters: [accountId] },
  ]);
}

/** Returns the first date of the newest chunk, or undefined when the transactions within `bounds` fit in one chunk. */
function findChunkStart(database: Database, accountId: string | null, bounds: ChunkBounds): number | undefined {
  return database.selectRow<{ day: number }>(
    `SELECT CAST(date AS INTEGER) AS day FROM transactions
     WHERE date BETWEEN ? AND ? ${accountId === null ? '' : 'AND acct = ?'}
     ORDER BY date DESC LIMIT 1 OFFSET ${CHUNK_ROW_COUNT}`,
    accountId === null ? bounds : [...bounds, accountId],
  )?.day;
}
