import { useState, type ReactElement } from 'react';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import { findNoteError, saveEditedNote } from '../../core/domain/budget/budget-notes';
import { describeError } from '../../core/foundation/errors/describe-error';
import { getNote } from '../../core/domain/preferences/notes';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';

interface NoteSheetProps {
  /** What the note is about. */
  title: string;
  noteId: string;
  onClose: () => void;
}

export function NoteSheet({ title, noteId, onClose }: NoteSheetProps): ReactElement {
  const runCommand = useUndoableCommand();
  const currentText = useBudgetQuery(getNote, noteId);
  const [originalText] = useState(currentText);

  function validateNote(text: string): string | null {
    const error = findNoteError(text);
    return error && describeError(error);
  }

  function saveNote(editedText: string): boolean {
    const edit = { noteId, originalText, editedText };
    return runCommand(`Edited the note for ${title}`, (change) => saveEditedNote(change, edit)) !== null;
  }

  return (
    <TextPromptSheet
      title={title}
      label="Note"
      initialText={originalText}
      isMultiline
      validateText={validateNote}
      onSave={saveNote}
      onClose={onClose}
    />
  );
}
