import { listCategoryGroups } from './list-category-groups';
import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder, moveSortedRow } from '../../storage/changes/sort-order';
import { toFlag } from '../../storage/database/synced-tables';
import { throwIfError } from '../../foundation/errors/find-name-error';
import { findGroupNameError } from './category-names';
import { getCategoryGroup } from './get-category-group';

/** Creates an expense group after the existing ones, and returns its id. */
export function createCategoryGroup(change: Change, name: string): string {
  throwIfError(findGroupNameError(change.database, { name }));
  const groups = listCategoryGroups(change.database);
  return change.insertRow('category_groups', { name: name.trim(), sort_order: getAppendSortOrder(groups) });
}

export function renameCategoryGroup(change: Change, id: string, name: string): void {
  const group = getCategoryGroup(change.database, id);
  throwIfError(findGroupNameError(change.database, { id, name }));
  change.updateRow('category_groups', group.id, { name: name.trim() });
}

export function setCategoryGroupHidden(change: Change, id: string, isHidden: boolean): void {
  change.updateRow('category_groups', id, { hidden: toFlag(isHidden) });
}

/** Places the expense group before `beforeId`, or last when that is null. Income always follows the expense groups. */
export function moveCategoryGroup(change: Change, { id, beforeId }: { id: string; beforeId: string | null }): void {
  const siblings = listCategoryGroups(change.database).filter((group) => !group.isIncome);
  moveSortedRow(change, 'category_groups', { id, beforeId, siblings });
}
