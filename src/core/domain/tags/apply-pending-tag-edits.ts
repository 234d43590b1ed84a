import { replaceTag } from '../../foundation/text/parse-tags';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import type { ChangeDescription } from '../../storage/changes/change-description';
import { commitChange } from '../../storage/changes/commit-change';
import { deriveId } from '../../storage/changes/row-id';
import type { Database } from '../../storage/database/database';
import { PENDING_TAG_EDITS, type TagEdit } from './pending-tag-edits';

/** Bounds the synchronous work of one call. The rename of a tag with more notes continues after the next sync. */
const NOTE_BATCH_SIZE = 500;

interface TagRow {
  id: string;
  tag: string | null;
  color: string | null;
  tombstone: number | null;
}

interface NotesRow {
  id: string;
  notes: string;
}

/** Turns the pending tag edits into messages. Call it only directly after a successful sync, and then sync again. */
export function applyPendingTagEdits(budget: Budget): void {
  const edits = budget.settings.getValue(PENDING_TAG_EDITS);
  for (const [index, edit] of edits.entries()) {
    const { previousName, name } = edit;
    const isRename = previousName !== name;
    const description: ChangeDescription = isRename
      ? { type: 'renameTag', previousName, name }
      : { type: 'saveTag', name };
    const { result: noteCount } = commitChange(budget, description, (change) => {
      writeTagRow(change, edit);
      return isRename ? renameTagInNotes(change, edit) : 0;
    });
    if (noteCount === NOTE_BATCH_SIZE) {
      return;
    }
    // If the app stops before this line, the edit runs again and changes nothing.
    budget.settings.setValue(PENDING_TAG_EDITS, edits.slice(index + 1));
  }
}

/** Creates, renames or recolors the row of a tag. Call it only when the data is current. */
export function writeTagRow(change: Change, { previousName, name, color }: TagEdit): void {
  const rows = change.database.selectRows<TagRow>('SELECT id, tag, color, tombstone FROM tags');
  const namedRow = rows.find((row) => row.tag === name);
  const renamedRow = rows.find((row) => row.tag === previousName && row.tombstone === 0 && row !== namedRow);

  if (namedRow !== undefined) {
    // A deleted row has the name, or another device has used it since the request. That row becomes the tag.
    const restoredValues = { tombstone: 0, description: null, color: color ?? renamedRow?.color ?? null } as const;
    change.updateRow('tags', namedRow.id, namedRow.tombstone === 0 ? { color } : restoredValues);
    if (renamedRow !== undefined) {
      change.deleteRow('tags', renamedRow.id);
    }
  } else if (renamedRow !== undefined) {
    change.updateRow('tags', renamedRow.id, { tag: name, color });
  } else {
    change.insertRow('tags', { id: deriveTagId(name, new Set(rows.map((row) => row.id))), tag: name, color });
  }
}

/**
 * Derives an id from `name`, so that two devices create one row. It skips `usedIds`, because a renamed tag keeps its
 * id.
 */
function deriveTagId(name: string, usedIds: ReadonlySet<string>): string {
  let id = deriveId('tag', name);
  while (usedIds.has(id)) {
    id = deriveId('tag', name, id);
  }
  return id;
}

/** Rewrites at most one batch of notes, and returns how many it rewrote. */
function renameTagInNotes(change: Change, { previousName, name }: TagEdit): number {
  const renamedRows: NotesRow[] = [];
  for (const row of iterateNotesContaining(change.database, `#${previousName}`)) {
    const notes = replaceTag(row.notes, previousName, name);
    if (notes !== row.notes) {
      renamedRows.push({ id: row.id, notes });
    }
    if (renamedRows.length === NOTE_BATCH_SIZE) {
      break;
    }
  }
  change.writeRows('transactions', renamedRows);
  return renamedRows.length;
}

/** Yields the notes that contain `text`. It reads in pages, so a caller that stops early does not load every match. */
function* iterateNotesContaining(database: Database, text: string): Generator<NotesRow> {
  let page: (NotesRow & { rowid: number })[] = [];
  do {
    page = database.selectRows(
      `SELECT rowid, id, notes FROM transactions
       WHERE rowid > ? AND instr(notes, ?) > 0 AND +tombstone = 0 ORDER BY rowid LIMIT ${NOTE_BATCH_SIZE}`,
      [page.at(-1)?.rowid ?? 0, text],
    );
    yield* page;
  } while (page.length === NOTE_BATCH_SIZE);
}
