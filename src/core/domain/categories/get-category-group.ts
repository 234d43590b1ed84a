import { listCategoryGroups, type CategoryGroup } from './list-category-groups';
import type { Database } from '../../storage/database/database';
import { AppError } from '../../foundation/errors/app-error';

export function getCategoryGroup(database: Database, groupId: string): CategoryGroup {
  const group = listCategoryGroups(database).find(({ id }) => id === groupId);
  if (group === undefined) {
    throw new AppError('rowDeleted', `groupId ${groupId} is not a live category group`);
  }
  return group;
}
