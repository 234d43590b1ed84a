import type { Change } from '../../storage/changes/change';
import type { SettingsStore } from '../../storage/settings/settings-store';
import { listTags } from './list-tags';
import { PENDING_TAG_EDITS, resolveTagName } from './pending-tag-edits';

/** Deletes the tag that is displayed as `name`, and discards its pending edits. Notes keep their text. */
export function deleteTag(change: Change, budgetSettings: SettingsStore, name: string): void {
  const edits = budgetSettings.getValue(PENDING_TAG_EDITS);
  for (const tag of listTags(change.database)) {
    if (resolveTagName(tag.name, edits) === name) {
      change.deleteRow('tags', tag.id);
    }
  }
  const otherEdits = edits.filter((edit) => resolveTagName(edit.previousName, edits) !== name);
  budgetSettings.setValue(PENDING_TAG_EDITS, otherEdits);
}
