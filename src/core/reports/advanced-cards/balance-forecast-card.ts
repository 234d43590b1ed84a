import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { listAccounts } from '../../domain/accounts/list-accounts';
import { getBudgetType } from '../../domain/budget/budget-type';
import { createFilter } from '../../domain/filters/filter';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { addCalendarDays, toCalendarDate, toLocalDate } from '../../foundation/dates/calendar-date';
import { addMonths, getMonth } from '../../foundation/dates/month';
import type { Translator } from '../../foundation/i18n/translator';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import { filterMetaSchema, getCardFilter } from '../cards/card-filter';
import { calculateBalances, sumRowsByDay } from '../cards/card-sums';
import type { CardContext, CardDump, CardType } from '../cards/card-type';
import { getIntervalKey, listIntervalKeys, type IntervalKey } from '../intervals';
import type { Period } from '../period';
import type { LinkedAmount } from '../report-amount';
import {
  rangeBoundSchema,
  resolveTimeFrameToPresent,
  timeFrameSchema,
  toExactPeriod,
  widenToMonths,
  type TimeFrame,
  type TimeRange,
} from '../time-frame';
import { mapBudgetMonths } from './category-months';
import { filterOccurrences, listForecastOccurrences, type ForecastOccurrence } from './list-forecast-occurrences';

const lineSchema = filterMetaSchema.merge({ 'name?': 'string', 'accounts?': 'string[]' });

const metaSchema = lineSchema.merge({
  'timeFrame?': timeFrameSchema,
  'startDate?': rangeBoundSchema,
  'endDate?': rangeBoundSchema,
  'monthsFromToday?': '0 < number.integer <= 1200',
  'source?': "'schedules' | 'tracking-budget'",
  'granularity?': "'Monthly' | 'Daily'",
  'series?': lineSchema.array(),
});

export type BalanceForecastMeta = typeof metaSchema.infer;

export interface ForecastLine {
  name: string;
  /** The balance at the end of each interval. */
  balances: Amount[];
  /** Earliest first. */
  occurrences: ForecastOccurrence[];
  /** The stored transactions in the period. Null in a forecast from the budget. */
  recorded: LinkedAmount | null;
}

interface ForecastDates {
  /** Absent when the forecast starts today. */
  range?: TimeRange;
  period: Period;
  interval: 'Monthly' | 'Daily';
  keys: IntervalKey[];
}

export interface BalanceForecastData extends ForecastDates {
  /** Empty when a schedule's amount depends on a rule action that this app cannot run. */
  lines: ForecastLine[];
  isComparison: boolean;
  isFromBudget: boolean;
}

export const BALANCE_FORECAST_CARD: CardType<BalanceForecastMeta, BalanceForecastData> = {
  getDefaultName: (t) => t('Balance Forecast'),
  metaSchema,
  featureFlag: 'balanceForecastReport',
  calculateData: calculateBalanceForecast,
  createDump: dumpBalanceForecast,
};

export function describeUnknownForecast(t: Translator): string {
  return t('A schedule has a rule that only Actual can run. Open this card in Actual.');
}

/** Returns the index of the first of the lowest balances of `line`. */
export function findLowestIndex({ balances }: ForecastLine): number {
  return balances.indexOf(balances.reduce((lowest, balance) => Math.min(lowest, balance), Infinity));
}

/** Counts the occurrences of `line`. The two sides of a transfer are one. */
function countOccurrences({ occurrences }: ForecastLine): number {
  return new Set(occurrences.map(({ scheduleId, occurrenceDate }) => scheduleId + occurrenceDate)).size;
}

async function calculateBalanceForecast(context: CardContext, meta: BalanceForecastMeta): Promise<BalanceForecastData> {
  const { database, t, today } = context;
  if (meta.source === 'tracking-budget' && getBudgetType(database) === 'tracking') {
    const dates = resolveDates(context, { ...meta, monthsFromToday: undefined, granularity: 'Monthly' });
    return { ...dates, lines: [await projectBudget(context, dates)], isComparison: false, isFromBudget: true };
  }

  const dates = resolveDates(context, meta);
  const { startDate, endDate } = dates.range ? widenToMonths(dates.range) : dates.period;
  await yieldToEventLoop(context.signal);
  // An overdue occurrence counts only in a forecast that has ended.
  const firstDate = startDate < today && today <= endDate ? today : startDate;
  const occurrences = await listForecastOccurrences(context, { startDate: firstDate, endDate: dates.period.endDate });

  const { series = [] } = meta;
  const isComparison = series.length > 0;
  const definitions = isComparison
    ? series.map((line, index) => ({ ...line, name: line.name?.trim() || t('Line {{number}}', { number: index + 1 }) }))
    : [{ ...meta, name: t('Balance') }];
  const lines: ForecastLine[] = [];
  for (const definition of occurrences.some(({ hasSkippedAction }) => hasSkippedAction) ? [] : definitions) {
    lines.push(await projectSchedules(context, dates, occurrences, definition));
  }
  return { ...dates, lines, isComparison, isFromBudget: false };
}

