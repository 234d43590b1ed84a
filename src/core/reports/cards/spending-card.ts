import { type } from 'arktype';
import { getBudgetTable, getBudgetType } from '../../domain/budget/budget-type';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import type { Filter } from '../../domain/filters/filter';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { addMonths, countMonthsBetween, getMonth, type Month } from '../../foundation/dates/month';
import { negateAmount, roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { countDays, createMonthPeriod, endPeriodBy, findEarliestDate, type Period } from '../period';
import type { AmountNotes, ReportAmount } from '../report-amount';
import { rangeBoundSchema, slideRange } from '../time-frame';
import { filterCategories, filterMetaSchema, getCardFilter } from './card-filter';
import { sumRowsByDay, type DaySum } from './card-sums';
import type { CardContext, CardDump, CardType } from './card-type';
import { calculateSpendingNotes, listSpendingFilters } from './spending-notes';

/** A series has one point for each day. The last also takes the days 29 to 31, so that all months are comparable. */
export const SPENDING_POINT_COUNT = 28;

const averageRangeSchema = type({ mode: "'last-n-months'", months: '3 | 6 | 12' }).or({
  mode: "'year-to-date' | 'all-time'",
});

export type AverageRange = typeof averageRangeSchema.infer;

export const DEFAULT_AVERAGE_RANGE: AverageRange = { mode: 'last-n-months', months: 3 };

const metaSchema = filterMetaSchema.merge({
  'mode?': "'single-month' | 'budget' | 'average'",
  'compare?': rangeBoundSchema,
  'compareTo?': rangeBoundSchema,
  'isLive?': 'boolean',
  'averageRange?': averageRangeSchema,
});

export type SpendingMeta = typeof metaSchema.infer;
export type SpendingMode = NonNullable<SpendingMeta['mode']>;

interface ComparedMonths {
  month: Month;
  /** Only the mode `single-month` compares with it. */
  otherMonth: Month;
}

/** What the month is compared with: another month, the budget or an average. */
interface Reference {
  /** The signed running total at each point. That of a month stops at today. */
  totals: number[];
  /** The dates of the rows behind the compared point. Null when it is not a sum of rows. */
  period: Period | null;
}

export interface SpendingData extends ComparedMonths {
  period: Period;
  mode: SpendingMode;
  /** Running totals, in which spending is positive. Those of a month stop at today. */
  totals: Amount[];
  referenceTotals: Amount[];
  spent: ReportAmount;
  /** The compared point: today's, or the last one unless `month` is the current month. */
  pointIndex: number;
  referenceAmount: Amount;
  /** The dates of the rows that add up to `referenceAmount`. Null for a budget and an average. */
  referencePeriod: Period | null;
  /** Positive when more was spent than the reference. */
  difference: Amount;
  /** How `spent` differs from Spent on the Budget tab. */
  notes: AmountNotes;
}

export const SPENDING_CARD: CardType<SpendingMeta, SpendingData> = {
  getDefaultName: (t) => t('Monthly Spending'),
  metaSchema,
  calculateData: calculateSpending,
  createDump: dumpSpending,
};

export function resolveComparedMonths(
  { mode = 'single-month', isLive = true, compare, compareTo }: SpendingMeta,
  today: CalendarDate,
): ComparedMonths {
  if (isLive && mode !== 'single-month') {
    return { month: getMonth(today), otherMonth: getMonth(today) };
  }
  const storedMonth = getMonth(compare ?? today);
  const storedRange = { start: storedMonth, end: getMonth(compareTo ?? addMonths(storedMonth, -1)) };
  const { start, end } = isLive ? slideRange(storedRange, today) : storedRange;
  return { month: start, otherMonth: end };
}

async function calculateSpending(context: CardContext, meta: SpendingMeta): Promise<SpendingData> {
  const { database, today } = context;
  const { month, otherMonth } = resolveComparedMonths(meta, today);
  const filter = getCardFilter(meta);
  const filters = listSpendingFilters(database, filter);
  const monthPeriod = createMonthPeriod(month);
  const period = endPeriodBy(monthPeriod, today);
  const pointIndex = month === getMonth(today) ? getPointIndex(today) : SPENDING_POINT_COUNT - 1;

  const daySums = await sumRowsByDay(context, { ...monthPeriod, filters });
  const totals = accumulateUntilToday(daySums, month, today);
  const reference = await calculateReference(context, meta, filters, pointIndex);
  const total = totals[pointIndex] ?? 0;
  const referenceTotals = reference.totals.map((amount) => negateAmount(roundAmount(amount, 1)));
  return {
    month,
    otherMonth,
    period,
    mode: meta.mode ?? 'single-month',
    totals: totals.map(negateAmount),
    referenceTotals,
    spent: { amount: negateAmount(total), filter: { ...period, filters } },
    pointIndex,
    referenceAmount: referenceTotals[pointIndex] ?? 0,
    referencePeriod: reference.period,
    difference: roundAmount((reference.totals[pointIndex] ?? 0) - total, 1),
    notes:
      month > getMonth(today)
        ? {}
        : await calculateSpendingNotes(database, context.signal, {
            period,
            budgetEndDate: monthPeriod.endDate,
            filter,
          }),
  };
}

async function calculateReference(
  context: CardContext,
  meta: SpendingMeta,
  filters: Filter[],
  pointIndex: number,
): Promise<Reference> {
  const { database, today } = context;
  const { month, otherMonth } = resolveComparedMonths(meta, today);
  switch (meta.mode ?? 'single-month') {
    case 'single-month': {
      const monthPeriod = createMonthPeriod(otherMonth);
      const totals = accumulateUntilToday(await sumRowsByDay(context, { ...monthPeriod, filters }), otherMonth, today);
      const endDate = pointIndex === SPENDING_POINT_COUNT - 1 ? today : `${otherMonth}-${formatPointDay(pointIndex)}`;
      return { totals, period: pointIndex < totals.length ? endPeriodBy(monthPeriod, endDate) : null };
    }
    case 'budget':
      return { totals: spreadBudget(database, month, getCardFilter(meta)), period: null };
    case 'average': {
      const firstMonth = getFirstAverageMonth(database, month, meta.averageRange ?? DEFAULT_AVERAGE_RANGE);
      const daySums = await sumRowsByDay(context, { ...createMonthPeriod(firstMonth, addMonths(month, -1)), filters });
      const monthCount = Math.max(1, countMonthsBetween(firstMonth, month));
      return { totals: accumulateByPoint(daySums).map((total) => roundAmount(total / monthCount, 1)), period: null };
    }
  }
}

function getFirstAverageMonth(database: Database, month: Month, averageRange: AverageRange): Month {
  switch (averageRange.mode) {
    case 'last-n-months':
      return addMonths(month, -averageRange.months);
    case 'year-to-date':
      return `${month.slice(0, 4)}-01`;
    case 'all-time':
      return getMonth(findEarliestDate(database) ?? month);
  }
}

/** Returns the running total of spending the budget of `month` in equal daily parts. */
function spreadBudget(database: Database, month: Month, filter: Filter): number[] {
  const { budgeted } = getMonthInputs(database, getBudgetTable(getBudgetType(database)), month);
  const expenseCategories = listCategoryGroups(database)
    .flatMap(({ categories }) => categories)
    .filter(({ isIncome }) => !isIncome);
  const dayCount = countDays(createMonthPeriod(month));
  const dailyAmount =
    sumAmounts(filterCategories(database, expenseCategories, filter), ({ id }) => budgeted[id] ?? 0) / dayCount;
  // Actual subtracts once for each day. A multiplication can round to a different amount.
  let total = 0;
  const dayTotals = Array.from({ length: dayCount }, () => (total -= dailyAmount));
  return [...dayTotals.slice(0, SPENDING_POINT_COUNT - 1), total];
}

function getPointIndex(date: CalendarDate): number {
  return Math.min(Number(date.slice(8)), SPENDING_POINT_COUNT) - 1;
}

function formatPointDay(pointIndex: number): string {
  return String(pointIndex + 1).padStart(2, '0');
}

/** Returns the running total of `daySums` by day of the month. They can be from several months. */
function accumulateByPoint(daySums: DaySum[]): Amount[] {
  const sumsByPointIndex = Object.groupBy(daySums, ({ date }) => getPointIndex(date));
  let total = 0;
  return Array.from(
    { length: SPENDING_POINT_COUNT },
    (_, index) => (total += sumAmounts(sumsByPointIndex[index] ?? [], ({ amount }) => amount)),
  );
}

function accumulateUntilToday(daySums: DaySum[], month: Month, today: CalendarDate): Amount[] {
  if (month > getMonth(today)) {
    return [];
  }
  const totals = accumulateByPoint(daySums.filter(({ date }) => date <= today));
  return month === getMonth(today) ? totals.slice(0, getPointIndex(today) + 1) : totals;
}

function dumpSpending({ month, otherMonth, mode, totals, referenceTotals, difference }: SpendingData): CardDump {
  const listEntries = (name: string, amounts: Amount[]): [string, Amount][] =>
    amounts.map((amount, index) => [`${name}/${formatPointDay(index)}`, negateAmount(amount)]);
  return {
    range: { start: month, end: otherMonth },
    figures: { difference },
    series: Object.fromEntries([
      ...listEntries('compare', totals),
      ...listEntries(mode === 'single-month' ? 'compareTo' : mode, referenceTotals),
    ]),
  };
}
