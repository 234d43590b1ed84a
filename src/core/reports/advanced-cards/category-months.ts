import { getBudgetMonth, type BudgetMonth } from '../../domain/budget/get-budget-month';
import type { Category } from '../../domain/categories/list-category-groups';
import type { Filter, FilterCondition } from '../../domain/filters/filter';
import { compileTargetTest, type TargetTest } from '../../domain/filters/reference-conditions';
import { compilePatternTest } from '../../domain/rules/compile-text-test';
import { forEachInChunks } from '../../foundation/async/stepped-task';
import { getMonth, type Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { filterCategories } from '../cards/card-filter';
import type { CardContext } from '../cards/card-type';

const CHUNK_MONTH_COUNT = 6;

/** The totals of some categories in one month. */
export interface CategoryTotals {
  month: Month;
  budgeted: Amount;
  /** Negative for spending. */
  spent: Amount;
  /** The balances that are positive or marked for carryover. Actual's cards carry them in a tracking budget too. */
  carriedOut: Amount;
  /** The magnitude of the other balances. */
  overspent: Amount;
  hasAmounts: boolean;
}

/** Returns what `readMonth` takes from each of the budget's `months`, and yields between chunks of them. */
export async function mapBudgetMonths<Value>(
  { database, signal, today }: CardContext,
  months: Month[],
  readMonth: (budgetMonth: BudgetMonth) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  await forEachInChunks(months, CHUNK_MONTH_COUNT, signal, (month) => {
    values.push(readMonth(getBudgetMonth(database, month, getMonth(today))));
  });
  return values;
}

/** Returns the totals of `categoryIds` for each of `months`. An income category counts only towards `spent`. */
export function sumCategoryMonths(
  context: CardContext,
  categoryIds: string[],
  months: Month[],
): Promise<CategoryTotals[]> {
  const selectedIds = new Set(categoryIds);
  return mapBudgetMonths(context, months, ({ month, groups }) => {
    const categories = groups.flatMap((group) => group.categories).filter(({ id }) => selectedIds.has(id));
    const expenses = categories.filter(({ isIncome }) => !isIncome);
    const carriedOut = sumAmounts(expenses, ({ balance, hasCarryover }) => (balance > 0 || hasCarryover ? balance : 0));
    return {
      month,
      budgeted: sumAmounts(expenses, ({ budgeted }) => budgeted),
      spent: sumAmounts(categories, ({ spent }) => spent),
      carriedOut,
      overspent: carriedOut - sumAmounts(expenses, ({ balance }) => balance),
      hasAmounts: expenses.some(({ budgeted, spent, balance }) => budgeted !== 0 || spent !== 0 || balance !== 0),
    };
  });
}

/** Like `filterCategories`, with the comparisons of Actual's budget analysis, formula and Sankey cards. */
export function filterBudgetCategories(database: Database, categories: Category[], filter: Filter): Category[] {
  return filterCategories(database, categories, filter, compileBudgetTest);
}

/** Unlike in a filter, a pattern ignores letter case, diacritics count, and an empty `notOneOf` matches everything. */
function compileBudgetTest(condition: FilterCondition): TargetTest {
  const { op, value } = condition;
  if (op === 'matches') {
    const testName = compilePatternTest(String(value), 'i');
    return ({ name }) => testName(name ?? '');
  }
  if (op === 'contains' || op === 'doesNotContain') {
    return ({ name }) => (name ?? '').toLowerCase().includes(String(value).toLowerCase()) === (op === 'contains');
  }
  return op === 'notOneOf' && Array.isArray(value) && value.length === 0 ? () => true : compileTargetTest(condition);
}
