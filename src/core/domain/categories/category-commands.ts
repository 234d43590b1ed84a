import { getCategory } from './list-category-groups';
import type { Change } from '../../storage/changes/change';
import { moveSortedRow } from '../../storage/changes/sort-order';
import { toFlag } from '../../storage/database/synced-tables';
import { throwIfError } from '../../foundation/errors/find-name-error';
import { findCategoryNameError } from './category-names';
import { getCategoryGroup } from './get-category-group';

export type CategoryMoveRejection = 'incomeMismatch' | 'duplicateName';

/** Returns the new id. As in Actual, the category becomes the first of its group. */
export function createCategory(change: Change, { name, groupId }: { name: string; groupId: string }): string {
  const { categories, isIncome } = getCategoryGroup(change.database, groupId);
  throwIfError(findCategoryNameError(change.database, { name, groupId }));
  const id = change.insertRow('categories', { name: name.trim(), cat_group: groupId, is_income: toFlag(isIncome) });
  moveSortedRow(change, 'categories', { id, beforeId: categories[0]?.id ?? null, siblings: categories });
  change.insertRow('category_mapping', { id, transferId: id });
  return id;
}

export function renameCategory(change: Change, id: string, name: string): void {
  const { groupId } = getCategory(change.database, id);
  throwIfError(findCategoryNameError(change.database, { id, name, groupId }));
  change.updateRow('categories', id, { name: name.trim() });
}

export function setCategoryHidden(change: Change, id: string, isHidden: boolean): void {
  change.updateRow('categories', id, { hidden: toFlag(isHidden) });
}

/** Places the category in `groupId` before `beforeId`, or last when that is null. Returns null after a move. */
export function moveCategory(
  change: Change,
  { id, groupId, beforeId }: { id: string; groupId: string; beforeId: string | null },
): CategoryMoveRejection | null {
  const category = getCategory(change.database, id);
  const group = getCategoryGroup(change.database, groupId);
  if (category.groupId !== groupId) {
    if (category.isIncome !== group.isIncome) {
      return 'incomeMismatch';
    }
    if (findCategoryNameError(change.database, { ...category, groupId })?.code === 'duplicateName') {
      return 'duplicateName';
    }
    change.updateRow('categories', id, { cat_group: groupId });
  }
  moveSortedRow(change, 'categories', { id, beforeId, siblings: group.categories });
  return null;
}
