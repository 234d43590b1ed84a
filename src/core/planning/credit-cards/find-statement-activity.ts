import type { Database } from '../../storage/database/database';
import { isCalendarDate, toStoredDate } from '../../foundation/dates/calendar-date';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { REGISTER_ITEM_COLUMNS_SQL, type RegisterItem } from '../../domain/registers/list-register-transactions';
import { REGISTER_ORDER_SQL } from '../../domain/transactions/transaction-queries';
import { getBillingCycle, type BillingCycle } from './billing-cycle';
import { listCreditCards } from './card-details';

interface StatementActivity extends BillingCycle {
  items: RegisterItem[];
  /** Both totals are positive. */
  chargeTotal: Amount;
  creditTotal: Amount;
}

/** Returns the transactions of the cycle that closes in `month`, or null when there is no such card or month. */
export function findStatementActivity(database: Database, accountId: string, month: string): StatementActivity | null {
  const card = listCreditCards(database).find(({ account }) => account.id === accountId);
  if (card === undefined || !isCalendarDate(`${month}-01`)) {
    return null;
  }
  const cycle = getBillingCycle(card.details, month);
  const items = database.selectRows<RegisterItem>(
    `SELECT ${REGISTER_ITEM_COLUMNS_SQL} FROM client_live_transactions
     WHERE accountId = ? AND date BETWEEN ? AND ? AND isChild = 0 ORDER BY ${REGISTER_ORDER_SQL}`,
    [accountId, toStoredDate(cycle.startDate), toStoredDate(cycle.closeDate)],
  );
  return {
    ...cycle,
    items,
    chargeTotal: sumAmounts(items, ({ amount }) => Math.max(0, -amount)),
    creditTotal: sumAmounts(items, ({ amount }) => Math.max(0, amount)),
  };
}
