import { listSupportedAccountGroups, type AccountGroup } from '../../core/domain/accounts/account-groups';
import { useBudgetQuery } from '../data/use-budget-query';
import { useServerVersion } from '../runtime/use-server-version';

/** Returns the account groups, or null when the server's version does not support them. */
export function useAccountGroups(): AccountGroup[] | null {
  const serverVersion = useServerVersion();
  return useBudgetQuery(listSupportedAccountGroups, serverVersion ?? null);
}
