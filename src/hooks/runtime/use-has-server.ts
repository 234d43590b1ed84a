import { usesServer } from '../../core/runtime/local-budgets/local-budgets';
import { useBudgetSession } from './use-budget-session';

/** Returns whether the open budget syncs or is being uploaded. */
export function useHasServer(): boolean {
  return usesServer(useBudgetSession().localBudget);
}
