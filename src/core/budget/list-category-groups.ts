import type { Database } from '../database/database';
import { queryBuilder } from '../database/query-builder';
import type { SyncedTables } from '../database/synced-tables';

interface CategoryFields {
  id: string;
  name: string;
  isIncome: boolean;
  /** The row's own flag. A category is also out of view when its group is hidden. */
  isHidden: boolean;
  sortOrder: number | null;
}

export interface Category extends CategoryFields {
  groupId: string;
}

export interface CategoryGroup<Item extends Category = Category> extends CategoryFields {
  categories: Item[];
}

const COLUMNS = ['id', 'name', 'is_income', 'hidden', 'sort_order'] as const;

/** Expense groups, then income groups, hidden ones included. A category without a live group is not in the budget. */
export function listCategoryGroups(database: Database): CategoryGroup[] {
  const groupRows = database.selectRows(
    queryBuilder
      .selectFrom('category_groups')
      .select(COLUMNS)
      .where('tombstone', '=', 0)
      .orderBy('is_income')
      .orderBy('sort_order')
      .orderBy('id'),
  );
  const categoryRows = database.selectRows(
    queryBuilder
      .selectFrom('categories')
      .select([...COLUMNS, 'cat_group'])
      .where('tombstone', '=', 0)
      .orderBy('sort_order')
      .orderBy('id'),
  );
  const rowsByGroupId = Object.groupBy(categoryRows, (row) => row.cat_group ?? '');
  return groupRows.map((group) => ({
    ...toCategoryFields(group),
    categories: (rowsByGroupId[group.id] ?? []).map((row) => ({ ...toCategoryFields(row), groupId: group.id })),
  }));
}

function toCategoryFields(row: Pick<SyncedTables['categories'], (typeof COLUMNS)[number]>): CategoryFields {
  return {
    id: row.id,
    name: row.name ?? '',
    isIncome: row.is_income === 1,
    isHidden: row.hidden === 1,
    sortOrder: row.sort_order,
  };
}