function resolveDates({ database, today }: CardContext, meta: BalanceForecastMeta): ForecastDates {
  const { monthsFromToday, granularity: interval = 'Monthly' } = meta;
  if (monthsFromToday !== undefined) {
    const endDate = addCalendarDays(toCalendarDate(addMonthsToDate(toLocalDate(today), monthsFromToday)), -1);
    const period = { startDate: today, endDate };
    return { period, interval, keys: listIntervalKeys(period, interval, 0) };
  }
  const defaultFrame: TimeFrame = {
    start: meta.startDate ?? getMonth(today),
    end: meta.endDate ?? addMonths(getMonth(today), 11),
    mode: 'static',
  };
  const range = resolveTimeFrameToPresent(database, today, meta.timeFrame, defaultFrame);
  const period = interval === 'Daily' ? toExactPeriod(range) : widenToMonths(range);
  return { range, period, interval, keys: listIntervalKeys(period, interval, 0) };
}

async function projectSchedules(
  context: CardContext,
  { period, interval, keys }: ForecastDates,
  allOccurrences: ForecastOccurrence[],
  definition: typeof lineSchema.infer & { name: string },
): Promise<ForecastLine> {
  const { name, accounts } = definition;
  const filter = getCardFilter(definition);
  const endBalances = await calculateBalances(context, filter, period.endDate);
  const accountIds = [...endBalances.keys()].filter((id) => accounts?.includes(id) ?? true);
  const filters = [filter, createFilter([{ field: 'account', op: 'oneOf', value: accountIds }])];
  const daySums = await sumRowsByDay(context, { ...period, filters });
  const accountOccurrences = allOccurrences.filter(({ accountId }) => accounts?.includes(accountId) ?? true);
  const matchingOccurrences = await filterOccurrences(context, accountOccurrences, filter);

  const occurrences = matchingOccurrences.filter(({ date }) => date >= period.startDate);
  const deltas = [...daySums, ...occurrences];
  const deltasByKey = Object.groupBy(deltas, ({ date }) => getIntervalKey(date, interval, 0));
  const endBalance = sumAmounts(accountIds, (id) => endBalances.get(id) ?? 0) + sumDeltas(matchingOccurrences);
  const balances = accumulateAmounts(
    endBalance - sumDeltas(deltas),
    keys.map((key) => sumDeltas(deltasByKey[key] ?? [])),
  );
  return { name, balances, occurrences, recorded: { amount: sumDeltas(daySums), filter: { ...period, filters } } };
}

/** Adds each month's budgeted income, less its budgeted expenses, to the balance of the on-budget accounts. */
async function projectBudget(context: CardContext, { keys }: ForecastDates): Promise<ForecastLine> {
  const startBalance = sumAmounts(listAccounts(context.database), (account) =>
    account.isOffBudget ? 0 : account.leafBalance,
  );
  const deltas = await mapBudgetMonths(
    context,
    keys,
    (month) => month.incomeTotals.budgeted - month.expenseTotals.budgeted,
  );
  return {
    name: context.t('Balance'),
    balances: accumulateAmounts(startBalance, deltas),
    occurrences: [],
    recorded: null,
  };
}

function sumDeltas(deltas: { amount: Amount }[]): Amount {
  return sumAmounts(deltas, ({ amount }) => amount);
}

function accumulateAmounts(startBalance: Amount, deltas: Amount[]): Amount[] {
  let balance = startBalance;
  return deltas.map((delta) => (balance += delta));
}

function dumpBalanceForecast(
  { range, keys, lines, isComparison, isFromBudget }: BalanceForecastData,
  t: Translator,
): CardDump {
  const dump: CardDump = { range, figures: {}, series: {} };
  for (const line of lines) {
    const suffix = isComparison ? `/${line.name}` : '';
    dump.figures[`ending${suffix}`] = line.balances.at(-1) ?? 0;
    if (!isComparison) {
      dump.figures.low = line.balances[findLowestIndex(line)] ?? 0;
    }
    if (!isComparison && !isFromBudget) {
      dump.figures.scheduledCount = countOccurrences(line);
    }
    line.balances.forEach((balance, index) => {
      dump.series[`balance${suffix}/${keys[index]}`] = balance;
    });
  }
  return lines.length > 0 ? dump : { ...dump, text: describeUnknownForecast(t) };
}
