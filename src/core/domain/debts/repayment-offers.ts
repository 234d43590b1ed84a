import { type } from 'arktype';
import { addCalendarDays, toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { foldText } from '../../foundation/text/fold-text';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL, VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import { getOwedCategoryId } from '../categories/owed-category';
import { findPayee } from '../payees/payee-queries';
import { findSharedEntity, setSharedEntity, type SharedEntityType } from '../preferences/shared-entities';
import {
  SELECT_TRANSACTIONS_SQL,
  toTransaction,
  type Transaction,
  type TransactionRow,
} from '../transactions/transaction';
import { updateTransaction } from '../transactions/update-transaction';
import { listDebts, type Debt } from './list-debts';

/** An existing deposit that may be a repayment. It counts as one only after `acceptRepaymentOffer`. */
export interface RepaymentOffer extends Pick<Debt, 'debtorId' | 'debtorName'> {
  deposit: Transaction;
}

const DECLINED_REPAYMENT: SharedEntityType<true> = { name: 'declined_repayment', schema: type('true') };

const MAX_DEPOSIT_AGE_DAYS = 90;

/** A categorized deposit can match only with the amount of a balance or an item. See `listMatchingDebts`. */
const DEPOSITS_SQL = `${SELECT_TRANSACTIONS_SQL}
  WHERE date >= ? AND amount > 0 AND isParent = 0 AND isChild = 0 AND isStartingBalance = 0 AND +transferId IS NULL
    AND categoryId IS NOT ? AND (amount IN (${VALUE_LIST_SQL}) OR categoryId IS NULL) AND ${IS_ON_BUDGET_SQL}
  ORDER BY date DESC`;

/** Returns an offer for each recent deposit and each debt that it matches, unless the household has declined it. */
export function listRepaymentOffers(database: Database, today: CalendarDate): RepaymentOffer[] {
  const debts = listDebts(database);
  if (debts.length === 0) {
    return [];
  }
  const startDate = toStoredDate(addCalendarDays(today, -MAX_DEPOSIT_AGE_DAYS));
  const amounts = debts.flatMap(({ balance, items }) => [balance, ...items.map((item) => item.amount)]);
  return database
    .selectRows<TransactionRow>(DEPOSITS_SQL, [startDate, getOwedCategoryId(database), JSON.stringify(amounts)])
    .map((row) => toTransaction(row))
    .flatMap((deposit) =>
      listMatchingDebts(database, deposit, debts).map(({ debtorId, debtorName }) => ({
        debtorId,
        debtorName,
        deposit,
      })),
    )
    .filter((offer) => findSharedEntity(database, DECLINED_REPAYMENT, getOfferId(offer)) === null);
}

/** Gives the deposit the debtor as its payee, and the owed category. */
export function acceptRepaymentOffer(change: Change, { deposit, debtorId }: RepaymentOffer): void {
  updateTransaction(change, deposit.id, { payeeId: debtorId, categoryId: getOwedCategoryId(change.database) });
}

export function declineRepaymentOffer(change: Change, offer: RepaymentOffer): void {
  setSharedEntity(change, DECLINED_REPAYMENT, getOfferId(offer), true);
}

export function getOfferId({ deposit, debtorId }: RepaymentOffer): string {
  return `${deposit.id}:${debtorId}`;
}

/**
 * A deposit matches a debt when it equals the balance, or when two of these hold: it equals an item, it names the
 * debtor, it is uncategorized. A deposit that names a debtor matches no other debt.
 */
function listMatchingDebts(database: Database, deposit: Transaction, debts: Debt[]): Debt[] {
  const { amount, date, payeeId, categoryId, importedPayee, notes } = deposit;
  const depositWords = toWordSequence([findPayee(database, payeeId)?.name, importedPayee, notes].join(' '));
  const namedDebts = debts.filter(({ debtorName }) => debtorName && depositWords.includes(toWordSequence(debtorName)));
  const namesDebtor = namedDebts.length > 0;
  return (namesDebtor ? namedDebts : debts)
    .filter(({ balance, items }) => amount <= balance && items.some((item) => item.date <= date))
    .filter(({ balance, items }) => {
      const evidence = [items.some((item) => item.amount === amount), namesDebtor, categoryId === null];
      return amount === balance || evidence.filter(Boolean).length >= 2;
    });
}

/** Returns the folded words of `text` with one space around each, so that "Sam" is not found in "Samsung". */
function toWordSequence(text: string): string {
  return ` ${foldText(text)} `.replace(/[\s*,./:;-]+/g, ' ');
}
