import { listCategoryGroups } from './list-category-groups';
import type { Database } from '../../storage/database/database';
import type { AppError } from '../../foundation/errors/app-error';
import { findNameError } from '../../foundation/errors/find-name-error';

interface NamedRow {
  /** Absent for a row that is not created yet. */
  id?: string;
  name: string;
}

/** A category's name is unique within its group. */
export function findCategoryNameError(
  database: Database,
  { id, name, groupId }: NamedRow & { groupId: string },
): AppError | null {
  const categories = listCategoryGroups(database).find((group) => group.id === groupId)?.categories ?? [];
  return findNameError(
    name,
    categories.filter((category) => category.id !== id),
  );
}

export function findGroupNameError(database: Database, { id, name }: NamedRow): AppError | null {
  return findNameError(
    name,
    listCategoryGroups(database).filter((group) => group.id !== id),
  );
}
