import type { NameValidation } from '../../foundation/errors/validate-name';
import { Change } from '../../storage/changes/change';
import { Database } from '../../storage/database/database';
import { createCategory, renameCategory, setCategoryHidden, validateCategoryName } from './category-commands';
import {
  createCategoryGroup,
  renameCategoryGroup,
  setCategoryGroupHidden,
  validateGroupName,
} from './category-group-commands';
import { isCategoryGroup, type Category, type CategoryGroup, type CategoryOrGroup } from './list-category-groups';

/** The category or group that a name is entered for. */
export type NameTarget =
  | { type: 'createCategory'; groupId: string }
  | { type: 'renameCategory'; item: Category }
  | { type: 'createGroup' }
  | { type: 'renameGroup'; item: CategoryGroup };

export function validateTargetName(database: Database, target: NameTarget, name: string): NameValidation {
  switch (target.type) {
    case 'createCategory':
      return validateCategoryName(database, { name, groupId: target.groupId });
    case 'renameCategory':
      return validateCategoryName(database, { ...target.item, name });
    case 'createGroup':
      return validateGroupName(database, { name });
    case 'renameGroup':
      return validateGroupName(database, { id: target.item.id, name });
  }
}

/** Creates `target` with `name`, or renames it. */
export function saveTargetName(change: Change, target: NameTarget, name: string): void {
  switch (target.type) {
    case 'createCategory':
      createCategory(change, { name, groupId: target.groupId });
      break;
    case 'renameCategory':
      renameCategory(change, target.item.id, name);
      break;
    case 'createGroup':
      createCategoryGroup(change, name);
      break;
    case 'renameGroup':
      renameCategoryGroup(change, target.item.id, name);
      break;
  }
}

export function setCategoryOrGroupHidden(change: Change, item: CategoryOrGroup, isHidden: boolean): void {
  if (isCategoryGroup(item)) {
    setCategoryGroupHidden(change, item.id, isHidden);
  } else {
    setCategoryHidden(change, item.id, isHidden);
  }
}
