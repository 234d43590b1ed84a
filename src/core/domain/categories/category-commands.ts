import { createRejection, createSuccess, throwIfRejected, type Result } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import type { Change } from '../../storage/changes/change';
import { moveSortedRow } from '../../storage/changes/sort-order';
import { Database } from '../../storage/database/database';
import { toFlag } from '../../storage/database/synced-tables';
import { getCategory, getCategoryGroup, listCategoryGroups } from './list-category-groups';

export type CategoryMoveRejection = 'incomeMismatch' | 'duplicateName';

/** Creates a category and returns its id. As in Actual, it becomes the first category of `groupId`. */
export function createCategory(change: Change, draft: { id?: string; name: string; groupId: string }): string {
  const { name, groupId } = draft;
  const { categories, isIncome } = getCategoryGroup(change.database, groupId);
  throwIfRejected(validateCategoryName(change.database, { name, groupId }));
  const id = change.insertRow('categories', {
    id: draft.id,
    name: name.trim(),
    cat_group: groupId,
    is_income: toFlag(isIncome),
  });
  moveSortedRow(change, 'categories', { id, beforeId: categories[0]?.id ?? null, siblings: categories });
  change.insertRow('category_mapping', { id, transferId: id });
  return id;
}

export function renameCategory(change: Change, id: string, name: string): void {
  const { groupId } = getCategory(change.database, id);
  throwIfRejected(validateCategoryName(change.database, { id, name, groupId }));
  change.updateRow('categories', id, { name: name.trim() });
}

export function setCategoryHidden(change: Change, id: string, isHidden: boolean): void {
  change.updateRow('categories', id, { hidden: toFlag(isHidden) });
}

/** Moves the category `id` into `groupId`, before `beforeId` or, when that is null, to the end. */
export function moveCategory(
  change: Change,
  { id, groupId, beforeId }: { id: string; groupId: string; beforeId: string | null },
): Result<void, CategoryMoveRejection> {
  const category = getCategory(change.database, id);
  const group = getCategoryGroup(change.database, groupId);
  if (category.groupId !== groupId) {
    if (category.isIncome !== group.isIncome) {
      return createRejection('incomeMismatch');
    }
    const nameValidation = validateCategoryName(change.database, { ...category, groupId });
    if (!nameValidation.isOk && nameValidation.rejection === 'duplicateName') {
      return createRejection('duplicateName');
    }
    change.updateRow('categories', id, { cat_group: groupId });
  }
  moveSortedRow(change, 'categories', { id, beforeId, siblings: group.categories });
  return createSuccess();
}

/** Validates `name` against the other categories of `groupId`. `id` is absent for a new category. */
export function validateCategoryName(
  database: Database,
  { id, name, groupId }: { id?: string; name: string; groupId: string },
): NameValidation {
  const categories = listCategoryGroups(database).find((group) => group.id === groupId)?.categories ?? [];
  const otherCategories = categories.filter((category) => category.id !== id);
  return validateName(name, otherCategories);
}
