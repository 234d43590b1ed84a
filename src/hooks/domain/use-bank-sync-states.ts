import {
  BANK_SYNC_REPORTS,
  listBankSyncStates,
  type BankSyncState,
} from '../../core/imports/sources/bank/bank-sync-reports';
import { useBudgetQuery } from '../data/use-budget-query';
import { useBudgetSetting } from '../runtime/use-setting';
import { isLocalOnly } from '../../core/runtime/budget-origin';
import { useBudgetSession } from '../runtime/use-budget-session';

/** Returns the linked accounts, each with the outcome of its latest bank sync. A link needs a server. */
export function useBankSyncStates(): BankSyncState[] {
  const [reports] = useBudgetSetting(BANK_SYNC_REPORTS);
  const { localBudget } = useBudgetSession();
  const states = useBudgetQuery(listBankSyncStates, reports);
  return isLocalOnly(localBudget) ? [] : states;
}
