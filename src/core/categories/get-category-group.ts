import { listCategoryGroups, type CategoryGroup } from '../budget/list-category-groups';
import type { Database } from '../database/database';
import { AppError } from '../errors/app-error';

export function getCategoryGroup(database: Database, groupId: string): CategoryGroup {
  const group = listCategoryGroups(database).find(({ id }) => id === groupId);
  if (group === undefined) {
    throw new AppError('rowDeleted', `groupId ${groupId} is not a live category group`);
  }
  return group;
}
