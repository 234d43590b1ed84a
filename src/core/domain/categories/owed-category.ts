import type { Change } from '../../storage/changes/change';
import { deriveAvailableId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { createCategory } from './category-commands';
import { createCategoryGroup } from './category-group-commands';
import { listCategoryGroups } from './list-category-groups';

/**
 * Returns the id of the category that holds what others owe, whether or not it exists yet. The id is derived, so two
 * devices that create the category create one, and a rename does not affect it.
 */
export function getOwedCategoryId(database: Database): string {
  return deriveUndeletedId(database, 'categories');
}

/** Creates the category of `getOwedCategoryId` in an expense group that is also called `name`. */
export function createOwedCategory(change: Change, name: string): void {
  const { database } = change;
  const derivedGroupId = deriveUndeletedId(database, 'category_groups');
  const existingGroup = listCategoryGroups(database).find(
    (group) => group.id === derivedGroupId || (!group.isIncome && group.name.toLowerCase() === name.toLowerCase()),
  );
  const groupId = existingGroup?.id ?? createCategoryGroup(change, name, derivedGroupId);
  createCategory(change, { id: getOwedCategoryId(database), name, groupId });
}

/** A deleted row is not reused, because its transactions now belong to the category that received them. */
function deriveUndeletedId(database: Database, table: 'categories' | 'category_groups'): string {
  return deriveAvailableId(
    ['owed', table],
    (id) => database.selectRow(`SELECT 1 FROM ${table} WHERE id = ? AND tombstone = 1`, [id]) === null,
  );
}
