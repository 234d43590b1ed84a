import type { Change } from '../../storage/changes/change';
import type { Month } from '../../foundation/dates/month';
import { AppError } from '../../foundation/errors/app-error';
import { getNote, setNote } from '../preferences/notes';

const MAX_NOTE_LENGTH = 50_000;

export function getMonthNoteId(month: Month): string {
  return `budget-${month}`;
}

export function isMonthNoteId(noteId: string): boolean {
  return noteId.startsWith('budget-');
}

/** The general note of a category has the category's id instead. */
export function getCategoryMonthNoteId(categoryId: string, month: Month): string {
  return `${categoryId}-${month}`;
}

export function findNoteError(text: string): AppError | null {
  return text.length > MAX_NOTE_LENGTH
    ? new AppError('textTooLong', `note must have at most ${MAX_NOTE_LENGTH} characters, received ${text.length}`)
    : null;
}

/** Keeps the lines that a money move or another device appended after the editor loaded `originalText`. */
export function saveEditedNote(
  change: Change,
  { noteId, originalText, editedText }: { noteId: string; originalText: string; editedText: string },
): void {
  if (editedText === originalText) {
    return;
  }
  const currentText = getNote(change.database, noteId);
  const prefix = originalText === '' ? '' : `${originalText}\n`;
  const appendedText = currentText.startsWith(prefix) ? currentText.slice(prefix.length) : '';
  setNote(change, noteId, [editedText, appendedText].filter((text) => text !== '').join('\n'));
}
