import type { Database } from '../../storage/database/database';
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, listMonths, type Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { getBillingCycle, getOpenCycleMonth, type BillingCycle } from './billing-cycle';
import type { CreditCard } from './card-details';

/** `open`: the cycle has not closed. `carriedOver`: the unpaid part is included in a later statement. */
type StatementStatus = 'open' | 'nothingDue' | 'paid' | 'unpaid' | 'due' | 'overdue' | 'carriedOver';

export interface Statement extends BillingCycle {
  /** What was owed at the close, or is owed so far in an open cycle. Negative when the card was in credit. */
  owedAmount: Amount;
  /** `owedAmount` less the later payments and refunds, and never negative. */
  remainingAmount: Amount;
  status: StatementStatus;
}

interface StatementRange {
  firstMonth: Month;
  lastMonth: Month;
  today: CalendarDate;
}

/** Unlike `sum`, `total` does not fail when corrupt amounts overflow. */
const DAILY_TOTALS_SQL = `
  SELECT date, total(amount) AS netAmount, total(max(amount, 0)) AS inflowAmount
  FROM client_live_transactions
  WHERE accountId = ? AND date > ? AND isChild = 0
  GROUP BY date`;

/** Lists the statements that close from `firstMonth` to `lastMonth`, oldest first, derived from the transactions. */
export function listStatements(
  database: Database,
  { account, details }: CreditCard,
  { firstMonth, lastMonth, today }: StatementRange,
): Statement[] {
  const dailyTotals = database.selectRows<{ date: number; netAmount: Amount; inflowAmount: Amount }>(DAILY_TOTALS_SQL, [
    account.id,
    toStoredDate(getBillingCycle(details, firstMonth).closeDate),
  ]);
  const latestMonth = addMonths(getOpenCycleMonth(details, today), -1);

  return listMonths(firstMonth, lastMonth).map((month) => {
    const cycle = getBillingCycle(details, month);
    const storedCloseDate = toStoredDate(cycle.closeDate);
    const laterTotals = dailyTotals.filter(({ date }) => date > storedCloseDate);
    const owedAmount = sumAmounts(laterTotals, ({ netAmount }) => netAmount) - account.balance;
    // A payment that is entered ahead counts only when it will arrive by the due date.
    const lastPaymentDate = Math.max(toStoredDate(today), toStoredDate(cycle.dueDate));
    const paidAmount = sumAmounts(laterTotals, ({ date, inflowAmount }) =>
      date <= lastPaymentDate ? inflowAmount : 0,
    );
    const statement = { ...cycle, owedAmount, remainingAmount: Math.max(0, owedAmount - paidAmount) };
    return { ...statement, status: getStatementStatus(statement, month === latestMonth, today) };
  });
}

function getStatementStatus(
  { closeDate, dueDate, owedAmount, remainingAmount }: Omit<Statement, 'status'>,
  isLatest: boolean,
  today: CalendarDate,
): StatementStatus {
  if (closeDate >= today) {
    return 'open';
  }
  if (remainingAmount === 0) {
    return owedAmount > 0 ? 'paid' : 'nothingDue';
  }
  if (dueDate < today) {
    return isLatest ? 'overdue' : 'carriedOver';
  }
  return dueDate === today ? 'due' : 'unpaid';
}
