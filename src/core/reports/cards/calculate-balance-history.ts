import { listAccounts } from '../../domain/accounts/list-accounts';
import type { Filter } from '../../domain/filters/filter';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addCalendarDays, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { scanMatchingRows } from './card-filter';
import { AMOUNT_SUM_SQL, calculateBalances, matchesAllRows } from './card-sums';
import type { ScanContext } from './card-type';

export interface AccountHistory {
  id: string;
  name: string;
  /** One balance for each requested date. */
  balances: Amount[];
}

interface BalanceDelta {
  accountId: string;
  storedDate: number;
  amount: Amount;
}

/** The earlier side of a transfer whose sides have different dates. */
interface EarlySide extends BalanceDelta {
  id: string;
  storedCompletionDate: number;
}

/**
 * Returns each account's sum of matching rows at the end of each of the ascending `dates`, and omits an account whose
 * sums are all 0. As in Actual, both sides of a transfer count on the later side's date, so that it never affects the total.
 * The faster `resolution` of `month` requires each date to be the last of its month.
 */
export async function calculateBalanceHistory(
  context: ScanContext,
  filter: Filter,
  dates: CalendarDate[],
  resolution: 'day' | 'month',
): Promise<AccountHistory[]> {
  const [firstDate] = dates;
  const endDate = dates.at(-1);
  if (firstDate === undefined || endDate === undefined) {
    return [];
  }
  const startDate = addCalendarDays(firstDate, 1);
  const endBalances = await calculateBalances(context, filter, endDate);
  const deltas = await scanMatchingRows<BalanceDelta>(context, {
    filters: [filter],
    startDate,
    endDate,
    columnsSql: `txn.accountId, max(txn.date) AS storedDate, ${AMOUNT_SUM_SQL}`,
    clausesSql: `GROUP BY ${resolution === 'day' ? 'txn.date' : 'txn.date / 100'}, +txn.accountId ORDER BY storedDate DESC`,
  });
  await yieldToEventLoop(context.signal);
  const corrections = (await listEarlySides(context, filter, startDate)).flatMap(
    ({ accountId, storedDate, amount, storedCompletionDate }) => [
      { accountId, storedDate, amount: -amount },
      { accountId, storedDate: storedCompletionDate, amount },
    ],
  );

  const deltasByAccountId = Object.groupBy(deltas, ({ accountId }) => accountId);
  const correctionsByAccountId = Object.groupBy(corrections, ({ accountId }) => accountId);
  const storedDates = dates.map(toStoredDate);
  await yieldToEventLoop(context.signal);
  return listAccounts(context.database)
    .map(({ id, name }) => {
      const accountDeltas = deltasByAccountId[id] ?? [];
      const startBalance = (endBalances.get(id) ?? 0) - sumAmounts(accountDeltas, ({ amount }) => amount);
      const correctedDeltas = [...accountDeltas, ...(correctionsByAccountId[id] ?? [])];
      return { id, name, balances: accumulateDeltas(startBalance, correctedDeltas, storedDates) };
    })
    .filter(({ balances }) => balances.some((balance) => balance !== 0));
}

function accumulateDeltas(startBalance: Amount, deltas: BalanceDelta[], storedDates: number[]): Amount[] {
  // Newest first, so that `pop` returns the oldest.
  const pendingDeltas = [...deltas].sort((first, second) => second.storedDate - first.storedDate);
  let balance = startBalance;
  return storedDates.map((storedDate) => {
    while ((pendingDeltas.at(-1)?.storedDate ?? Infinity) <= storedDate) {
      balance += pendingDeltas.pop()?.amount ?? 0;
    }
    return balance;
  });
}

/** Lists the transfers that are completed from `startDate` on, and whose sides both match `filter` and cancel out. */
async function listEarlySides(context: ScanContext, filter: Filter, startDate: CalendarDate): Promise<EarlySide[]> {
  const sides = await scanMatchingRows<EarlySide>(context, {
    filters: [filter],
    startDate,
    columnsSql:
      'early.id, early.accountId, early.date AS storedDate, early.amount + 0 AS amount, txn.date AS storedCompletionDate',
    joinSql: 'CROSS JOIN client_live_transactions AS early ON early.id = txn.transferId',
    clausesSql: `AND txn.transferId IS NOT NULL AND early.date < txn.date AND early.transferId = txn.id
      AND early.amount = -txn.amount AND early.isParent = 0
      AND (SELECT count(*) FROM accounts WHERE id IN (early.accountId, txn.accountId) AND tombstone = 0) = 2`,
  });
  if (sides.length === 0 || matchesAllRows(filter)) {
    return sides;
  }
  const matchingRows = await scanMatchingRows<{ id: string }>(context, {
    filters: [filter],
    columnsSql: 'txn.id',
    clausesSql: 'AND txn.transferId IS NOT NULL',
  });
  const matchingIds = new Set(matchingRows.map(({ id }) => id));
  return sides.filter(({ id }) => matchingIds.has(id));
}
