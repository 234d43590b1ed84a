import { getBudgetTable, getBudgetType } from '../budget/budget-type';
import { getCategory, type Category } from '../budget/list-category-groups';
import { getMonthRange } from '../budget/month-range';
import { writeBudgetRows } from '../budget/write-budget-rows';
import type { Change } from '../changes/change';
import { getMonthInputs } from '../changes/month-inputs';
import type { Database } from '../database/database';
import { queryBuilder, toSqlList } from '../database/query-builder';
import { getMonth, listMonths, type Month } from '../dates/month';
import { sumAmounts, type Amount } from '../money/amount';
import { getCategoryGroup } from './get-category-group';

/** After `transferRequired` nothing is written: the caller must name a remaining category of the same kind. */
export type DeletionResult = 'deleted' | 'transferRequired';

/** The category `transferId` takes over the transactions and, for an expense category, the budgeted amounts. */
export function deleteCategory(change: Change, categoryId: string, transferId: string | null): DeletionResult {
  return deleteCategories(change, [getCategory(change.database, categoryId)], transferId);
}

export function deleteCategoryGroup(change: Change, groupId: string, transferId: string | null): DeletionResult {
  const result = deleteCategories(change, getCategoryGroup(change.database, groupId).categories, transferId);
  if (result === 'deleted') {
    change.deleteRow('category_groups', groupId);
  }
  return result;
}

/** True when one of the categories has a transaction or a budgeted amount. */
function isTransferRequired(database: Database, categoryIds: string[], currentMonth: Month): boolean {
  const transaction = database.selectRow(
    queryBuilder
      .selectFrom('client_live_transactions')
      .select('id')
      .where('unmappedCategoryId', 'in', toSqlList(listMappedIds(database, categoryIds)))
      .limit(1),
  );
  return transaction !== null || listBudgetedMonths(database, categoryIds, currentMonth).length > 0;
}

export function isTransferTarget(target: Category, deletedCategories: readonly Category[]): boolean {
  return deletedCategories.every(({ id, isIncome }) => id !== target.id && isIncome === target.isIncome);
}

function deleteCategories(change: Change, categories: Category[], transferId: string | null): DeletionResult {
  const categoryIds = categories.map(({ id }) => id);
  const target = transferId === null ? null : getCategory(change.database, transferId);
  if (target !== null && isTransferTarget(target, categories)) {
    transferCategories(change, categoryIds, target);
  } else if (isTransferRequired(change.database, categoryIds, getMonth(change.today))) {
    return 'transferRequired';
  }
  categoryIds.forEach((id) => change.deleteRow('categories', id));
  return 'deleted';
}

/** Transactions keep their category id, which the mapping table resolves to the target. */
function transferCategories(change: Change, categoryIds: string[], target: Category): void {
  if (!target.isIncome) {
    writeBudgetRows(
      change,
      listBudgetedMonths(change.database, categoryIds, getMonth(change.today)).map(({ month, budgeted }) => ({
        month,
        categoryId: target.id,
        amount: sumAmounts([target.id, ...categoryIds], (id) => budgeted[id] ?? 0),
      })),
    );
  }
  change.writeRows(
    'category_mapping',
    listMappedIds(change.database, categoryIds).map((id) => ({ id, transferId: target.id })),
  );
}

/** The ids that resolve to one of the categories: their own, and those of categories that were deleted into them. */
function listMappedIds(database: Database, categoryIds: string[]): string[] {
  return database
    .selectRows(
      queryBuilder.selectFrom('category_mapping').select('id').where('transferId', 'in', toSqlList(categoryIds)),
    )
    .map(({ id }) => id);
}

/** The months in which one of the categories has an amount, each with the amounts of all categories. */
function listBudgetedMonths(
  database: Database,
  categoryIds: string[],
  currentMonth: Month,
): { month: Month; budgeted: Record<string, Amount> }[] {
  const budgetTable = getBudgetTable(getBudgetType(database));
  const { firstMonth, lastMonth } = getMonthRange(database, currentMonth);
  return listMonths(firstMonth, lastMonth)
    .map((month) => ({ month, budgeted: getMonthInputs(database, budgetTable, month).budgeted }))
    .filter(({ budgeted }) => categoryIds.some((id) => (budgeted[id] ?? 0) !== 0));
}
