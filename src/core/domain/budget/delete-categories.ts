import { getCategory, type Category } from '../categories/list-category-groups';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { queryBuilder, toSqlList } from '../../storage/database/query-builder';
import { getCategoryGroup } from '../categories/get-category-group';
import { hasBudgetedAmounts, transferBudgetedAmounts } from './transfer-budgeted-amounts';

/** After `transferRequired` nothing is written: the caller must name a remaining category of the same kind. */
export type DeletionResult = 'deleted' | 'transferRequired';

/** Deletes `categoryId`. The category `transferId` takes over its transactions and its amounts of both budget types. */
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

/** Returns whether one of `categories` has a transaction or a budgeted amount. */
function isTransferRequired(database: Database, categories: Category[]): boolean {
  const transaction = database.selectRow(
    queryBuilder
      .selectFrom('client_live_transactions')
      .select('id')
      .where('unmappedCategoryId', 'in', toSqlList(listMappedIds(database, categories)))
      .limit(1),
  );
  return transaction !== null || categories.some((category) => hasBudgetedAmounts(database, category));
}

export function isTransferTarget(target: Category, deletedCategories: readonly Category[]): boolean {
  return deletedCategories.every(({ id, isIncome }) => id !== target.id && isIncome === target.isIncome);
}

function deleteCategories(change: Change, categories: Category[], transferId: string | null): DeletionResult {
  const target = transferId === null ? null : getCategory(change.database, transferId);
  if (target !== null && isTransferTarget(target, categories)) {
    transferCategories(change, categories, target);
  } else if (isTransferRequired(change.database, categories)) {
    return 'transferRequired';
  }
  categories.forEach(({ id }) => change.deleteRow('categories', id));
  return 'deleted';
}

/** Transactions keep their category id, which the mapping table resolves to the target. */
function transferCategories(change: Change, categories: Category[], target: Category): void {
  categories.forEach((category) => transferBudgetedAmounts(change, category, target.id));
  change.writeRows(
    'category_mapping',
    listMappedIds(change.database, categories).map((id) => ({ id, transferId: target.id })),
  );
}

/** The ids that resolve to one of the categories: their own, and those of categories that were deleted into them. */
function listMappedIds(database: Database, categories: Category[]): string[] {
  const categoryIds = categories.map(({ id }) => id);
  return database
    .selectRows(
      queryBuilder.selectFrom('category_mapping').select('id').where('transferId', 'in', toSqlList(categoryIds)),
    )
    .map(({ id }) => id);
}
