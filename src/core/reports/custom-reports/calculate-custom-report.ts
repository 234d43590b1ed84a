import { getConditionDateRange } from '../../domain/filters/comparison-conditions';
import { createFilter, isApplicableCondition, type Filter, type FilterCondition } from '../../domain/filters/filter';
import { getFirstWeekdayIndex } from '../../domain/preferences/get-display-preferences';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import { yieldToEventLoop } from '../../foundation/async/yield-to-event-loop';
import { getMonth } from '../../foundation/dates/month';
import { roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { CardContext } from '../cards/card-type';
import { getIntervalPeriod, hasExactDays, listIntervalKeys, type IntervalKey } from '../intervals';
import { createMonthPeriod, intersectPeriods, type Period } from '../period';
import type { TimeRange } from '../time-frame';
import { isPaymentReport, type CustomReport } from './custom-report';
import { createBucketing, listReportFilters, type BucketDefinition } from './report-buckets';
import { resolveReportPeriod } from './resolve-report-period';
import { addToSum, sumReportCells, type IntervalSums } from './sum-report-cells';

const CHUNK_BUCKET_COUNT = 50;

/** A row of a report. Payments are negative. */
export interface ReportBucket extends Omit<BucketDefinition, 'children'> {
  amount: Amount;
  /** Read an interval's amount with `getCellAmount`. */
  sums: IntervalSums;
  /** The categories of a group, when the report shows both. */
  children: ReportBucket[];
}

export interface ReportInterval {
  key: IntervalKey;
  period: Period;
  amount: Amount;
}

export interface CustomReportResult {
  report: CustomReport;
  range: TimeRange;
  period: Period;
  /** Selects the transactions of `total`. */
  filters: Filter[];
  buckets: ReportBucket[];
  /** Oldest first. */
  intervals: ReportInterval[];
  /** The sum of the intervals. For a net payment or net deposit, it can differ from the sum of the buckets. */
  total: Amount;
  /** The divisor of an average. It includes the trimmed intervals. */
  intervalCount: number;
}

export async function calculateCustomReport(context: CardContext, report: CustomReport): Promise<CustomReportResult> {
  const { database, signal, today } = context;
  const exactPeriod = resolveReportPeriod(database, today, report);
  const period = widenPeriod(exactPeriod, report);
  const filters = [...listReportFilters(database, report), createFilter(listRowConditions(report))];
  const bucketing = createBucketing(context, report);
  const sumsByBucketId = await sumReportCells(context, report, bucketing, { ...period, filters });
  await yieldToEventLoop(signal);

  function createBucket(
    { children: definitions = [], ...definition }: BucketDefinition,
    parentSums: IntervalSums,
  ): ReportBucket {
    const sums: IntervalSums = sumsByBucketId.get(definition.id) ?? new Map();
    const children = definitions.map((child) => createBucket(child, sums));
    sums.forEach((amount, key) => addToSum(parentSums, key, amount));
    const amount = applyBalanceType(
      sumAmounts([...sums.values()], (sum) => sum),
      report,
    );
    return { ...definition, amount, sums, children };
  }

  const totalSums: IntervalSums = new Map();
  const allBuckets: ReportBucket[] = [];
  await forEachInChunks(bucketing.listBuckets([...sumsByBucketId.keys()]), CHUNK_BUCKET_COUNT, signal, (definition) => {
    allBuckets.push(createBucket(definition, totalSums));
  });
  const buckets = arrangeBuckets(selectLevel(allBuckets, report), report);
  await yieldToEventLoop(signal);

  const intervals = listIntervalKeys(period, report.interval, getFirstWeekdayIndex(database)).map((key) => ({
    key,
    period: intersectPeriods(getIntervalPeriod(key, report.interval), period),
    amount: getCellAmount({ sums: totalSums }, key, report),
  }));
  return {
    report,
    range: { start: exactPeriod.startDate, end: exactPeriod.endDate },
    period,
    filters,
    buckets,
    intervals: report.trimsIntervals ? trimIntervals(intervals, buckets, report) : intervals,
    total: sumAmounts(intervals, ({ amount }) => amount),
    intervalCount: countMatchingIntervals(intervals, report),
  };
}

export function getCellAmount({ sums }: Pick<ReportBucket, 'sums'>, key: IntervalKey, report: CustomReport): Amount {
  return applyBalanceType(sums.get(key) ?? 0, report);
}

export function calculateAverage(amount: Amount, { intervalCount }: CustomReportResult): Amount {
  return intervalCount === 0 ? 0 : roundAmount(amount / intervalCount, 1);
}

function applyBalanceType(sum: Amount, { balanceType }: CustomReport): Amount {
  if (balanceType === 'Net Payment') {
    return Math.min(0, sum);
  }
  return balanceType === 'Net Deposit' ? Math.max(0, sum) : sum;
}

/** Returns the conditions that the balance type and the grouping imply. As in Actual, a payee report needs a payee. */
function listRowConditions({ balanceType, grouping }: CustomReport): FilterCondition[] {
  return [
    balanceType === 'Payment' && { field: 'amount', op: 'lt', value: 0 },
    balanceType === 'Deposit' && { field: 'amount', op: 'gt', value: 0 },
    grouping === 'Payee' && { field: 'payee', op: 'isNot', value: null },
  ].filter((condition) => condition !== false);
}

/** Widens `period` to whole months or, for the transactions of a yearly report, to whole years. */
function widenPeriod(period: Period, report: CustomReport): Period {
  const { startDate, endDate } = period;
  if (hasExactDays(report.interval)) {
    return period;
  }
  return report.interval === 'Yearly' && report.balanceType !== 'Budgeted'
    ? createMonthPeriod(`${startDate.slice(0, 4)}-01`, `${endDate.slice(0, 4)}-12`)
    : createMonthPeriod(getMonth(startDate), getMonth(endDate));
}

/** Returns the groups, their categories, or both. A table of categories and a donut with two rings show both. */
function selectLevel(buckets: ReportBucket[], { grouping, graphType }: CustomReport): ReportBucket[] {
  if (grouping === 'Interval' || (grouping === 'Category' && graphType !== 'TableGraph')) {
    return buckets.flatMap(({ children }) => children);
  }
  return grouping === 'Group' ? buckets.map((bucket) => ({ ...bucket, children: [] })) : buckets;
}

/** Removes the empty buckets and sorts the others. A net of 0 is not empty when it has offsetting amounts. */
function arrangeBuckets(buckets: ReportBucket[], report: CustomReport): ReportBucket[] {
  const keepsOffsets = report.balanceType === 'Net' || report.balanceType === 'Budgeted';
  const compareBuckets = createComparator(report);
  const arrangeLevel = (level: ReportBucket[]): ReportBucket[] =>
    level
      .filter(({ amount, sums }) => report.showsEmptyRows || amount !== 0 || (keepsOffsets && sums.size > 0))
      .map((bucket) => ({ ...bucket, children: arrangeLevel(bucket.children) }))
      .sort(compareBuckets);
  return arrangeLevel(buckets);
}

function createComparator(report: CustomReport): (first: ReportBucket, second: ReportBucket) => number {
  if (report.sortOrder === 'name') {
    const collator = new Intl.Collator();
    return (first, second) => collator.compare(first.name, second.name);
  }
  const direction = { asc: 1, desc: -1, budget: 0 }[report.sortOrder] * (isPaymentReport(report) ? -1 : 1);
  return (first, second) => direction * (first.amount - second.amount);
}

/** Removes the leading and trailing intervals in which every bucket is 0. */
function trimIntervals(intervals: ReportInterval[], buckets: ReportBucket[], report: CustomReport): ReportInterval[] {
  const allBuckets = buckets.flatMap((bucket) => [bucket, ...bucket.children]);
  const hasAmount = ({ key, amount }: ReportInterval): boolean =>
    amount !== 0 || allBuckets.some((bucket) => getCellAmount(bucket, key, report) !== 0);
  return intervals.slice(Math.max(0, intervals.findIndex(hasAmount)), intervals.findLastIndex(hasAmount) + 1);
}

/** Counts the intervals that have a day on which the report's conditions can match. */
function countMatchingIntervals(intervals: ReportInterval[], report: CustomReport): number {
  const conditions = report.conditions.filter(isApplicableCondition);
  if (report.balanceType === 'Budgeted' || !conditions.some(({ field }) => field === 'date')) {
    return intervals.length;
  }
  const dateRanges = conditions.map((condition) =>
    condition.field === 'date' ? getConditionDateRange(condition) : {},
  );
  const restrictPeriod = (period: Period, range: Partial<Period>): Period =>
    intersectPeriods(period, { ...period, ...range });
  const hasDay = ({ startDate, endDate }: Period): boolean => startDate <= endDate;
  return intervals.filter(({ period }) =>
    report.conditionsOp === 'or'
      ? dateRanges.some((range) => hasDay(restrictPeriod(period, range)))
      : hasDay(dateRanges.reduce(restrictPeriod, period)),
  ).length;
}
