import { listSupportedAccountGroups, type AccountGroup } from '../../core/domain/accounts/account-groups';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { useBudgetQuery } from '../data/use-budget-query';
import { useSetting } from '../runtime/use-setting';

/** Returns the account groups, or null when the server's version does not support them. */
export function useAccountGroups(): AccountGroup[] | null {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  return useBudgetQuery(listSupportedAccountGroups, serverProfile?.serverVersion ?? null);
}
