/**
 * Returns the notes as Actual displays them. An import doubles each `#`, so that a store's number does not become a
 * tag.
 */
export function unescapeNotes(notes: string | null): string {
  return (notes ?? '').replaceAll('##', '#');
}
