import type { Setting } from '../../../core/storage/settings/settings-store';
import { useBudgetSetting } from '../../../hooks/runtime/use-setting';

/** Returns whether the list in the budget setting `setting` contains `id`, and a function that adds or removes it. */
export function useIdFlag(setting: Setting<string[]>, id: string): [isSet: boolean, toggleFlag: () => void] {
  const [ids, setIds] = useBudgetSetting(setting);
  const isSet = ids.includes(id);
  return [isSet, () => setIds(isSet ? ids.filter((otherId) => otherId !== id) : [...ids, id])];
}
