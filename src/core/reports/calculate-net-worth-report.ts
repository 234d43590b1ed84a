import { listAccounts } from '../domain/accounts/list-accounts';
import type { Database } from '../storage/database/database';
import { scanTransactions, type ChunkBounds } from '../storage/database/scan-transactions';
import { toStoredMonth, type Month } from '../foundation/dates/month';
import { sumAmounts, type Amount } from '../foundation/money/amount';
import { yieldToEventLoop } from '../foundation/async/yield-to-event-loop';
import { getFirstReportMonth, listReportMonths } from './period';

/** The totals at the end of `month`. An account is a debt while its balance is negative. */
export interface NetWorthMonth {
  month: Month;
  assets: Amount;
  /** Zero or negative. */
  debts: Amount;
  netWorth: Amount;
  /** Since the end of the previous month. */
  difference: Amount;
}

export interface NetWorthReport {
  /** Oldest first. */
  months: NetWorthMonth[];
  netWorth: Amount;
  /** Over the last `differenceMonthCount` of `months`. */
  difference: Amount;
  differenceMonthCount: number;
}

interface BalanceDelta {
  accountId: string;
  storedMonth: number;
  amount: Amount;
}

const BALANCE_DELTAS_SQL = `
  SELECT accountId, date / 100 AS storedMonth, CAST(total(amount) AS INTEGER) AS amount
  FROM client_live_transactions WHERE date BETWEEN ? AND ? AND isParent = 0
  GROUP BY storedMonth, +accountId`;

/** The earlier side of each transfer that is completed within the bounds and was started in an earlier month. */
const EARLY_TRANSFER_SIDES_SQL = `
  SELECT early.accountId, early.date / 100 AS storedMonth, early.amount, late.date / 100 AS completionMonth
  FROM client_live_transactions late CROSS JOIN client_live_transactions early ON early.id = late.transferId
  WHERE late.date BETWEEN ? AND ? AND late.transferId IS NOT NULL AND early.date / 100 < late.date / 100
    AND early.transferId = late.id AND early.amount = -late.amount AND early.isParent = 0 AND late.isParent = 0
    AND (SELECT count(*) FROM accounts WHERE id IN (early.accountId, late.accountId) AND tombstone = 0) = 2`;

/**
 * Returns the net worth of the last `monthCount` months, or of all months when it is null. It counts off-budget and
 * closed accounts. It subtracts from the stored balances, so it reads no transaction before its first month.
 */
export async function calculateNetWorthReport(
  database: Database,
  signal: AbortSignal | undefined,
  currentMonth: Month,
  monthCount: number | null,
): Promise<NetWorthReport> {
  // The Reports tab starts three reports in one step, and this one has the largest first chunk.
  await yieldToEventLoop(signal);

  const reportMonths = listReportMonths(database, currentMonth, monthCount);
  const [firstMonth = currentMonth] = reportMonths;
  const firstStoredMonth = toStoredMonth(firstMonth);
  const deltas = await scanTransactions(database, { signal, startDate: `${firstMonth}-01` }, (bounds) =>
    // The correction of a transfer can be in an earlier month, which is part of the opening balance.
    listBalanceDeltas(database, bounds).filter(({ storedMonth }) => storedMonth >= firstStoredMonth),
  );
  const deltasByAccountId = Object.groupBy(deltas, (delta) => delta.accountId);
  const deltasByMonth = Object.groupBy(deltas, (delta) => delta.storedMonth);
  const balances = new Map(
    listAccounts(database).map(({ id, leafBalance }) => [
      id,
      leafBalance - sumAmounts(deltasByAccountId[id] ?? [], (delta) => delta.amount),
    ]),
  );

  const months: NetWorthMonth[] = [];
  for (const month of reportMonths) {
    const monthDeltas = (deltasByMonth[toStoredMonth(month)] ?? []).filter(({ accountId }) => balances.has(accountId));
    monthDeltas.forEach(({ accountId, amount }) => balances.set(accountId, (balances.get(accountId) ?? 0) + amount));
    const assets = sumAmounts([...balances.values()], (balance) => Math.max(0, balance));
    const debts = sumAmounts([...balances.values()], (balance) => Math.min(0, balance));
    const difference = sumAmounts(monthDeltas, ({ amount }) => amount);
    months.push({ month, assets, debts, netWorth: assets + debts, difference });
  }

  // As in Actual, the difference leaves out the budget's first month, whose starting balances are not growth.
  const differenceMonths = firstMonth === getFirstReportMonth(database, currentMonth) ? months.slice(1) : months;
  return {
    months,
    netWorth: months.at(-1)?.netWorth ?? 0,
    difference: sumAmounts(differenceMonths, ({ difference }) => difference),
    differenceMonthCount: differenceMonths.length,
  };
}

/**
 * Sums the transactions within `bounds` by account and month. As in Actual, both sides of a transfer count in the month
 * of the later side, so that it never affects net worth.
 */
function listBalanceDeltas(database: Database, bounds: ChunkBounds): BalanceDelta[] {
  const corrections = database
    .selectRows<BalanceDelta & { completionMonth: number }>(EARLY_TRANSFER_SIDES_SQL, bounds)
    .flatMap(({ accountId, storedMonth, amount, completionMonth }) => [
      { accountId, storedMonth, amount: -amount },
      { accountId, storedMonth: completionMonth, amount },
    ]);
  return [...database.selectRows<BalanceDelta>(BALANCE_DELTAS_SQL, bounds), ...corrections];
}
