import { isDebtKind } from '../../domain/accounts/account-kind';
import { listAccounts, type Account } from '../../domain/accounts/list-accounts';
import type { LiveTransactionRow } from '../../storage/database/client-tables';
import type { Database } from '../../storage/database/database';
import {
  addCalendarDays,
  fromStoredDate,
  isCalendarDate,
  toStoredDate,
  type CalendarDate,
} from '../../foundation/dates/calendar-date';
import { isValidAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import { listScheduleStates } from '../../domain/schedules/list-schedule-states';
import { listPendingDates } from '../../domain/schedules/pending-dates';
import { compareByDate, previewOccurrences } from '../../domain/schedules/preview-occurrences';
import { createSideLister, type ScheduledTransaction } from '../../domain/schedules/scheduled-transaction';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';

/** An older missed date was most likely paid without being linked to its schedule. */
const MISSED_DAY_COUNT = 30;

const CHUNK_SCHEDULE_COUNT = 25;

type BalanceChange = Pick<ScheduledTransaction, 'id' | 'accountId' | 'date' | 'amount' | 'name' | 'payeeId'>;

export interface ForecastStep extends BalanceChange {
  /** After this change. */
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
  const scheduledChanges = await listScheduledChanges(database, signal, today, endDate);
  const enteredChanges = listFutureTransactions(database, today);
  // Inflows come first within a day, so no step is below zero on a day that ends above it.
  const changes = [...enteredChanges, ...scheduledChanges]
    .filter(({ date }) => date <= endDate)
    .sort((first, second) => compareByDate(first, second) || second.amount - first.amount);

  return listAccounts(database)
    .filter(({ isOffBudget, isClosed }) => !isOffBudget && !isClosed)
    .map((account) => {
      const isInAccount = ({ accountId }: BalanceChange): boolean => accountId === account.id;
      const startBalance = account.balance - sumAmounts(enteredChanges.filter(isInAccount), ({ amount }) => amount);
      const steps = addRunningBalances(changes.filter(isInAccount), startBalance);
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

function listFutureTransactions(database: Database, today: CalendarDate): BalanceChange[] {
  return database
    .selectRows<LiveTransactionRow>('SELECT * FROM client_live_transactions WHERE date > ? AND isChild = 0', [
      toStoredDate(today),
    ])
    .map(({ id, accountId, date, amount, payeeId }) => ({
      id,
      accountId,
      date: fromStoredDate(date),
      amount,
      payeeId,
      name: null,
    }))
    .filter(({ date, amount }) => isCalendarDate(date) && isValidAmount(amount));
}

/** A recently missed date is still expected, and counts today. */
async function listScheduledChanges(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
  endDate: CalendarDate,
): Promise<BalanceChange[]> {
  const startDate = addCalendarDays(today, -MISSED_DAY_COUNT);
  const schedules = listScheduleStates(database, today);
  const previews: ScheduledTransaction[] = [];
  for (let index = 0; index < schedules.length; index += CHUNK_SCHEDULE_COUNT) {
    await yieldToEventLoop(signal);
    const chunkPreviews = previewOccurrences(database, {
      schedules: schedules.slice(index, index + CHUNK_SCHEDULE_COUNT),
      today,
      listDates: (schedule) => listPendingDates(schedule, { startDate, endDate }),
    });
    previews.push(...chunkPreviews);
  }
  return previews.flatMap(createSideLister(database)).map(({ id, accountId, date, amount, payeeId, name }) => ({
    id,
    accountId,
    date: date < today ? today : date,
    amount,
    payeeId,
    name,
  }));
}

function addRunningBalances(changes: readonly BalanceChange[], startBalance: Amount): ForecastStep[] {
  let balance = startBalance;
  return changes.map((change) => {
    balance += change.amount;
    return { ...change, balance };
  });
}
