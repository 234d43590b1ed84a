import { getDisplayedPayeeId } from '../../domain/accounts/get-transaction-labels';
import { getOffBudgetAccountIds } from '../../domain/accounts/list-accounts';
import { listLinkedTransactionsBetween } from '../../domain/schedules/linked-transactions';
import { isActiveSchedule, loadScheduleStates, type ScheduleState } from '../../domain/schedules/list-schedule-states';
import { compareByDate, previewPendingOccurrences } from '../../domain/schedules/preview-occurrences';
import { createSideLister, type ScheduledTransaction } from '../../domain/schedules/scheduled-transaction';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { getDateInMonth } from '../../foundation/dates/get-date-in-month';
import { addMonths, getMonth, type Month } from '../../foundation/dates/month';
import { isValidAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { listCreditCards } from '../credit-cards/card-details';
import { listStatements, type Statement } from '../credit-cards/list-statements';

interface CardItem extends Statement {
  kind: 'card';
  id: string;
  /** The due date. */
  date: CalendarDate;
  accountId: string;
  accountName: string;
}

export type CalendarItem = CardItem | (ScheduledTransaction & { kind: 'schedule' });

/** Scheduled money that enters or leaves the budget, as positive amounts. A card payment does neither. */
export interface CalendarTotals {
  income: Amount;
  bills: Amount;
  unpaidBills: Amount;
}

interface CalendarMonth {
  month: Month;
  items: CalendarItem[];
  totals: CalendarTotals;
  /** The schedules that have a missed date, in any month. */
  missedScheduleCount: number;
}

/**
 * Returns the paid and pending occurrences and the card due dates of `month`, earliest first, with their totals. Yields
 * between chunks, and rejects with `cancelled` after `signal` aborts.
 */
export async function getCalendarMonth(
  database: Database,
  signal: AbortSignal | undefined,
  month: Month,
  today: CalendarDate,
): Promise<CalendarMonth> {
  const schedules = await loadScheduleStates(database, signal, today);
  const transactions = await listScheduledTransactions(database, signal, schedules, month, today);
  const items: CalendarItem[] = [
    ...listCardItems(database, month, today),
    ...transactions.map((transaction) => ({ ...transaction, kind: 'schedule' as const })),
  ];
  return {
    month,
    items: items.sort(compareByDate),
    totals: calculateTotals(database, transactions),
    missedScheduleCount: schedules.filter(isActiveSchedule).filter(({ status }) => status === 'missed').length,
  };
}

async function listScheduledTransactions(
  database: Database,
  signal: AbortSignal | undefined,
  schedules: ScheduleState[],
  month: Month,
  today: CalendarDate,
): Promise<ScheduledTransaction[]> {
  const startDate = getDateInMonth(month, 1);
  const endDate = getDateInMonth(month, 31);
  const namesByScheduleId = new Map(schedules.map(({ id, name }) => [id, name]));
  const paidTransactions = listLinkedTransactionsBetween(database, startDate, endDate).map(
    (transaction): ScheduledTransaction => {
      const scheduleId = transaction.scheduleId ?? '';
      return {
        ...transaction,
        scheduleId,
        name: namesByScheduleId.get(scheduleId) ?? null,
        payeeId: getDisplayedPayeeId(transaction),
        occurrenceDate: transaction.date,
        status: 'paid',
        isEstimate: false,
      };
    },
  );
  const previews = await previewPendingOccurrences(database, signal, { schedules, today, startDate, endDate });
  return [...previews, ...paidTransactions];
}

function listCardItems(database: Database, month: Month, today: CalendarDate): CardItem[] {
  // A statement is due at most 60 days after it closes.
  const range = { firstMonth: addMonths(month, -3), lastMonth: month, today };
  return listCreditCards(database).flatMap((card) =>
    listStatements(database, card, range)
      .filter(({ dueDate, status }) => getMonth(dueDate) === month && status !== 'nothingDue')
      .map((statement) => ({
        ...statement,
        kind: 'card',
        id: `${card.account.id}/${statement.closeDate}`,
        date: statement.dueDate,
        accountId: card.account.id,
        accountName: card.account.name,
      })),
  );
}

/** Returns a function for the net amount that a transaction adds to the on-budget accounts. An invalid amount adds 0. */
export function createBudgetFlowGetter(database: Database): (transaction: ScheduledTransaction) => Amount {
  const offBudgetAccountIds = getOffBudgetAccountIds(database);
  const listSides = createSideLister(database);
  return (transaction) => {
    const sides = isValidAmount(transaction.amount) ? listSides(transaction) : [];
    return sumAmounts(sides, ({ accountId, amount }) => (offBudgetAccountIds.has(accountId) ? 0 : amount));
  };
}

function calculateTotals(database: Database, transactions: readonly ScheduledTransaction[]): CalendarTotals {
  const getBudgetFlow = createBudgetFlowGetter(database);
  const totals = { income: 0, bills: 0, unpaidBills: 0 };
  for (const transaction of transactions) {
    const amount = getBudgetFlow(transaction);
    if (amount > 0) {
      totals.income += amount;
    } else {
      totals.bills -= amount;
      totals.unpaidBills -= transaction.status === 'paid' ? 0 : amount;
    }
  }
  return totals;
}
