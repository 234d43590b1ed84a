// Calculates the figures of the default dashboard page from the queries that the official cards send to the engine.
import type { FilterCondition } from '../../src/core/domain/filters/filter';
import { addCalendarDays, type CalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { addMonths, getMonth, listMonths, toStoredMonth } from '../../src/core/foundation/dates/month';
import { negateAmount, roundAmount, sumAmounts, type Amount } from '../../src/core/foundation/money/amount';
import type { CardDump } from '../../src/core/reports/cards/card-type';
import type { SpendingMode } from '../../src/core/reports/cards/spending-card';
import { countDays, createMonthPeriod, type Period } from '../../src/core/reports/period';
import {
  queryOfficialNetWorth,
  queryOfficialSums,
  queryRows,
  SUM_COLUMN,
  type CallHandler,
} from './query-official-reports';

type CardAmounts = CardDump['figures'];

interface DatedSum {
  date: CalendarDate;
  amount: Amount | null;
}

const NOT_A_TRANSFER = { field: 'transfer', op: 'is', value: false };

/** Returns the figures of each card of `listDefaultCards`, in an envelope budget. */
export async function queryOfficialDashboard(callHandler: CallHandler, today: CalendarDate): Promise<CardAmounts[]> {
  const currentMonth = getMonth(today);
  const yearToDate = { startDate: `${today.slice(0, 4)}-01-01`, endDate: today };
  const recentMonths = createMonthPeriod(getMonth(addCalendarDays(today, -90)), currentMonth);
  const monthCount =
    Number(today.slice(5, 7)) - 1 + Number(today.slice(8)) / countDays(createMonthPeriod(currentMonth));
  const queryYear = (op: string, groups?: string[]): ReturnType<typeof querySummary> =>
    querySummary(
      callHandler,
      yearToDate,
      [{ field: 'amount', op, value: 0 }, { field: 'account', op: 'onBudget', value: '' }, NOT_A_TRANSFER],
      groups,
    );
  const payments = await queryYear('lt');
  const netWorths = await queryOfficialNetWorth(callHandler, listMonths(addMonths(currentMonth, -6), currentMonth));
  const netWorth = netWorths.at(-1) ?? 0;
  return [
    { value: (await queryYear('gt')).amount },
    { value: (await queryYear('lt')).amount },
    { value: roundAmount((await queryYear('lt', ['date'])).amount / monthCount, 1) },
    { value: roundAmount(payments.amount / Math.max(1, payments.count), 1) },
    { netWorth, change: netWorth - (netWorths[0] ?? 0) },
    await queryCashFlow(callHandler, { startDate: `${currentMonth}-01`, endDate: today }),
    await querySpending(callHandler, today, 'single-month'),
    await querySpending(callHandler, today, 'budget'),
    await querySpending(callHandler, today, 'average'),
    await queryCalendar(callHandler, recentMonths),
    { value: (await querySummary(callHandler, { ...recentMonths, endDate: today }, [])).amount },
  ];
}

function sumRows(rows: DatedSum[]): Amount {
  return sumAmounts(rows, ({ amount }) => amount ?? 0);
}

async function createFilters(
  callHandler: CallHandler,
  period: Period,
  conditions: FilterCondition[],
): Promise<object[]> {
  // Each card with a time frame reads the latest date before its own queries.
  await callHandler('get-latest-transaction');
  const { filters } = await callHandler<{ filters: object[] }>('make-filters-from-conditions', { conditions });
  return [{ date: { $gte: period.startDate } }, { date: { $lte: period.endDate } }, ...filters];
}

async function querySummary(
  callHandler: CallHandler,
  period: Period,
  conditions: FilterCondition[],
  groups: string[] = [],
): Promise<{ amount: Amount; count: number }> {
  const rows = await queryRows<DatedSum & { count: number }>(callHandler, {
    filters: await createFilters(callHandler, period, conditions),
    groups,
    columns: ['date', SUM_COLUMN, { count: { $count: '*' } }],
  });
  return { amount: sumRows(rows), count: sumAmounts(rows, ({ count }) => count) };
}

async function queryBySign(
  callHandler: CallHandler,
  filters: object[],
  groups: string[],
): Promise<{ inflows: DatedSum[]; outflows: DatedSum[] }> {
  const querySums = (amount: object): Promise<DatedSum[]> =>
    queryRows(callHandler, { filters: [...filters, { amount }], groups, columns: [...groups, SUM_COLUMN] });
  return { inflows: await querySums({ $gt: 0 }), outflows: await querySums({ $lt: 0 }) };
}

async function queryCashFlow(callHandler: CallHandler, period: Period): Promise<CardAmounts> {
  const filters = [
    ...(await createFilters(callHandler, period, [])),
    { 'account.offbudget': false, 'payee.transfer_acct': null },
  ];
  const { inflows, outflows } = await queryBySign(callHandler, filters, []);
  return {
    income: sumRows(inflows),
    expenses: negateAmount(sumRows(outflows)),
    change: sumRows([...inflows, ...outflows]),
  };
}

async function queryCalendar(callHandler: CallHandler, period: Period): Promise<CardAmounts> {
  const { inflows, outflows } = await queryBySign(
    callHandler,
    await createFilters(callHandler, period, [NOT_A_TRANSFER]),
    ['date'],
  );
  return Object.fromEntries(
    listMonths(getMonth(period.startDate), getMonth(period.endDate)).flatMap((month) => [
      [`income/${month}`, sumRows(inflows.filter(({ date }) => date.startsWith(month)))],
      [`expenses/${month}`, negateAmount(sumRows(outflows.filter(({ date }) => date.startsWith(month))))],
    ]),
  );
}

/** The official card sends the same queries in each `mode`. */
async function querySpending(callHandler: CallHandler, today: CalendarDate, mode: SpendingMode): Promise<CardAmounts> {
  const month = getMonth(today);
  const otherMonth = mode === 'single-month' ? addMonths(month, -1) : month;
  const dayCount = countDays(createMonthPeriod(month));
  const lastDay = Number(today.slice(8)) >= 28 ? 31 : Number(today.slice(8));
  const queryDays = async (period: Period): Promise<DatedSum[]> =>
    (await queryOfficialSums(callHandler, period, 'Daily')).filter(
      ({ isIncome, date }) => !isIncome && Number(date.slice(8)) <= lastDay,
    );

  const sums = await queryDays(createMonthPeriod(addMonths(month, -3), month));
  const otherSums = await queryDays(createMonthPeriod(otherMonth));
  const { list } = await callHandler<{ list: { id: string; is_income: boolean }[] }>('get-categories');
  const budgets = await queryRows<DatedSum>(callHandler, {
    table: 'zero_budgets',
    filters: [
      { month: toStoredMonth(month) },
      { category: { $oneof: list.filter((item) => !item.is_income).map(({ id }) => id) } },
    ],
    groups: [{ $id: '$category' }],
    columns: [SUM_COLUMN],
  });
  const reference = {
    'single-month': sumRows(otherSums),
    budget: sumAmounts(Array.from({ length: Math.min(lastDay, dayCount) }), () => -sumRows(budgets) / dayCount),
    average: Math.round(sumRows(sums.filter(({ date }) => date < month)) / 3),
  }[mode];
  return { difference: roundAmount(reference - sumRows(sums.filter(({ date }) => date > month && date <= today)), 1) };
}
