import { addCalendarDays, type CalendarDate } from '../dates/calendar-date';
import { toDayNumber } from '../dates/day-number';
import { addMonths, getMonth, listMonths, type Month } from '../dates/month';
import { sumAmounts, type Amount } from '../money/amount';
import {
  listCategoryActivity,
  listSchedulePayments,
  type BudgetTransaction,
  type DateInterval,
} from './budget-transactions';
import { getMonthInterval, listBillDates, type ScheduledBill } from './scheduled-bill';
import type { CategoryContext } from './template-context';

const FORECAST_MONTH_COUNT = 60;

/** Reaches the previous and the next occurrence of a schedule that repeats every two years. */
const PAYMENT_SEARCH_MONTH_COUNT = 25;

export interface CategoryBills {
  savedBills: ScheduledBill[];
  /** These are budgeted outside the forecast. */
  fullBills: ScheduledBill[];
}

interface Outflow {
  month: Month;
  amount: Amount;
}

/** The money that leaves the category in each of 60 months, starting with the budgeted month. */
export function forecastOutflows(context: CategoryContext, bills: CategoryBills): Amount[] {
  const { month, today } = context;
  const outflows =
    month > getMonth(today) ? listFutureMonthOutflows(context, bills) : listStartedMonthOutflows(context, bills);
  const outflowsByMonth = Object.groupBy(outflows, (outflow) => outflow.month);
  return listMonths(month, addMonths(month, FORECAST_MONTH_COUNT - 1)).map((forecastMonth) =>
    sumAmounts(outflowsByMonth[forecastMonth] ?? [], (outflow) => outflow.amount),
  );
}

function listFutureMonthOutflows(context: CategoryContext, { savedBills, fullBills }: CategoryBills): Outflow[] {
  const { month } = context;
  // The carried balance still holds the money for the bills that are due before the month.
  const reservedAmount = sumAmounts(
    [...savedBills, ...fullBills],
    (bill) => countUnpaidDates(context, bill) * bill.amount,
  );
  return [
    { month, amount: reservedAmount },
    ...savedBills.flatMap((bill) => toBillOutflows(bill, listForecastDates(context, bill))),
    ...listUnscheduledOutflows(context, `${month}-01`),
  ];
}

/** The elapsed part of the month costs the larger of its bills and its spending, which may be the same payments. */
function listStartedMonthOutflows(context: CategoryContext, { savedBills, fullBills }: CategoryBills): Outflow[] {
  const { database, category, month, today } = context;
  const monthInterval = getMonthInterval(month, 1);
  const transactions = listCategoryActivity(database, category.id, monthInterval).filter(({ date }) => date <= today);
  const upcomingOutflows: Outflow[] = [];
  let elapsedBillAmount = 0;
  for (const bill of savedBills) {
    const dates = listForecastDates(context, bill);
    const paidCount = listPaidDates(bill, transactions, monthInterval).filter((date) => dates.includes(date)).length;
    const dueCount = dates.filter((date) => getMonth(date) === month && date <= today).length;
    const elapsedCount = Math.max(paidCount, dueCount);
    elapsedBillAmount += elapsedCount * bill.amount;
    upcomingOutflows.push(...toBillOutflows(bill, dates.slice(elapsedCount)));
  }
  const spentAmount = sumAmounts(
    transactions.filter(({ scheduleId }) => !fullBills.some(({ schedule }) => schedule.id === scheduleId)),
    (transaction) => toTransactionOutflow(context, transaction).amount,
  );
  return [
    { month, amount: Math.max(elapsedBillAmount, spentAmount) },
    ...upcomingOutflows,
    ...listUnscheduledOutflows(context, addCalendarDays(today, 1)),
  ];
}

function toBillOutflows({ amount }: ScheduledBill, dates: CalendarDate[]): Outflow[] {
  return dates.map((date) => ({ month: getMonth(date), amount }));
}

function toTransactionOutflow({ category }: CategoryContext, { date, amount }: BudgetTransaction): Outflow {
  return { month: getMonth(date), amount: category.isIncome ? amount : -amount };
}

