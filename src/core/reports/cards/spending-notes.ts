import { getBudgetType } from '../../domain/budget/budget-type';
import { listExcludedCategoryIds } from '../../domain/budget/excluded-categories';
import { listCountedCategories } from '../../domain/budget/get-budget-month';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import type { Filter } from '../../domain/filters/filter';
import { toStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import { negateAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { Flag } from '../../storage/database/synced-tables';
import type { Period } from '../period';
import type { AmountNotes } from '../report-amount';
import { scanMatchingRows } from './card-filter';
import { AMOUNT_SUM_SQL, createExclusionFilter, ON_BUDGET_FILTER } from './card-sums';

interface SpendingSelection {
  period: Period;
  /** The last day of the period's last month, up to which the Budget tab counts. */
  budgetEndDate: CalendarDate;
  /** Narrows the rows of `listSpendingFilters`. */
  filter: Filter;
}

interface PartialSum {
  categoryId: string | null;
  isTransfer: Flag;
  /** Dated after the figure's period. */
  isLater: Flag;
  amount: Amount;
}

/** The Spending report counts an uncategorized deposit as income, while Actual's card subtracts it. */
export const NO_UNCATEGORIZED_DEPOSITS: Filter = {
  conditionsOp: 'or',
  conditions: [
    { field: 'amount', op: 'lt', value: 0 },
    { field: 'category', op: 'isNot', value: null },
    { field: 'transfer', op: 'is', value: true },
  ],
};

/** Lists the filters that select the on-budget rows which match `filter` and are not in an income category. */
export function listSpendingFilters(database: Database, filter: Filter): Filter[] {
  const incomeCategoryIds = database
    .selectRows<{ id: string }>('SELECT id FROM categories WHERE is_income = 1 AND tombstone = 0')
    .map(({ id }) => id);
  return [filter, ON_BUDGET_FILTER, createExclusionFilter('category', incomeCategoryIds)];
}

/** Returns the amounts by which a figure of spending differs from Spent on the Budget tab. Spending is positive. */
export async function calculateSpendingNotes(
  database: Database,
  signal: AbortSignal | undefined,
  { period, budgetEndDate, filter }: SpendingSelection,
): Promise<AmountNotes> {
  const sums = await scanMatchingRows<PartialSum>(
    { database, signal },
    {
      startDate: period.startDate,
      endDate: budgetEndDate,
      filters: listSpendingFilters(database, filter),
      columnsSql: `txn.categoryId, txn.transferId IS NOT NULL AS isTransfer,
      txn.date > ${toStoredDate(period.endDate)} AS isLater, ${AMOUNT_SUM_SQL}`,
      clausesSql: 'GROUP BY +txn.unmappedCategoryId, isTransfer, isLater',
    },
  );
  const uncountedIds = new Set<string | null>(listUncountedCategoryIds(database));
  const sumSpending = (isIncluded: (sum: PartialSum) => boolean): Amount =>
    negateAmount(sumAmounts(sums.filter(isIncluded), ({ amount }) => amount));
  return {
    includedUncategorized: sumSpending(
      ({ categoryId, isTransfer, isLater }) => !isLater && !isTransfer && categoryId === null,
    ),
    includedExcludedCategories: sumSpending(({ categoryId, isLater }) => !isLater && uncountedIds.has(categoryId)),
    omittedLater: sumSpending(({ isLater }) => isLater === 1),
  };
}

/** Lists the categories that the Budget tab's Spent omits: the excluded ones and, in a tracking budget, the hidden ones. */
function listUncountedCategoryIds(database: Database): string[] {
  const groups = listCategoryGroups(database);
  const { expenseCategories } = listCountedCategories({ budgetType: getBudgetType(database), groups });
  const countedIds = new Set(expenseCategories.map(({ id }) => id));
  listExcludedCategoryIds(database).forEach((id) => countedIds.delete(id));
  return groups
    .flatMap(({ categories }) => categories)
    .filter(({ id, isIncome }) => !isIncome && !countedIds.has(id))
    .map(({ id }) => id);
}
