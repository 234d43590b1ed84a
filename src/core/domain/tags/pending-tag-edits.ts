import { type } from 'arktype';
import type { Setting } from '../../storage/settings/settings-store';
import type { Tag } from './list-tags';

const tagEditSchema = type({ previousName: 'string', name: 'string', 'color?': 'string | null' });

/** Without a rename, `previousName` equals `name`. Without `color`, the tag keeps its color. */
export type TagEdit = typeof tagEditSchema.infer;

/**
 * The edits that may write a tag's name, oldest first. Two `tags` rows with one name stop sync in the official clients,
 * so these edits become messages only directly after a sync, when the names on the server are known.
 */
export const PENDING_TAG_EDITS: Setting<TagEdit[]> = {
  key: 'pendingTagEdits',
  schema: tagEditSchema.array(),
  defaultValue: [],
};

export interface DisplayedTag extends Omit<Tag, 'id'> {
  isPending: boolean;
}

/** Returns the name that tag `name` has once `edits` are applied. */
export function resolveTagName(name: string, edits: readonly TagEdit[]): string {
  return edits.reduce((currentName, edit) => (edit.previousName === currentName ? edit.name : currentName), name);
}

/** Returns the tags as they will be once `edits` are applied. */
export function previewTagEdits(tags: readonly Tag[], edits: readonly TagEdit[]): DisplayedTag[] {
  const tagsByName = new Map(
    tags.map(({ name, color, isHidden }) => [name, { name, color, isHidden, isPending: false }]),
  );
  for (const { previousName, ...fields } of edits) {
    const tag = tagsByName.get(fields.name) ?? tagsByName.get(previousName) ?? { color: null, isHidden: false };
    tagsByName.delete(previousName);
    tagsByName.set(fields.name, { ...tag, ...fields, isPending: true });
  }
  return [...tagsByName.values()];
}
