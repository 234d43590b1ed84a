import { listTags } from '../../core/domain/tags/list-tags';
import { PENDING_TAG_EDITS, previewTagEdits, type DisplayedTag } from '../../core/domain/tags/pending-tag-edits';
import { useBudgetQuery } from '../data/use-budget-query';
import { useBudgetSetting } from '../runtime/use-setting';

/** Returns the budget's tags, with the edits applied that are pending until the next sync. */
export function useTags(): DisplayedTag[] {
  const [pendingEdits] = useBudgetSetting(PENDING_TAG_EDITS);
  return previewTagEdits(useBudgetQuery(listTags), pendingEdits);
}
