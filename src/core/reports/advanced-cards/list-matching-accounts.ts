import { listAccounts, type Account } from '../../domain/accounts/list-accounts';
import type { Filter } from '../../domain/filters/filter';
import { filterUnsavedRows } from '../../domain/filters/filter-unsaved-rows';
import type { CardContext } from '../cards/card-type';

/** Returns the accounts that match `filter`, whose conditions are all on `account` or `account_group`. */
export function listMatchingAccounts({ database, today }: CardContext, filter: Filter): Account[] {
  const rows = listAccounts(database).map((account) => ({ account, accountId: account.id, date: today }));
  return filterUnsavedRows(database, rows, filter).map(({ account }) => account);
}
