import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, listMonths, type Month } from '../../foundation/dates/month';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { createRandom, type Random } from './create-random';
import { MONTHLY_TRANSACTIONS, RANDOM_PURCHASES } from './household-plan';

/** Accounts, payees and categories are given by name. */
export interface SampleTransaction {
  account: string;
  date: CalendarDate;
  amount: Amount;
  payee?: string;
  transferTo?: string;
  category?: string;
  notes?: string;
  lines?: { category: string; amount: Amount }[];
}

const CLEARING_DAY_COUNT = 2;

/** Returns the transactions from `firstMonth` up to `today`. The same number of months gives the same amounts. */
export function generateHouseholdTransactions(firstMonth: Month, today: CalendarDate): SampleTransaction[] {
  const months = listMonths(firstMonth, getMonth(today));
  const random = createRandom(months.length - 1);
  return months.flatMap((month) => generateMonthTransactions(month, random)).filter(({ date }) => date <= today);
}

function generateMonthTransactions(month: Month, random: Random): SampleTransaction[] {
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

/** Returns the transactions of the last days: one that overspends its category, and three without a category. */
export function listRecentTransactions(today: CalendarDate): SampleTransaction[] {
  const account = 'Credit Card';
  return [
    {
      account,
      date: today,
      payee: 'Grand Cinema',
      category: 'Entertainment',
      amount: -18400,
      notes: 'Festival passes #birthday',
    },
    { account, date: addCalendarDays(today, -1), payee: 'Corner Market', amount: -2318 },
    { account, date: addCalendarDays(today, -2), payee: 'Noodle House', amount: -3150, notes: 'Team lunch #work' },
    { account, date: addCalendarDays(today, -3), payee: 'Fuel Stop', amount: -4102, notes: '#work' },
  ];
}

/** Returns the first date whose transactions have not cleared yet. */
export function getFirstUnclearedDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -CLEARING_DAY_COUNT);
}
