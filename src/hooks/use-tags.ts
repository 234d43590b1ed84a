import { listTags } from '../core/tags/list-tags';
import { PENDING_TAG_EDITS, previewTagEdits, type DisplayedTag } from '../core/tags/pending-tag-edits';
import { useBudgetQuery } from './use-budget-query';
import { useBudgetSetting } from './use-setting';

/** The budget's tags, with the edits that are waiting for a sync. */
export function useTags(): DisplayedTag[] {
  const [pendingEdits] = useBudgetSetting(PENDING_TAG_EDITS);
  return previewTagEdits(useBudgetQuery(listTags), pendingEdits);
}
