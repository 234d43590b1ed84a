import { fromStoredDate, isCalendarDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { toDayNumber, type DayNumber } from '../../foundation/dates/day-number';
import { countMonthsBetween, getMonth } from '../../foundation/dates/month';
import { isValidAmount, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { scanTransactions } from '../../storage/database/scan-transactions';

export const MEAN_MONTH_DAYS = 365.25 / 12;

const HISTORY_YEAR_COUNT = 3;
/** Bounds the work for one payee. */
const MAX_GROUP_SIZE = 1000;

interface PaymentDate {
  date: CalendarDate;
  dayNumber: DayNumber;
  /** The date in days, on a scale on which every month has `MEAN_MONTH_DAYS`. */
  uniformMonthDay: number;
}

/** A transaction that moves money into or out of the budget. */
export interface Payment extends PaymentDate {
  id: string;
  accountId: string;
  payeeId: string;
  amount: Amount;
}

type PaymentRow = Pick<Payment, 'id' | 'accountId' | 'amount'> & { payeeId: string | null; date: number };

/** Actual's editor moves the payee of a split to its lines. */
export const PAYMENTS_SQL = `
  SELECT id, accountId, date, amount,
    IFNULL(payeeId, IIF(isParent = 1, (
      SELECT line.payeeId FROM client_live_transactions line
      WHERE line.parentId = txn.id AND line.payeeId IS NOT NULL AND +line.transferId IS NULL), NULL)) AS payeeId
  FROM client_live_transactions txn
  WHERE date BETWEEN ? AND ? AND +isChild = 0 AND amount != 0 AND isStartingBalance IS NOT 1
    AND +accountId IN (SELECT id FROM accounts WHERE offbudget = 0 AND tombstone = 0)
  ORDER BY date DESC, id`;

const INTERNAL_TRANSFER_PAYEES_SQL =
  'SELECT p.id FROM payees p CROSS JOIN accounts a ON a.id = p.transfer_acct WHERE a.offbudget = 0';

/**
 * Returns the payments of this year and the three before it, in one group for each payee and sign, oldest first. Yields
 * between chunks, and rejects with `cancelled` after `signal` aborts.
 */
export async function scanPaymentGroups(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
): Promise<Payment[][]> {
  const startDate = `${Number(today.slice(0, 4)) - HISTORY_YEAR_COUNT}-01-01`;
  const internalPayeeIds = new Set(
    database.selectRows<{ id: string }>(INTERNAL_TRANSFER_PAYEES_SQL).map(({ id }) => id),
  );
  const groups = new Map<string, Payment[]>();

  function addPayment({ id, accountId, payeeId, amount }: PaymentRow, paymentDate: PaymentDate): void {
    if (payeeId === null || internalPayeeIds.has(payeeId) || !isValidAmount(amount)) {
      return;
    }
    const { date, dayNumber, uniformMonthDay } = paymentDate;
    const groupKey = amount < 0 ? payeeId : `+${payeeId}`;
    const group = groups.get(groupKey) ?? [];
    group.push({ id, accountId, payeeId, amount, date, dayNumber, uniformMonthDay });
    groups.set(groupKey, group);
  }

  await scanTransactions(database, { signal, startDate, endDate: today }, (bounds) => {
    const rowsByDate = Map.groupBy(database.selectRows<PaymentRow>(PAYMENTS_SQL, bounds), ({ date }) => date);
    for (const [storedDate, rows] of rowsByDate) {
      const paymentDate = parsePaymentDate(storedDate);
      if (paymentDate !== null) {
        rows.forEach((row) => addPayment(row, paymentDate));
      }
    }
    // Grouping all rows after the scan would be one long step.
    return [];
  });
  return [...groups.values()].map((group) => group.slice(0, MAX_GROUP_SIZE).reverse());
}

function parsePaymentDate(storedDate: number): PaymentDate | null {
  const date = fromStoredDate(storedDate);
  if (!isCalendarDate(date)) {
    return null;
  }
  const uniformMonthDay = countMonthsBetween('1970-01', getMonth(date)) * MEAN_MONTH_DAYS + Number(date.slice(8));
  return { date, dayNumber: toDayNumber(date), uniformMonthDay };
}
