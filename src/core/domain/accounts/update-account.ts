import type { Change } from '../../storage/changes/change';
import { moveSortedRow } from '../../storage/changes/sort-order';
import type { Database } from '../../storage/database/database';
import { throwIfRejected } from '../../foundation/errors/result';
import { validateName, type NameValidation } from '../../foundation/errors/validate-name';
import { getNote, setNote } from '../preferences/notes';
import { assertLiveAccountGroup, createAccountGroup } from './account-groups';
import { ACCOUNT_TYPES_BY_KIND, type AccountKind } from './account-kind';
import { getAccount, listAccounts } from './list-accounts';

/** Fields that are absent or undefined keep their value. */
export interface AccountPatch {
  name?: string;
  kind?: AccountKind;
  groupId?: string | null;
  /** Creates a group for the account. It takes precedence over `groupId`. */
  newGroupName?: string;
  notes?: string;
}

export function updateAccount(change: Change, accountId: string, patch: AccountPatch): void {
  const { name, kind, groupId, newGroupName, notes } = patch;
  const { id } = getAccount(change.database, accountId);
  if (name !== undefined) {
    throwIfRejected(validateAccountName(change.database, name, id));
  }
  if (groupId) {
    assertLiveAccountGroup(change.database, groupId);
  }
  change.updateRow('accounts', id, {
    name: name?.trim(),
    type: kind && ACCOUNT_TYPES_BY_KIND[kind],
    account_group_id: newGroupName === undefined ? groupId : createAccountGroup(change, newGroupName),
  });
  if (notes !== undefined && notes !== getAccountNotes(change.database, id)) {
    setNote(change, getNoteId(id), notes);
  }
}

/** Moves the account before account `beforeId`, or last among the on-budget or the off-budget accounts. */
export function moveAccount(change: Change, accountId: string, beforeId: string | null): void {
  const { isOffBudget } = getAccount(change.database, accountId);
  const siblings = listAccounts(change.database).filter((account) => account.isOffBudget === isOffBudget);
  moveSortedRow(change, 'accounts', { id: accountId, beforeId, siblings });
}

/** Assigns the account to the group `groupId`, or to none, and then positions it as `moveAccount` does. */
export function moveAccountToGroup(
  change: Change,
  accountId: string,
  groupId: string | null,
  beforeId: string | null,
): void {
  updateAccount(change, accountId, { groupId });
  moveAccount(change, accountId, beforeId);
}

/** Validates `name`. For a rename, `accountId` is exempt from the duplicate check. */
export function validateAccountName(database: Database, name: string, accountId?: string): NameValidation {
  const otherAccounts = listAccounts(database).filter((account) => account.id !== accountId);
  return validateName(name, otherAccounts);
}

export function getAccountNotes(database: Database, accountId: string): string {
  return getNote(database, getNoteId(accountId));
}

function getNoteId(accountId: string): string {
  return `account-${accountId}`;
}
