import type { Filter } from '../../domain/filters/filter';
import { findTransferPayee } from '../../domain/payees/payee-queries';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import { fromStoredDate, toStoredDate } from '../../foundation/dates/calendar-date';
import { toDayNumber } from '../../foundation/dates/day-number';
import type { Translator } from '../../foundation/i18n/translator';
import type { Amount } from '../../foundation/money/amount';
import { getCardFilter, scanMatchingRows, timeFrameMetaSchema } from '../cards/card-filter';
import { createExclusionFilter, ON_BUDGET_FILTER } from '../cards/card-sums';
import type { CardContext, CardType } from '../cards/card-type';
import { getIntervalPeriod, listIntervalKeys, type Interval, type IntervalKey } from '../intervals';
import { endPeriodBy, intersectPeriods, type Period } from '../period';
import { getDefaultTimeFrame, resolveTimeFrame, widenToMonths, type TimeRange } from '../time-frame';
import { listMatchingAccounts } from './list-matching-accounts';

const INTERVALS = { monthly: 'Monthly', weekly: 'Weekly', daily: 'Daily' } as const;

/** Actual starts this card's weeks on Monday, whatever the budget's preference. */
const MONDAY_INDEX = 1;
const AVERAGED_OUTFLOW_COUNT = 10;
const STABLE_DAY_COUNT = 2;
const CHUNK_ROW_COUNT = 20_000;
const CHUNK_POINT_COUNT = 100;

const metaSchema = timeFrameMetaSchema.merge({ 'granularity?': "'monthly' | 'weekly' | 'daily'" });

export type AgeOfMoneyMeta = typeof metaSchema.infer;

export interface AgeOfMoneyPoint {
  key: IntervalKey;
  period: Period;
  dayCount: number;
}

export interface AgeOfMoneyData {
  range: TimeRange;
  period: Period;
  interval: Interval;
  /** Oldest first, from the first interval that has an outflow. */
  points: AgeOfMoneyPoint[];
  /** Null when the period has no outflow that an inflow paid for. */
  dayCount: number | null;
  /** The outflows exceed the inflows. */
  isIncomplete: boolean;
  /** Selects the inflows and outflows. */
  filters: Filter[];
}

interface DatedAmount {
  storedDate: number;
  amount: Amount;
}

interface FundedOutflow {
  storedDate: number;
  /** The date of the last inflow that it consumed. */
  storedInflowDate: number;
}

export const AGE_OF_MONEY_CARD: CardType<AgeOfMoneyMeta, AgeOfMoneyData> = {
  getDefaultName: (t) => t('Age of Money'),
  metaSchema,
  getDefaultTimeFrame,
  calculateData: calculateAgeOfMoney,
  createDump: (data, t) => ({
    range: data.range,
    figures: { ...(data.dayCount !== null && { days: data.dayCount }) },
    series: Object.fromEntries(data.points.map(({ key, dayCount }) => [`ageOfMoney/${key}`, dayCount])),
    text: describeAgeTrend(t, data),
  }),
};

/** Compares the last two points. */
export function describeAgeTrend(t: Translator, { points }: AgeOfMoneyData): string {
  const [previous, last] = points.slice(-2);
  const difference = previous && last ? last.dayCount - previous.dayCount : 0;
  if (Math.abs(difference) <= STABLE_DAY_COUNT) {
    return t('Stable');
  }
  return difference > 0 ? t('Improving') : t('Declining');
}

