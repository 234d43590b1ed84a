import type { ChartSeries } from '../../../components/charts/chart-layout';
import { combineSmallItems, listDonutSlices, type DonutSlice } from '../../../components/charts/combine-small-items';
import type { Filter } from '../../../core/domain/filters/filter';
import type { TransactionListFilter } from '../../../core/domain/registers/list-filtered-transactions';
import type { DateFormat } from '../../../core/foundation/dates/format-date';
import type { Translator } from '../../../core/foundation/i18n/translator';
import { negateAmount, sumAmounts, type Amount } from '../../../core/foundation/money/amount';
import {
  calculateAverage,
  getCellAmount,
  type CustomReportResult,
  type ReportBucket,
  type ReportInterval,
} from '../../../core/reports/custom-reports/calculate-custom-report';
import { isPaymentReport, type CustomReport } from '../../../core/reports/custom-reports/custom-report';
import { VALUE_TITLES } from '../../../core/reports/custom-reports/report-titles';
import { formatIntervalKey } from '../../../core/reports/intervals';
import type { Period } from '../../../core/reports/period';
import type { RankedAmount } from '../cards/ranked-bar';

export interface ReportRow extends RankedAmount {
  id: string;
  /** The mean of an interval. */
  average: Amount;
  /** Null for a budgeted amount. */
  filter: TransactionListFilter | null;
}

/** As in Actual, a table keeps the sign of payments, and a chart shows their magnitude. */
export function toShownAmount(amount: Amount, report: CustomReport): Amount {
  return isPaymentReport(report) && report.graphType !== 'TableGraph' ? negateAmount(amount) : amount;
}

/** Returns `items` from the largest magnitude to the smallest. An item's index is its color in the charts and the rows. */
function rankItems<Item extends { amount: Amount }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => Math.abs(second.amount) - Math.abs(first.amount));
}

/** Returns a function that gives each of `items` its color. Without a legend to match, all have the accent color. */
function createColorPicker<Item extends { amount: Amount }>(
  items: Item[],
  { graphType }: CustomReport,
): (item: Item) => number {
  const hasLegend = graphType === 'DonutGraph' || graphType === 'StackedBarGraph' || graphType === 'LineGraph';
  const ranks = new Map(rankItems(hasLegend ? items : []).map((item, index) => [item, index]));
  return (item) => ranks.get(item) ?? 0;
}

/** Lists the rows of a report, each group before its categories. `interval` limits their amounts to one interval. */
export function listReportRows(
  t: Translator,
  result: CustomReportResult,
  dateFormat: DateFormat,
  interval?: ReportInterval,
): ReportRow[] {
  const { report, buckets, intervals } = result;
  const toRowAmounts = (
    amount: Amount,
    period: Period,
    filters: Filter[],
  ): Pick<ReportRow, 'amount' | 'average' | 'filter'> => ({
    amount: toShownAmount(amount, report),
    average: toShownAmount(calculateAverage(amount, result), report),
    filter: report.balanceType === 'Budgeted' ? null : { ...period, filters: [...result.filters, ...filters] },
  });

  if (report.grouping === 'Interval') {
    const getIntervalColor = createColorPicker(intervals, report);
    return intervals.map((item) => ({
      id: item.key,
      name: formatIntervalKey(t, item.key, report.interval, dateFormat),
      color: getIntervalColor(item),
      ...toRowAmounts(item.amount, item.period, []),
    }));
  }
  const getColor = createColorPicker(buckets, report);
  return buckets.flatMap((parent) =>
    [parent, ...parent.children].map((bucket) => ({
      id: bucket.id,
      name: bucket.name,
      color: getColor(parent),
      isNested: bucket !== parent,
      ...toRowAmounts(
        interval ? getCellAmount(bucket, interval.key, report) : bucket.amount,
        (interval ?? result).period,
        bucket.filters,
      ),
    })),
  );
}

/** Returns the slices of a donut, in the order of their colors. */
export function listReportSlices(t: Translator, rows: ReportRow[]): DonutSlice[] {
  return listDonutSlices(t, rankItems(rows.filter(({ isNested }) => !isNested)));
}

/** Returns the series of a chart over time: the totals, or the largest buckets and the sum of the others. */
export function listReportSeries(t: Translator, { report, buckets, intervals }: CustomReportResult): ChartSeries[] {
  if (report.mode === 'total') {
    const amounts = intervals.map(({ amount }) => toShownAmount(amount, report));
    return [{ name: VALUE_TITLES.balanceType[report.balanceType](t), color: 0, amounts }];
  }
  const sumBuckets = (items: ReportBucket[]): Amount[] =>
    intervals.map(({ key }) =>
      toShownAmount(
        sumAmounts(items, (bucket) => getCellAmount(bucket, key, report)),
        report,
      ),
    );
  return combineSmallItems(t, rankItems(buckets)).map(({ name, items }, index) => ({
    name,
    color: index,
    amounts: sumBuckets(items),
  }));
}
