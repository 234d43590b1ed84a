import { getLocalNodeId } from '../../core/domain/history/device-names';
import { UNSEEN_CHANGES, type UnseenChanges } from '../../core/domain/history/log/unseen-changes';
import { useBudgetQuery } from '../data/use-budget-query';
import { useBudgetSetting } from '../runtime/use-setting';

/** Returns what syncs have brought to this copy of the budget since the user last opened History, or null. */
export function useUnseenChanges(): UnseenChanges | null {
  const [unseenChanges] = useBudgetSetting(UNSEEN_CHANGES);
  const localNodeId = useBudgetQuery(getLocalNodeId);
  return unseenChanges?.copyNodeId === localNodeId ? unseenChanges : null;
}
