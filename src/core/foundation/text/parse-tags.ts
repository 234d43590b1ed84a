/** A `#` that does not follow another `#`, and all characters up to whitespace or the next `#`. */
const TAG_PATTERN = /(?<!#)#([^#\s]*)/g;

/** Returns the distinct tag names in `notes`, without `#` and in order of appearance. Names are case-sensitive. */
export function parseTags(notes: string | null): string[] {
  const names = (notes?.match(TAG_PATTERN) ?? []).map((tag) => tag.slice(1));
  return [...new Set(names)].filter((name) => name !== '');
}

export function isTagName(name: string): boolean {
  return /^[^#\s]+$/.test(name);
}

export function replaceTag(notes: string, oldName: string, newName: string): string {
  return notes.replace(TAG_PATTERN, (tag, name) => (name === oldName ? `#${newName}` : tag));
}

export interface TagAtCursor {
  /** The part of the name before the cursor. It is empty directly after the `#`. */
  prefix: string;
  startIndex: number;
  endIndex: number;
}

export function findTagAtCursor(notes: string, cursorIndex: number): TagAtCursor | null {
  for (const match of notes.matchAll(TAG_PATTERN)) {
    const endIndex = match.index + match[0].length;
    if (match.index < cursorIndex && cursorIndex <= endIndex) {
      return { prefix: notes.slice(match.index + 1, cursorIndex), startIndex: match.index, endIndex };
    }
  }
  return null;
}
