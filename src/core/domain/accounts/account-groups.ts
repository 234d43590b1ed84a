import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder, moveSortedRow } from '../../storage/changes/sort-order';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { queryBuilder } from '../../storage/database/query-builder';
import { AppError } from '../../foundation/errors/app-error';
import { findNameError, throwIfError } from '../../foundation/errors/find-name-error';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import { listAccounts } from './list-accounts';

export interface AccountGroup {
  id: string;
  name: string;
  sortOrder: number | null;
}

const MIN_SERVER_VERSION = '26.9';

/** Returns null when groups must not be used: the web app of an older server has no table for them. */
export function listSupportedAccountGroups(database: Database, serverVersion: string | null): AccountGroup[] | null {
  return isServerAtLeast(serverVersion, MIN_SERVER_VERSION) ? listAccountGroups(database) : null;
}

export function listAccountGroups(database: Database): AccountGroup[] {
  return database
    .selectRows(
      queryBuilder
        .selectFrom('account_groups')
        .selectAll()
        .where('tombstone', '=', 0)
        .orderBy('sort_order')
        .orderBy('id'),
    )
    .map((row) => ({ id: row.id, name: row.name ?? '', sortOrder: row.sort_order }));
}

/** `groupId` is the group that is being renamed. */
export function findAccountGroupNameError(database: Database, name: string, groupId?: string): AppError | null {
  const otherGroups = listAccountGroups(database).filter((group) => group.id !== groupId);
  return findNameError(name, otherGroups);
}

export function createAccountGroup(change: Change, name: string): string {
  throwIfError(findAccountGroupNameError(change.database, name));
  return change.insertRow('account_groups', {
    name: name.trim(),
    sort_order: getAppendSortOrder(listAccountGroups(change.database)),
  });
}

export function renameAccountGroup(change: Change, groupId: string, name: string): void {
  assertLiveAccountGroup(change.database, groupId);
  throwIfError(findAccountGroupNameError(change.database, name, groupId));
  change.updateRow('account_groups', groupId, { name: name.trim() });
}

export function moveAccountGroup(change: Change, groupId: string, beforeId: string | null): void {
  moveSortedRow(change, 'account_groups', { id: groupId, beforeId, siblings: listAccountGroups(change.database) });
}

/** The group's accounts become ungrouped. */
export function deleteAccountGroup(change: Change, groupId: string): void {
  const members = listAccounts(change.database).filter((account) => account.groupId === groupId);
  members.forEach(({ id }) => change.updateRow('accounts', id, { account_group_id: null }));
  change.deleteRow('account_groups', groupId);
}

export function assertLiveAccountGroup(database: Database, groupId: string): void {
  if (!isLiveRow(database, 'account_groups', groupId)) {
    throw new AppError('rowDeleted', `groupId ${groupId} is not a live account group`);
  }
}
