import type { Month } from '../../foundation/dates/month';
import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import type { Category } from '../categories/list-category-groups';
import { getNote, setNote } from '../preferences/notes';

const MAX_NOTE_LENGTH = 50_000;

/** Starts the line that a money move adds to the month note. It is part of Actual's stored data in every language. */
const MOVE_LINE_PREFIX = '- Reassigned ';

/** What a note of the Budget tab belongs to. */
export type NoteSubject =
  | { type: 'month'; month: Month }
  | { type: 'category'; category: Category }
  | { type: 'categoryMonth'; category: Category; month: Month };

/** Returns the id under which Actual stores the note of `subject`. */
export function getNoteId(subject: NoteSubject): string {
  switch (subject.type) {
    case 'month':
      return getMonthNoteId(subject.month);
    case 'category':
      return subject.category.id;
    case 'categoryMonth':
      return getCategoryMonthNoteId(subject.category.id, subject.month);
  }
}

export function getMonthNoteId(month: Month): string {
  return `budget-${month}`;
}

export function isMonthNoteId(noteId: string): boolean {
  return noteId.startsWith('budget-');
}

export function isMoveLine(line = ''): boolean {
  return line.startsWith(MOVE_LINE_PREFIX);
}

/** Returns the first line that a user wrote in the note of `month`, or an empty string. */
export function getMonthNotePreview(database: Database, month: Month): string {
  const lines = getNote(database, getMonthNoteId(month)).split('\n');
  return lines.map((line) => line.trim()).find((line) => line !== '' && !isMoveLine(line)) ?? '';
}

export function getCategoryMonthNoteId(categoryId: string, month: Month): string {
  return `${categoryId}-${month}`;
}

export function validateNote(text: string): Result<void, 'textTooLong'> {
  return text.length > MAX_NOTE_LENGTH ? createRejection('textTooLong') : createSuccess();
}

/**
 * Saves `editedText` as the note `noteId`, followed by the lines that a money move or another client appended after the
 * editor loaded `originalText`.
 */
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