/** The transactions from `startDate` on that belong to no schedule. */
function listUnscheduledOutflows(context: CategoryContext, startDate: CalendarDate): Outflow[] {
  const { endDate } = getMonthInterval(context.month, FORECAST_MONTH_COUNT);
  return listCategoryActivity(context.database, context.category.id, { startDate, endDate })
    .filter((transaction) => transaction.scheduleId === null)
    .map((transaction) => toTransactionOutflow(context, transaction));
}

/** The bill's dates in the forecast, except those that the category paid before the budgeted month. */
function listForecastDates(context: CategoryContext, bill: ScheduledBill): CalendarDate[] {
  const { month, category } = context;
  const payments = listEarlierPayments(context, bill).filter(({ categoryId }) => categoryId === category.id);
  const paidDates = listPaidDates(bill, payments, getMonthInterval(month, 1));
  return listEffectiveDates(context, bill, getMonthInterval(month, FORECAST_MONTH_COUNT)).filter(
    (date) => !paidDates.includes(date),
  );
}

/** Counts the dates from the current month to the budgeted month that have not left the category's balance. */
function countUnpaidDates(context: CategoryContext, bill: ScheduledBill): number {
  const interval = { startDate: `${getMonth(context.today)}-01`, endDate: `${context.month}-01` };
  const payments = listEarlierPayments(context, bill);
  const categoryPayments = payments.filter(({ categoryId }) => categoryId === context.category.id);
  const paidDates = listPaidDates(bill, payments, interval);
  const datesPaidByCategory = listPaidDates(bill, categoryPayments, interval);
  // A date before nextDate that has no payment in any category was skipped.
  return listEffectiveDates(context, bill, interval).filter(
    (date) => !datesPaidByCategory.includes(date) && (date >= bill.schedule.nextDate || paidDates.includes(date)),
  ).length;
}

/** A completed schedule ends at its last next date, or at its last payment from the category when that is later. */
function listEffectiveDates(context: CategoryContext, bill: ScheduledBill, interval: DateInterval): CalendarDate[] {
  const { id, nextDate, isCompleted } = bill.schedule;
  const dates = listBillDates(bill, interval);
  if (!isCompleted) {
    return dates;
  }
  const lastDate = listSchedulePayments(context.database, id, { startDate: nextDate, endDate: '9999-12-31' })
    .filter(({ categoryId }) => categoryId === context.category.id)
    .reduce((latestDate, { date }) => (date > latestDate ? date : latestDate), nextDate);
  return dates.filter((date) => date <= lastDate);
}

function listEarlierPayments({ database, month }: CategoryContext, { schedule }: ScheduledBill): BudgetTransaction[] {
  const interval = getMonthInterval(addMonths(month, -PAYMENT_SEARCH_MONTH_COUNT), PAYMENT_SEARCH_MONTH_COUNT);
  return listSchedulePayments(database, schedule.id, interval);
}

/** The bill's dates in `interval` that are the nearest date to one of its payments. A tie goes to the later date. */
function listPaidDates(
  bill: ScheduledBill,
  transactions: BudgetTransaction[],
  { startDate, endDate }: DateInterval,
): CalendarDate[] {
  const paymentDays = transactions
    .filter(({ scheduleId }) => scheduleId === bill.schedule.id)
    .map(({ date }) => toDayNumber(date));
  if (paymentDays.length === 0) {
    return [];
  }
  const dates = listBillDates(bill, {
    startDate: `${addMonths(getMonth(startDate), -PAYMENT_SEARCH_MONTH_COUNT)}-01`,
    endDate: `${addMonths(getMonth(endDate), PAYMENT_SEARCH_MONTH_COUNT)}-01`,
  });
  const days = dates.map(toDayNumber);
  return dates.filter((date, index) => {
    if (date < startDate || date >= endDate) {
      return false;
    }
    const day = toDayNumber(date);
    const nextDay = days[index + 1] ?? Infinity;
    // The first occurrence takes payments from as far before it as after it.
    const previousDay = days[index - 1] ?? day - (nextDay - day);
    return paymentDays.some((paymentDay) => paymentDay >= (previousDay + day) / 2 && paymentDay < (day + nextDay) / 2);
  });
}
