import { listSupportedAccountGroups, type AccountGroup } from '../../core/domain/accounts/account-groups';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { useBudgetQuery } from '../data/use-budget-query';
import { useSetting } from '../runtime/use-setting';

/** Null when the server is too old for account groups. */
export function useAccountGroups(): AccountGroup[] | null {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  return useBudgetQuery(listSupportedAccountGroups, serverProfile?.serverVersion ?? null);
}
