import {
  BANK_SYNC_REPORTS,
  listBankSyncStates,
  type BankSyncState,
} from '../../core/imports/sources/bank/bank-sync-reports';
import { useBudgetQuery } from '../data/use-budget-query';
import { useBudgetSetting } from '../runtime/use-setting';

/** Returns the linked accounts, each with the outcome of its latest bank sync. */
export function useBankSyncStates(): BankSyncState[] {
  const [reports] = useBudgetSetting(BANK_SYNC_REPORTS);
  return useBudgetQuery(listBankSyncStates, reports);
}
