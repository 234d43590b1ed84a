import type { Change } from '../../storage/changes/change';
import { getAppendSortOrder, moveSortedRow } from '../../storage/changes/sort-order';
import type { Database } from '../../storage/database/database';
import { isLiveRow } from '../../storage/database/is-live-row';
import { AppError } from '../../foundation/errors/app-error';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import { throwIfRejected } from '../../foundation/errors/result';
import { isServerAtLeast } from '../../foundation/text/is-server-at-least';
import { listAccounts } from './list-accounts';

export interface AccountGroup {
  id: string;
  name: string;
  sortOrder: number | null;
}

const MIN_SERVER_VERSION = '26.9';

/** Returns the account groups, or null when the web app of `serverVersion` has no table for them. */
export function listSupportedAccountGroups(database: Database, serverVersion: string | null): AccountGroup[] | null {
  return isServerAtLeast(serverVersion, MIN_SERVER_VERSION) ? listAccountGroups(database) : null;
}

export function listAccountGroups(database: Database): AccountGroup[] {
  const rows = database.selectRows<{ id: string; name: string | null; sort_order: number | null }>(
    'SELECT id, name, sort_order FROM account_groups WHERE tombstone = 0 ORDER BY sort_order, id',
  );
  return rows.map((row) => ({ id: row.id, name: row.name ?? '', sortOrder: row.sort_order }));
}

/** Validates `name`. For a rename, `groupId` is exempt from the duplicate check. */
export function validateAccountGroupName(database: Database, name: string, groupId?: string): NameValidation {
  const otherGroups = listAccountGroups(database).filter((group) => group.id !== groupId);
  return validateName(name, otherGroups);
}

export function createAccountGroup(change: Change, name: string): string {
  throwIfRejected(validateAccountGroupName(change.database, name));
  return change.insertRow('account_groups', {
    name: name.trim(),
    sort_order: getAppendSortOrder(listAccountGroups(change.database)),
  });
}

export function renameAccountGroup(change: Change, groupId: string, name: string): void {
  assertLiveAccountGroup(change.database, groupId);
  throwIfRejected(validateAccountGroupName(change.database, name, groupId));
  change.updateRow('account_groups', groupId, { name: name.trim() });
}

export function moveAccountGroup(change: Change, groupId: string, beforeId: string | null): void {
  moveSortedRow(change, 'account_groups', { id: groupId, beforeId, siblings: listAccountGroups(change.database) });
}

/** Deletes the group `groupId`. Its accounts become ungrouped. */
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
