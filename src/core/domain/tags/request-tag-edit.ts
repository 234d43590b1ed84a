import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Translator, LazyText } from '../../foundation/i18n/translator';
import { isTagName } from '../../foundation/text/parse-tags';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import type { SettingsStore } from '../../storage/settings/settings-store';
import { listDeletedTagNames, listTags } from './list-tags';
import { PENDING_TAG_EDITS, previewTagEdits, resolveTagName, type TagEdit } from './pending-tag-edits';

const MAX_TAG_NAME_LENGTH = 100;

const REJECTION_TEXTS = {
  emptyName: (t) => t('Enter a name.'),
  invalidName: (t) => t('A tag can’t contain spaces or another #.'),
  nameTooLong: (t) => t('Use at most {{maxLength}} characters.', { maxLength: MAX_TAG_NAME_LENGTH }),
  duplicateName: (t) => t('Another tag has this name.'),
  deletedName: (t) => t('A deleted tag had this name, and Actual keeps it reserved. Choose another.'),
} satisfies Record<string, LazyText>;

export type TagEditRejection = keyof typeof REJECTION_TEXTS;

export function describeTagEditRejection(t: Translator, rejection: TagEditRejection): string {
  return REJECTION_TEXTS[rejection](t);
}

/** Returns why `name`, given without the `#`, is not a valid tag name, or null. */
export function findTagSyntaxRejection(name: string): TagEditRejection | null {
  if (name === '') {
    return 'emptyName';
  }
  if (name.length > MAX_TAG_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return isTagName(name) ? null : 'invalidName';
}

export interface TagEditRequest {
  /** The tag's displayed name, or null for a new tag. */
  previousName: string | null;
  /** As typed. It may start with `#`. */
  name: string;
  /** Undefined keeps the color, and null selects the default color. */
  color?: string | null;
}

export function normalizeTagName(typedName: string): string {
  return typedName.trim().replace(/^#/, '');
}

/**
 * Creates, renames or recolors a tag. A new color for an existing row is committed at once. Every other `request` waits
 * for `applyPendingTagEdits`.
 */
export function requestTagEdit(budget: Budget, request: TagEditRequest): Result<void, TagEditRejection> {
  const { previousName, color } = request;
  const name = normalizeTagName(request.name);
  if (name === previousName) {
    if (color !== undefined) {
      recolorTag(budget, name, color);
    }
    return createSuccess();
  }
  const rejection = findTagSyntaxRejection(name) ?? findConflictRejection(budget, name, previousName);
  if (rejection !== null) {
    return createRejection(rejection);
  }
  queueTagEdit(budget, { previousName: previousName ?? name, name, ...(color !== undefined && { color }) });
  return createSuccess();
}

function recolorTag(budget: Budget, name: string, color: string | null): void {
  const tag = listTags(budget.database).find((storedTag) => storedTag.name === name);
  const hasPendingEdit = budget.settings.getValue(PENDING_TAG_EDITS).some((edit) => edit.name === name);
  if (tag === undefined || hasPendingEdit) {
    queueTagEdit(budget, { previousName: name, name, color });
  } else {
    commitChange(budget, { type: 'recolorTag', name }, (change) => change.updateRow('tags', tag.id, { color }));
  }
}

export function queueTagEdit({ settings }: Budget, edit: TagEdit): void {
  settings.setValue(PENDING_TAG_EDITS, [...settings.getValue(PENDING_TAG_EDITS), edit]);
}

function findConflictRejection(budget: Budget, name: string, previousName: string | null): TagEditRejection | null {
  const edits = budget.settings.getValue(PENDING_TAG_EDITS);
  // A tag with a pending rename also reserves its old name, which the notes still contain.
  const ownerName = resolveTagName(name, edits);
  const tags = previewTagEdits(listTags(budget.database), edits);
  if (ownerName !== previousName && tags.some((tag) => tag.name === ownerName)) {
    return 'duplicateName';
  }
  return previousName !== null && listDeletedTagNames(budget.database).includes(name) ? 'deletedName' : null;
}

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
