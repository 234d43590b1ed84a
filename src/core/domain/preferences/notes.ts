import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';

/** Returns the text of the note `noteId`, or the empty string when there is none. */
export function getNote(database: Database, noteId: string): string {
  return database.selectRow<{ note: string | null }>('SELECT note FROM notes WHERE id = ?', [noteId])?.note ?? '';
}

export function setNote(change: Change, noteId: string, note: string): void {
  change.writeRows('notes', [{ id: noteId, note }]);
}
