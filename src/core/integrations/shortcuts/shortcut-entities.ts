import { listAccounts } from '../../domain/accounts/list-accounts';
import { listCategoryGroups } from '../../domain/categories/list-category-groups';
import { getSyncState } from '../../storage/changes/sync-state';
import type { Database } from '../../storage/database/database';

export interface ShortcutEntity {
  /** `<fileId>/<rowId>`. A copy of a budget has the same row ids, and a shortcut must not write to the wrong one. */
  id: string;
  title: string;
}

export interface ShortcutEntities {
  accounts: ShortcutEntity[];
  categories: ShortcutEntity[];
}

/** The choices of the account and category pickers in Shortcuts and Siri. */
export interface ShortcutCatalog {
  setEntities(entities: ShortcutEntities): Promise<void>;
}

export function listShortcutEntities(database: Database): ShortcutEntities {
  const { fileId } = getSyncState(database);
  // The system refuses the whole catalog when one title is blank.
  const toEntities = (rows: { id: string; name: string }[]): ShortcutEntity[] =>
    rows.filter(({ name }) => name.trim() !== '').map(({ id, name }) => ({ id: `${fileId}/${id}`, title: name }));
  const visibleCategories = listCategoryGroups(database)
    .filter((group) => !group.isHidden)
    .flatMap((group) => group.categories)
    .filter((category) => !category.isHidden);
  return {
    accounts: toEntities(listAccounts(database).filter((account) => !account.isClosed)),
    categories: toEntities(visibleCategories),
  };
}

export function parseEntityId(entityId: string): { fileId: string; rowId: string } {
  const separatorIndex = entityId.indexOf('/');
  return { fileId: entityId.slice(0, separatorIndex), rowId: entityId.slice(separatorIndex + 1) };
}

/** Null when `entityId` is absent or belongs to another budget. The row may have been deleted. */
export function findEntityRowId(database: Database, entityId: string | undefined): string | null {
  const { fileId, rowId } = parseEntityId(entityId ?? '');
  return fileId === getSyncState(database).fileId ? rowId : null;
}
