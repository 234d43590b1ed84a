import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths } from '../../foundation/dates/month';
import { getBillingCycle, getOpenCycleMonth, type BillingCycle } from './billing-cycle';
import { listCreditCards, type CardDays } from './card-details';
import { listStatements, type Statement } from './list-statements';

export interface CardSummary {
  /** A card that is due a number of days after its close has the due day of the open cycle. */
  days: CardDays;
  openCycle: BillingCycle;
  /** The closed statements, newest first. */
  statements: Statement[];
}

/** Returns the open cycle and the statements of `accountId`, or null unless it is an open card with a statement day. */
export function findCardSummary(
  database: Database,
  accountId: string,
  today: CalendarDate,
  statementCount = 12,
): CardSummary | null {
  const card = listCreditCards(database).find(({ account }) => account.id === accountId);
  if (card === undefined) {
    return null;
  }
  const openMonth = getOpenCycleMonth(card.details, today);
  const range = { firstMonth: addMonths(openMonth, -statementCount), lastMonth: addMonths(openMonth, -1), today };
  const openCycle = getBillingCycle(card.details, openMonth);
  const dueDay = 'dueDay' in card.details ? card.details.dueDay : Number(openCycle.dueDate.slice(8));
  return {
    days: { statementDay: card.details.statementDay, dueDay },
    openCycle,
    statements: listStatements(database, card, range).reverse(),
  };
}
