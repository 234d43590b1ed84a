import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { LOCAL_BUDGETS } from '../../core/runtime/local-budgets/local-budgets';
import { useSetting } from '../../hooks/runtime/use-setting';

/** Returns whether the phone has neither a server nor a budget. */
export function useIsFirstRun(): boolean {
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const [localBudgets] = useSetting(LOCAL_BUDGETS);
  return serverProfile === null && localBudgets.length === 0;
}
