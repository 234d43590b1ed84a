import { getBudgetType } from '../../domain/budget/budget-type';
import { listExcludedCategoryIds } from '../../domain/budget/excluded-categories';
import { listCountedCategories } from '../../domain/budget/get-budget-month';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { createFilter, type Filter } from '../../domain/filters/filter';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { negateAmount, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import type { Period } from '../period';
import type { AmountNotes } from '../report-amount';
import { createExclusionFilter, ON_BUDGET_FILTER, sumRows } from './card-sums';

interface SpendingFigure {
  period: Period;
  /** The last day of the period's last month, up to which the Budget tab counts. */
  budgetEndDate: CalendarDate;
  /** Narrows the rows of `listSpendingFilters`. */
  filter: Filter;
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
  { period, budgetEndDate, filter }: SpendingFigure,
): Promise<AmountNotes> {
  const filters = listSpendingFilters(database, filter);
  const uncountedIds = listUncountedCategoryIds(database);

  async function sumSpentAmount(dates: Period, conditions: Filter['conditions']): Promise<Amount> {
    const { amount } = await sumRows(
      { database, signal },
      { ...dates, filters: [createFilter(conditions), ...filters] },
    );
    return negateAmount(amount);
  }

  return {
    includedUncategorized: await sumSpentAmount(period, [{ field: 'category', op: 'is', value: null }]),
    includedExcludedCategories:
      uncountedIds.length === 0
        ? 0
        : await sumSpentAmount(period, [{ field: 'category', op: 'oneOf', value: uncountedIds }]),
    omittedLater: await sumSpentAmount({ startDate: addCalendarDays(period.endDate, 1), endDate: budgetEndDate }, []),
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
