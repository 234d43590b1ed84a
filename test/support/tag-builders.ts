import { listTags } from '../../src/core/domain/tags/list-tags';
import { PENDING_TAG_EDITS, previewTagEdits } from '../../src/core/domain/tags/pending-tag-edits';
import { deleteTag, requestTagEdit } from '../../src/core/domain/tags/request-tag-edit';
import { runCommand } from './test-budget';

export function requestCreation(budget, name, color = undefined) {
  return requestTagEdit(budget, { previousName: null, name, color });
}

export function requestRename(budget, previousName, name) {
  return requestTagEdit(budget, { previousName, name });
}

export function removeTag(budget, name) {
  runCommand(budget, (change) => deleteTag(change, budget.settings, name));
}

export function listDisplayedTags({ database, settings }) {
  return previewTagEdits(listTags(database), settings.getValue(PENDING_TAG_EDITS));
}
