import { isDebtKind } from '../../domain/accounts/account-kind';
import { listAccounts, type Account } from '../../domain/accounts/list-accounts';
import { listFutureTransactions } from '../../domain/accounts/list-future-transactions';
import type { Database } from '../../storage/database/database';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { loadScheduleStates } from '../../domain/schedules/list-schedule-states';
import { compareByDate, previewPendingOccurrences } from '../../domain/schedules/preview-occurrences';
import { createSideLister, type ScheduledTransaction } from '../../domain/schedules/scheduled-transaction';

/** An older missed date was most likely paid without being linked to its schedule. */
const MISSED_DAY_COUNT = 30;

type BalanceDelta = Pick<ScheduledTransaction, 'id' | 'accountId' | 'date' | 'amount' | 'name' | 'payeeId'>;

export interface ForecastStep extends BalanceDelta {
  /** The balance after this step. */
  balance: Amount;
}

export type DailyBalance = Pick<ForecastStep, 'date' | 'balance'>;

export interface AccountForecast {
  account: Account;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** The balance without transactions dated after today. */
  startBalance: Amount;
  endBalance: Amount;
  steps: ForecastStep[];
  /** The closing balance of each day that has a step. */
  dailyBalances: DailyBalance[];
  /** The first day on which the balance is below zero. Always null for a debt, which is normally negative. */
  shortfallDate: CalendarDate | null;
}

/**
 * Projects each open on-budget account `dayCount` days ahead, from its schedules and its future-dated transactions.
 * Yields between chunks of schedules, and rejects with `cancelled` after `signal` aborts.
 */
export async function forecastBalances(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
  dayCount: number,
): Promise<AccountForecast[]> {
  const endDate = addCalendarDays(today, dayCount);
  const scheduledDeltas = await listScheduledDeltas(database, signal, today, endDate);
  const enteredDeltas = listFutureTransactions(database, today).map(
    ({ id, accountId, date, amount, payeeId }): BalanceDelta => ({ id, accountId, date, amount, payeeId, name: null }),
  );
  // Inflows come first within a day, so no step is below zero on a day that ends above it.
  const deltas = [...enteredDeltas, ...scheduledDeltas]
    .filter(({ date }) => date <= endDate)
    .sort((first, second) => compareByDate(first, second) || second.amount - first.amount);

  return listAccounts(database)
    .filter(({ isOffBudget, isClosed }) => !isOffBudget && !isClosed)
    .map((account) => {
      const isInAccount = ({ accountId }: BalanceDelta): boolean => accountId === account.id;
      const startBalance = account.balance - sumAmounts(enteredDeltas.filter(isInAccount), ({ amount }) => amount);
      const steps = addRunningBalances(deltas.filter(isInAccount), startBalance);
      const dailyBalances = steps.filter(({ date }, index) => date !== steps[index + 1]?.date);
      const shortfall = [{ date: today, balance: startBalance }, ...dailyBalances].find(({ balance }) => balance < 0);
      return {
        account,
        startDate: today,
        endDate,
        startBalance,
        endBalance: steps.at(-1)?.balance ?? startBalance,
        steps,
        dailyBalances,
        shortfallDate: isDebtKind(account.kind) ? null : (shortfall?.date ?? null),
      };
    });
}

/** Lists the pending occurrences until `endDate`. One missed in the last `MISSED_DAY_COUNT` days is dated `today`. */
async function listScheduledDeltas(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
  endDate: CalendarDate,
): Promise<BalanceDelta[]> {
  const startDate = addCalendarDays(today, -MISSED_DAY_COUNT);
  const schedules = await loadScheduleStates(database, signal, today);
  const previews = await previewPendingOccurrences(database, signal, { schedules, today, startDate, endDate });
  return previews.flatMap(createSideLister(database)).map(({ id, accountId, date, amount, payeeId, name }) => ({
    id,
    accountId,
    date: date < today ? today : date,
    amount,
    payeeId,
    name,
  }));
}

function addRunningBalances(deltas: readonly BalanceDelta[], startBalance: Amount): ForecastStep[] {
  let balance = startBalance;
  return deltas.map((delta) => {
    balance += delta.amount;
    return { ...delta, balance };
  });
}
