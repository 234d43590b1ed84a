import type { Database } from '../storage/database/database';
import type { CalendarDate } from '../foundation/dates/calendar-date';
import { getMonth, type Month } from '../foundation/dates/month';
import type { Amount } from '../foundation/money/amount';
import { yieldToEventLoop } from '../foundation/async/yield-to-event-loop';
import { createMonthPeriod, listReportMonths, type Period } from './period';
import { sumCategories, type CategorySum } from './sum-categories';
import { getTotalIncome, getTotalSpending, type ReportAmount } from './report-amount';

export interface IncomeAndSpending {
  income: ReportAmount;
  spending: ReportAmount;
  /** Income minus spending. */
  net: Amount;
}

export interface IncomeReport extends IncomeAndSpending {
  /** Oldest first. The last month ends today. */
  months: (IncomeAndSpending & { month: Month })[];
}

const CHUNK_MONTH_COUNT = 6;

/** Returns the income and spending of the last `monthCount` months, or of all months when it is null. */
export async function calculateIncomeReport(
  database: Database,
  signal: AbortSignal | undefined,
  today: CalendarDate,
  monthCount: number | null,
): Promise<IncomeReport> {
  const currentMonth = getMonth(today);
  const months: IncomeReport['months'] = [];
  const allSums: CategorySum[] = [];
  for (const month of listReportMonths(database, currentMonth, monthCount)) {
    if (months.length > 0 && months.length % CHUNK_MONTH_COUNT === 0) {
      await yieldToEventLoop(signal);
    }
    const period = { ...createMonthPeriod(month), ...(month === currentMonth && { endDate: today }) };
    const sums = await sumCategories(database, signal, period);
    months.push({ month, ...getIncomeAndSpending(sums, period) });
    allSums.push(...sums);
  }
  const startDate = `${months[0]?.month ?? currentMonth}-01`;
  return { months, ...getIncomeAndSpending(allSums, { startDate, endDate: today }) };
}

function getIncomeAndSpending(sums: CategorySum[], period: Period): IncomeAndSpending {
  const income = getTotalIncome(sums, period);
  const spending = getTotalSpending(sums, period);
  return { income, spending, net: income.amount - spending.amount };
}
