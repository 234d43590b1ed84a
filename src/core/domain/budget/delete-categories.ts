import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import {
  getCategory,
  getCategoryGroup,
  isCategoryGroup,
  type Category,
  type CategoryOrGroup,
} from '../categories/list-category-groups';
import { hasBudgetedAmounts, transferBudgetedAmounts } from './transfer-budgeted-amounts';

/** After `transferRequired` nothing is written: the caller must name a remaining category of the same kind. */
export type DeletionResult = Result<void, 'transferRequired'>;

/** Deletes `categoryId`. The category `transferId` takes over its transactions and its amounts of both budget types. */
export function deleteCategory(change: Change, categoryId: string, transferId: string | null): DeletionResult {
  return deleteCategories(change, [getCategory(change.database, categoryId)], transferId);
}

export function deleteCategoryGroup(change: Change, groupId: string, transferId: string | null): DeletionResult {
  const result = deleteCategories(change, getCategoryGroup(change.database, groupId).categories, transferId);
  if (result.isOk) {
    change.deleteRow('category_groups', groupId);
  }
  return result;
}

export function deleteCategoryOrGroup(
  change: Change,
  item: CategoryOrGroup,
  transferId: string | null,
): DeletionResult {
  return isCategoryGroup(item)
    ? deleteCategoryGroup(change, item.id, transferId)
    : deleteCategory(change, item.id, transferId);
}

/** Returns whether one of `categories` has a transaction or a budgeted amount. */
function isTransferRequired(database: Database, categories: Category[]): boolean {
  const transaction = database.selectRow(
    `SELECT id FROM client_live_transactions WHERE unmappedCategoryId IN (${VALUE_LIST_SQL}) LIMIT 1`,
    [JSON.stringify(listMappedIds(database, categories))],
  );
  return transaction !== null || hasBudgetedAmounts(database, categories);
}

/** Returns whether `target` can receive the transactions and amounts of `deletedCategories`. */
export function isTransferTarget(target: Category, deletedCategories: readonly Category[]): boolean {
  return deletedCategories.every(({ id, isIncome }) => id !== target.id && isIncome === target.isIncome);
}

function deleteCategories(change: Change, categories: Category[], transferId: string | null): DeletionResult {
  const target = transferId === null ? null : getCategory(change.database, transferId);
  if (target !== null && isTransferTarget(target, categories)) {
    transferCategories(change, categories, target);
  } else if (isTransferRequired(change.database, categories)) {
    return createRejection('transferRequired');
  }
  categories.forEach(({ id }) => change.deleteRow('categories', id));
  return createSuccess();
}

/** Adds the amounts of `categories` to `target` and maps their ids to it. Transactions keep their category id. */
function transferCategories(change: Change, categories: Category[], target: Category): void {
  transferBudgetedAmounts(change, categories, target.id);
  change.writeRows(
    'category_mapping',
    listMappedIds(change.database, categories).map((id) => ({ id, transferId: target.id })),
  );
}

/** Returns the ids that resolve to one of `categories`: their own, and those of categories deleted into them. */
function listMappedIds(database: Database, categories: Category[]): string[] {
  const categoryIds = categories.map(({ id }) => id);
  return database
    .selectRows<{ id: string }>(`SELECT id FROM category_mapping WHERE transferId IN (${VALUE_LIST_SQL})`, [
      JSON.stringify(categoryIds),
    ])
    .map(({ id }) => id);
}
