import { shallow } from 'zustand/vanilla/shallow';
import type { Budget } from '../../storage/changes/budget';
import { getSyncState, updateSyncState } from '../../storage/changes/sync-state';
import type { Runtime } from '../runtime';
import { BUDGET_ORIGIN, updateLocalBudget, type LocalBudget } from './local-budgets';

/** Changes the listed budget in `directory`. If that budget is open, its session and its file change too. */
export function updateBudgetIdentity(
  { settings, state }: Runtime,
  directory: string,
  values: Partial<LocalBudget>,
): void {
  updateLocalBudget(settings, directory, values);
  const { session } = state.getState();
  if (session?.localBudget.directory === directory) {
    const localBudget = { ...session.localBudget, ...values };
    state.setState({ session: { ...session, localBudget } });
    storeBudgetIdentity(session.budget, localBudget);
  }
}

/** Copies `origin` and `fileId` from `LOCAL_BUDGETS`, which is authoritative, to the file. Equal values are not written. */
export function storeBudgetIdentity({ database, settings }: Budget, { origin, fileId }: LocalBudget): void {
  if (!shallow(settings.getValue(BUDGET_ORIGIN), origin)) {
    settings.setValue(BUDGET_ORIGIN, origin);
  }
  if (getSyncState(database).fileId !== fileId) {
    updateSyncState(database, { file_id: fileId });
  }
}
