import { listSupportedAccountGroups, type AccountGroup } from '../core/accounts/account-groups';
import { SERVER_PROFILE } from '../core/runtime/server-profile';
import { useBudgetQuery } from './use-budget-query';
import { useSetting } from './use-setting';

/** Null when the server is too old for account groups. */
export function useAccountGroups(): AccountGroup[] | null {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  return useBudgetQuery(listSupportedAccountGroups, serverProfile?.serverVersion ?? null);
}
