import { throwIfRejected } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder, moveSortedRow } from '../../storage/changes/sort-order';
import { Database } from '../../storage/database/database';
import { toFlag } from '../../storage/database/synced-tables';
import { getCategoryGroup, listCategoryGroups } from './list-category-groups';

/** Creates an expense group after the existing ones, and returns its id. */
export function createCategoryGroup(change: Change, name: string, id?: string): string {
  throwIfRejected(validateGroupName(change.database, { name }));
  const groups = listCategoryGroups(change.database);
  return change.insertRow('category_groups', { id, name: name.trim(), sort_order: getAppendSortOrder(groups) });
}

export function renameCategoryGroup(change: Change, id: string, name: string): void {
  const group = getCategoryGroup(change.database, id);
  throwIfRejected(validateGroupName(change.database, { id, name }));
  change.updateRow('category_groups', group.id, { name: name.trim() });
}

export function setCategoryGroupHidden(change: Change, id: string, isHidden: boolean): void {
  change.updateRow('category_groups', id, { hidden: toFlag(isHidden) });
}

/** Moves the expense group `id` before `beforeId` or, when that is null, after the last expense group. */
export function moveCategoryGroup(change: Change, { id, beforeId }: { id: string; beforeId: string | null }): void {
  const siblings = listCategoryGroups(change.database).filter((group) => !group.isIncome);
  moveSortedRow(change, 'category_groups', { id, beforeId, siblings });
}

/** Validates `name` against the other groups. `id` is absent for a new group. */
export function validateGroupName(database: Database, { id, name }: { id?: string; name: string }): NameValidation {
  const otherGroups = listCategoryGroups(database).filter((group) => group.id !== id);
  return validateName(name, otherGroups);
}