async function calculateAgeOfMoney(context: CardContext, meta: AgeOfMoneyMeta): Promise<AgeOfMoneyData> {
  const { database, signal, today } = context;
  const range = resolveTimeFrame(database, today, meta.timeFrame);
  const period = endPeriodBy(widenToMonths(range), today);
  const interval = INTERVALS[meta.granularity ?? 'monthly'];
  const filter = getCardFilter(meta);
  const filters = [filter, ON_BUDGET_FILTER, createInternalTransferExclusion(context, filter)];
  // The reversed rows ascend by date, and have the register's order within a day.
  const rows = await scanMatchingRows<DatedAmount>(context, {
    filters,
    endDate: period.endDate,
    columnsSql: 'txn.date AS storedDate, CAST(txn.amount AS INTEGER) AS amount',
    clausesSql: 'ORDER BY txn.date DESC, txn.isStartingBalance DESC, txn.sortOrder, txn.id DESC',
  });
  const { outflows, isIncomplete } = await fundOutflows(rows.reverse(), toStoredDate(period.startDate), signal);

  const points: AgeOfMoneyPoint[] = [];
  const keys = listIntervalKeys(interval === 'Monthly' ? widenToMonths(range) : period, interval, MONDAY_INDEX);
  let outflowCount = 0;
  await forEachInChunks(keys, CHUNK_POINT_COUNT, signal, (key) => {
    const pointPeriod = intersectPeriods(getIntervalPeriod(key, interval), period);
    const storedEndDate = toStoredDate(pointPeriod.endDate);
    while ((outflows[outflowCount]?.storedDate ?? Infinity) <= storedEndDate) {
      outflowCount += 1;
    }
    if (outflowCount > 0) {
      const latestOutflows = outflows.slice(Math.max(0, outflowCount - AVERAGED_OUTFLOW_COUNT), outflowCount);
      points.push({ key, period: pointPeriod, dayCount: calculateMeanAge(latestOutflows) });
    }
  });
  return { range, period, interval, points, dayCount: points.at(-1)?.dayCount ?? null, isIncomplete, filters };
}

/**
 * Returns the filter that omits a transfer when its other account is on budget and passes the account conditions of
 * `filter`. As in Actual, a pattern among those conditions lets every account pass.
 */
function createInternalTransferExclusion(context: CardContext, filter: Filter): Filter {
  const accountConditions = filter.conditions.filter(({ field }) => field === 'account' || field === 'account_group');
  const conditions = accountConditions.some(({ op }) => op === 'matches') ? [] : accountConditions;
  const payeeIds = listMatchingAccounts(context, { ...filter, conditions })
    .filter(({ isOffBudget }) => !isOffBudget)
    .flatMap(({ id }) => findTransferPayee(context.database, id)?.id ?? []);
  return createExclusionFilter('payee', payeeIds);
}

/** Pays the outflows in `rows` from the inflows, first in, first out, and lists those from `storedStartDate` on. */
async function fundOutflows(
  rows: DatedAmount[],
  storedStartDate: number,
  signal: AbortSignal | undefined,
): Promise<{ outflows: FundedOutflow[]; isIncomplete: boolean }> {
  const inflows = rows.filter(({ amount }) => amount > 0).values();
  const outflows: FundedOutflow[] = [];
  let inflow = inflows.next().value;
  let availableAmount = inflow?.amount ?? 0;
  let isIncomplete = false;
  await forEachInChunks(rows, CHUNK_ROW_COUNT, signal, ({ storedDate, amount }) => {
    let unpaidAmount = -amount;
    let storedInflowDate: number | null = null;
    while (unpaidAmount > 0 && inflow !== undefined) {
      const paidAmount = Math.min(unpaidAmount, availableAmount);
      unpaidAmount -= paidAmount;
      availableAmount -= paidAmount;
      storedInflowDate = inflow.storedDate;
      if (availableAmount === 0) {
        inflow = inflows.next().value;
        availableAmount = inflow?.amount ?? 0;
      }
    }
    isIncomplete ||= unpaidAmount > 0;
    if (storedInflowDate !== null && storedDate >= storedStartDate) {
      outflows.push({ storedDate, storedInflowDate });
    }
  });
  return { outflows, isIncomplete };
}

function calculateMeanAge(outflows: FundedOutflow[]): number {
  const toDay = (storedDate: number): number => toDayNumber(fromStoredDate(storedDate));
  const ages = outflows.map(({ storedDate, storedInflowDate }) => toDay(storedDate) - toDay(storedInflowDate));
  // An outflow can consume a later inflow, and a corrupt date has no age.
  return Math.round(ages.reduce((sum, age) => sum + (age > 0 ? age : 0), 0) / ages.length);
}
