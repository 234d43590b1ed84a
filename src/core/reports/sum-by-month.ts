import type { RegisterItem } from '../domain/registers/list-register-transactions';
import { addMonths, fromStoredMonth, getMonth, listMonths, toStoredMonth, type Month } from '../foundation/dates/month';
import { roundAmount, sumAmounts, type Amount } from '../foundation/money/amount';
import type { DateRange } from '../storage/database/scan-transactions';

/** More bars would be too thin to touch. */
const MAX_MONTH_COUNT = 24;

interface MonthlySums {
  months: Month[];
  /** One for each of `months`. */
  amounts: Amount[];
  /** Of `amounts`, so a month without transactions counts as 0. */
  average: Amount;
}

/**
 * Sums `items`, which are newest first, for the last `MAX_MONTH_COUNT` months of `range` up to `currentMonth`. Without
 * a start date, the months start with the oldest item.
 */
export function sumByMonth(items: RegisterItem[], { startDate, endDate }: DateRange, currentMonth: Month): MonthlySums {
  const lastMonth = endDate !== undefined && endDate < currentMonth ? getMonth(endDate) : currentMonth;
  const earliestMonth = addMonths(lastMonth, 1 - MAX_MONTH_COUNT);
  const oldestItem = items.at(-1);
  const oldestMonth = oldestItem === undefined ? lastMonth : fromStoredMonth(getStoredMonth(oldestItem));
  const startMonth = startDate === undefined ? oldestMonth : getMonth(startDate);
  const months = listMonths(earliestMonth, lastMonth).filter((month) => month >= startMonth);

  const sums = new Map<number, Amount>();
  for (const item of items) {
    const storedMonth = getStoredMonth(item);
    sums.set(storedMonth, (sums.get(storedMonth) ?? 0) + item.amount);
  }
  const amounts = months.map((month) => sums.get(toStoredMonth(month)) ?? 0);
  const total = sumAmounts(amounts, (amount) => amount);
  return { months, amounts, average: roundAmount(total / Math.max(1, months.length), 1) };
}

function getStoredMonth({ storedDate }: RegisterItem): number {
  return Math.floor(storedDate / 100);
}
