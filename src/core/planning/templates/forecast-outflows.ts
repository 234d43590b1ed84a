import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { fromDayNumber, getMonthStartDay, toDayNumber, type DayNumber } from '../../foundation/dates/day-number';
import { addMonths, getMonth } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import {
  listCategoryActivity,
  listSchedulePayments,
  type BudgetTransaction,
  type DateInterval,
} from './budget-transactions';
import { getMonthInterval, listBillDays, type ScheduledBill } from './scheduled-bill';
import type { CategoryContext } from './template-context';

const FORECAST_MONTH_COUNT = 60;

/** Reaches the previous and the next occurrence of a schedule that repeats every two years. */
const PAYMENT_SEARCH_MONTH_COUNT = 25;

interface CategoryBills {
  savedBills: ScheduledBill[];
  /** These are budgeted outside the forecast. */
  fullBills: ScheduledBill[];
}

interface Outflow {
  day: DayNumber;
  amount: Amount;
}

/** Returns the category's outflow in each of `FORECAST_MONTH_COUNT` months, starting with the budgeted month. */
export function forecastOutflows(context: CategoryContext, bills: CategoryBills): Amount[] {
  const { month, today } = context;
  const outflows =
    month > getMonth(today) ? listFutureMonthOutflows(context, bills) : listStartedMonthOutflows(context, bills);
  const totals = new Array<Amount>(FORECAST_MONTH_COUNT).fill(0);
  let monthIndex = 0;
  let monthEndDay = getMonthStartDay(month, 1);
  for (const { day, amount } of outflows.sort((first, second) => first.day - second.day)) {
    while (day >= monthEndDay) {
      monthIndex += 1;
      monthEndDay = getMonthStartDay(month, monthIndex + 1);
    }
    totals[monthIndex] = (totals[monthIndex] ?? 0) + amount;
  }
  return totals;
}

function listFutureMonthOutflows(context: CategoryContext, { savedBills, fullBills }: CategoryBills): Outflow[] {
  const { month } = context;
  // The carried balance still includes the money for the bills that are due before the month.
  const reservedAmount = sumAmounts(
    [...savedBills, ...fullBills],
    (bill) => countUnpaidDays(context, bill) * bill.amount,
  );
  return [
    { day: getMonthStartDay(month, 0), amount: reservedAmount },
    ...savedBills.flatMap((bill) => toBillOutflows(bill, listForecastDays(context, bill))),
    ...listUnscheduledOutflows(context, `${month}-01`),
  ];
}

/**
 * Lists the outflows from a month that has started. Its elapsed part costs the larger of its bills and its spending,
 * because they may be the same payments.
 */
function listStartedMonthOutflows(context: CategoryContext, { savedBills, fullBills }: CategoryBills): Outflow[] {
  const { database, category, month, today } = context;
  const monthInterval = getMonthInterval(month, 1);
  const transactions = listCategoryActivity(database, category.id, monthInterval).filter(({ date }) => date <= today);
  const tomorrow = toDayNumber(today) + 1;
  const elapsedEndDay = Math.min(tomorrow, toDayNumber(monthInterval.endDate));
  const upcomingOutflows: Outflow[] = [];
  let elapsedBillAmount = 0;
  for (const bill of savedBills) {
    const days = listForecastDays(context, bill);
    const paidCount = listPaidDays(bill, transactions, monthInterval).filter((day) => days.includes(day)).length;
    const dueCount = days.filter((day) => day < elapsedEndDay).length;
    const elapsedCount = Math.max(paidCount, dueCount);
    elapsedBillAmount += elapsedCount * bill.amount;
    upcomingOutflows.push(...toBillOutflows(bill, days.slice(elapsedCount)));
  }
  const spentAmount = sumAmounts(
    transactions.filter(({ scheduleId }) => !fullBills.some(({ schedule }) => schedule.id === scheduleId)),
    (transaction) => toTransactionOutflow(context, transaction).amount,
  );
  return [
    { day: getMonthStartDay(month, 0), amount: Math.max(elapsedBillAmount, spentAmount) },
    ...upcomingOutflows,
    ...listUnscheduledOutflows(context, fromDayNumber(tomorrow)),
  ];
}

function toBillOutflows({ amount }: ScheduledBill, days: DayNumber[]): Outflow[] {
  return days.map((day) => ({ day, amount }));
}

function toTransactionOutflow({ category }: CategoryContext, { date, amount }: BudgetTransaction): Outflow {
  return { day: getMonthStartDay(date, 0), amount: category.isIncome ? amount : -amount };
}

