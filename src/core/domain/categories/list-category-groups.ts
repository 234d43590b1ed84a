import { AppError } from '../../foundation/errors/app-error';
import type { Database } from '../../storage/database/database';

interface CategoryFields {
  id: string;
  name: string;
  isIncome: boolean;
  /** The row's own flag. A category is also not listed when its group is hidden. */
  isHidden: boolean;
  sortOrder: number | null;
}

export interface Category extends CategoryFields {
  groupId: string;
}

export interface CategoryGroup<Item extends Category = Category> extends CategoryFields {
  categories: Item[];
}

export type CategoryOrGroup = Category | CategoryGroup;

/** The arguments of `json_object` for `CategoryFields`. */
const FIELDS_SQL = `
  'id', id,
  'name', IFNULL(name, ''),
  'isIncome', json(iif(is_income = 1, 'true', 'false')),
  'isHidden', json(iif(hidden = 1, 'true', 'false')),
  'sortOrder', sort_order`;

/**
 * Returns the expense groups and then the income groups, including hidden ones. Omits a category without a live group.
 */
export function listCategoryGroups(database: Database): CategoryGroup[] {
  // Every read of a month runs this query, and two JSON values are much cheaper to transfer than a row for each category.
  const row = database.selectRow<{ groupsJson: string; categoriesJson: string }>(
    `SELECT
       (SELECT json_group_array(json_object(${FIELDS_SQL}) ORDER BY is_income, sort_order, id)
        FROM category_groups WHERE tombstone = 0) AS groupsJson,
       (SELECT json_group_array(json_object(${FIELDS_SQL}, 'groupId', cat_group) ORDER BY sort_order, id)
        FROM categories WHERE tombstone = 0) AS categoriesJson`,
  );
  const groups: CategoryFields[] = JSON.parse(row?.groupsJson ?? '[]');
  const categories: Category[] = JSON.parse(row?.categoriesJson ?? '[]');
  const categoriesByGroupId = Object.groupBy(categories, (category) => category.groupId);
  return groups.map((group) => ({ ...group, categories: categoriesByGroupId[group.id] ?? [] }));
}

/**
 * Returns the category `categoryId`. Throws `categoryDeleted` if it is not live, because a sync can delete a category
 * that a form has selected.
 */
export function getCategory(database: Database, categoryId: string): Category {
  const row = database.selectRow<{ json: string }>(
    `SELECT json_object(${FIELDS_SQL}, 'groupId', cat_group) AS json FROM categories WHERE id = ? AND tombstone = 0`,
    [categoryId],
  );
  if (row === null) {
    throw new AppError('categoryDeleted', `categoryId ${categoryId} is not a live category`);
  }
  return JSON.parse(row.json);
}

export function findCategory<Item extends Category>(
  groups: CategoryGroup<Item>[],
  categoryId: string | null | undefined,
): Item | null {
  return groups.flatMap((group) => group.categories).find(({ id }) => id === categoryId) ?? null;
}

/** Returns the group `groupId` with its categories. Throws `rowDeleted` if it is not live. */
export function getCategoryGroup(database: Database, groupId: string): CategoryGroup {
  const group = listCategoryGroups(database).find(({ id }) => id === groupId);
  if (group === undefined) {
    throw new AppError('rowDeleted', `groupId ${groupId} is not a live category group`);
  }
  return group;
}

export function isCategoryGroup(item: CategoryOrGroup): item is CategoryGroup {
  return 'categories' in item;
}
