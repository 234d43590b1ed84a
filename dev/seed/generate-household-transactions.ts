import type { CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import type { Month } from '../../src/core/foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../src/core/foundation/money/amount';
import type { Random } from './create-random';
import { MONTHLY_TRANSACTIONS, RANDOM_PURCHASES } from './household-plan';

/** Accounts, payees and categories are given by name. */
export interface SeedTransaction {
  account: string;
  date: CalendarDate;
  amount: Amount;
  payee?: string;
  transferTo?: string;
  category?: string;
  notes?: string;
  lines?: { category: string; amount: Amount }[];
}

export function generateHouseholdTransactions(month: Month, random: Random): SeedTransaction[] {
  const getDate = (day: number): CalendarDate => `${month}-${String(day).padStart(2, '0')}`;
  const getOutflow = (min: number, max: number): Amount => -random.nextInteger(min * AMOUNT_SCALE, max * AMOUNT_SCALE);

  const monthlyTransactions = MONTHLY_TRANSACTIONS.map(({ day, amount, ...fields }) => ({
    ...fields,
    date: getDate(day),
    amount: Math.round(amount * AMOUNT_SCALE),
  }));
  const purchases = RANDOM_PURCHASES.flatMap(({ category, payees, count, min, max, notes, account = 'Credit Card' }) =>
    Array.from({ length: count }, () => ({
      account,
      category,
      notes,
      payee: random.pickItem(payees),
      date: getDate(random.nextInteger(1, 28)),
      amount: getOutflow(min, max),
    })),
  );
  const groceriesLine = { category: 'Groceries', amount: getOutflow(55, 95) };
  const householdLine = { category: 'Household', amount: getOutflow(18, 45) };
  const split = {
    account: 'Credit Card',
    payee: 'Bulk Barn Warehouse',
    date: getDate(4),
    amount: groceriesLine.amount + householdLine.amount,
    lines: [groceriesLine, householdLine],
  };
  return [...monthlyTransactions, ...purchases, split];
}