/** Lists the transactions from `startDate` on that belong to no schedule. */
function listUnscheduledOutflows(context: CategoryContext, startDate: CalendarDate): Outflow[] {
  const { endDate } = getMonthInterval(context.month, FORECAST_MONTH_COUNT);
  return listCategoryActivity(context.database, context.category.id, { startDate, endDate })
    .filter((transaction) => transaction.scheduleId === null)
    .map((transaction) => toTransactionOutflow(context, transaction));
}

/** Lists the days of `bill` in the forecast, except those that the category paid before the budgeted month. */
function listForecastDays(context: CategoryContext, bill: ScheduledBill): DayNumber[] {
  const { month, category } = context;
  const payments = listEarlierPayments(context, bill).filter(({ categoryId }) => categoryId === category.id);
  const paidDays = listPaidDays(bill, payments, getMonthInterval(month, 1));
  return listEffectiveDays(context, bill, getMonthInterval(month, FORECAST_MONTH_COUNT)).filter(
    (day) => !paidDays.includes(day),
  );
}

/** Counts the days from the current month to the budgeted month that have not left the category's balance. */
function countUnpaidDays(context: CategoryContext, bill: ScheduledBill): number {
  const interval = { startDate: `${getMonth(context.today)}-01`, endDate: `${context.month}-01` };
  const payments = listEarlierPayments(context, bill);
  const categoryPayments = payments.filter(({ categoryId }) => categoryId === context.category.id);
  const paidDays = listPaidDays(bill, payments, interval);
  const daysPaidByCategory = listPaidDays(bill, categoryPayments, interval);
  const nextDay = toDayNumber(bill.schedule.nextDate);
  // A day before nextDay that has no payment in any category was skipped.
  return listEffectiveDays(context, bill, interval).filter(
    (day) => !daysPaidByCategory.includes(day) && (day >= nextDay || paidDays.includes(day)),
  ).length;
}

/**
 * Lists the days of `bill` in `interval`. A completed schedule ends at its last next date, or at its last payment from
 * the category when that is later.
 */
function listEffectiveDays(context: CategoryContext, bill: ScheduledBill, interval: DateInterval): DayNumber[] {
  const { id, nextDate, isCompleted } = bill.schedule;
  const days = listBillDays(bill, interval);
  if (!isCompleted) {
    return days;
  }
  const lastDate = listSchedulePayments(context.database, id, { startDate: nextDate, endDate: '9999-12-31' })
    .filter(({ categoryId }) => categoryId === context.category.id)
    .reduce((latestDate, { date }) => (date > latestDate ? date : latestDate), nextDate);
  const lastDay = toDayNumber(lastDate);
  return days.filter((day) => day <= lastDay);
}

function listEarlierPayments({ database, month }: CategoryContext, { schedule }: ScheduledBill): BudgetTransaction[] {
  const interval = getMonthInterval(addMonths(month, -PAYMENT_SEARCH_MONTH_COUNT), PAYMENT_SEARCH_MONTH_COUNT);
  return listSchedulePayments(database, schedule.id, interval);
}

/** Lists the days of `bill` in the interval that are nearest to one of its payments. A tie selects the later day. */
function listPaidDays(
  bill: ScheduledBill,
  transactions: BudgetTransaction[],
  { startDate, endDate }: DateInterval,
): DayNumber[] {
  const paymentDays = transactions
    .filter(({ scheduleId }) => scheduleId === bill.schedule.id)
    .map(({ date }) => toDayNumber(date));
  if (paymentDays.length === 0) {
    return [];
  }
  const days = listBillDays(bill, {
    startDate: `${addMonths(getMonth(startDate), -PAYMENT_SEARCH_MONTH_COUNT)}-01`,
    endDate: `${addMonths(getMonth(endDate), PAYMENT_SEARCH_MONTH_COUNT)}-01`,
  });
  const startDay = toDayNumber(startDate);
  const endDay = toDayNumber(endDate);
  return days.filter((day, index) => {
    if (day < startDay || day >= endDay) {
      return false;
    }
    const nextDay = days[index + 1] ?? Infinity;
    // The first occurrence takes payments from as far before it as after it.
    const previousDay = days[index - 1] ?? day - (nextDay - day);
    return paymentDays.some((paymentDay) => paymentDay >= (previousDay + day) / 2 && paymentDay < (day + nextDay) / 2);
  });
}
