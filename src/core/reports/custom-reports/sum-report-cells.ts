import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { getFirstWeekdayIndex } from '../../domain/preferences/get-display-preferences';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import { fromStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, listMonths } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { mapBudgetMonths } from '../advanced-cards/category-months';
import { filterCategories, getCardFilter, scanMatchingRows } from '../cards/card-filter';
import { AMOUNT_SUM_SQL } from '../cards/card-sums';
import type { CardContext } from '../cards/card-type';
import { getIntervalKey, hasExactDays, type IntervalKey } from '../intervals';
import type { Period } from '../period';
import type { CustomReport } from './custom-report';
import type { Bucketing } from './report-buckets';
import type { Filter } from '../../domain/filters/filter';

const CHUNK_SUM_COUNT = 1000;

/** The sums of one bucket. An interval without a transaction has no entry. */
export type IntervalSums = Map<IntervalKey, Amount>;

export function addToSum(sums: IntervalSums, key: IntervalKey, amount: Amount): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

/** Sums the rows that match `filters`, or the budgeted amounts, in `period`. The result's keys are bucket ids. */
export async function sumReportCells(
  context: CardContext,
  report: CustomReport,
  { keySql, getBucketId }: Bucketing,
  { filters, ...period }: Period & { filters: Filter[] },
): Promise<Map<string, IntervalSums>> {
  const { database, signal } = context;
  const firstWeekdayIndex = getFirstWeekdayIndex(database);
  const sumsByBucketId = new Map<string, IntervalSums>();

  function addAmount(bucketId: string, date: CalendarDate, amount: Amount): void {
    const sums = sumsByBucketId.get(bucketId) ?? new Map();
    sumsByBucketId.set(bucketId, sums);
    addToSum(sums, getIntervalKey(date, report.interval, firstWeekdayIndex), amount);
  }

  if (report.balanceType !== 'Budgeted') {
    const rows = await scanMatchingRows<{ bucketKey: string; storedDate: number; amount: Amount }>(context, {
      ...period,
      filters,
      columnsSql: `CAST(IFNULL(${keySql}, '') AS TEXT) AS bucketKey, min(txn.date) AS storedDate, ${AMOUNT_SUM_SQL}`,
      clausesSql: `AND txn.amount != 0 GROUP BY bucketKey, ${hasExactDays(report.interval) ? 'txn.date' : 'txn.date / 100'}`,
    });
    await forEachInChunks(rows, CHUNK_SUM_COUNT, signal, ({ bucketKey, storedDate, amount }) => {
      const date = fromStoredDate(storedDate);
      // A corrupt date, such as a 45th day, is in no week.
      if (!hasExactDays(report.interval) || !Number.isNaN(Date.parse(date))) {
        addAmount(getBucketId(bucketKey), date, amount);
      }
    });
  } else if (!hasExactDays(report.interval)) {
    const expenseCategories = listCategoryGroups(database).flatMap((group) => (group.isIncome ? [] : group.categories));
    const categoryIds = new Set(
      filterCategories(database, expenseCategories, getCardFilter(report)).map(({ id }) => id),
    );
    await mapBudgetMonths(
      context,
      listMonths(getMonth(period.startDate), getMonth(period.endDate)),
      ({ month, groups }) =>
        groups
          .flatMap((group) => group.categories)
          .filter(({ id, budgeted }) => budgeted !== 0 && categoryIds.has(id))
          .forEach(({ id, budgeted }) => addAmount(id, `${month}-01`, budgeted)),
    );
  }
  return sumsByBucketId;
}
