import { findCategory, listCategoryGroups, type Category, type CategoryGroup } from '../budget/list-category-groups';
import type { Database } from '../database/database';
import { AppError } from '../errors/app-error';

export function getCategory(database: Database, categoryId: string): Category {
  const category = findCategory(listCategoryGroups(database), categoryId);
  if (category === null) {
    throw new AppError('categoryDeleted', `categoryId ${categoryId} is not a live category`);
  }
  return category;
}

export function getCategoryGroup(database: Database, groupId: string): CategoryGroup {
  const group = listCategoryGroups(database).find(({ id }) => id === groupId);
  if (group === undefined) {
    throw new AppError('rowDeleted', `groupId ${groupId} is not a live category group`);
  }
  return group;
}
