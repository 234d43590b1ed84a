import { useState, type ReactElement } from 'react';
import { TextPromptSheet } from '../../../components/forms/text-prompt-sheet';
import { getNoteId, saveEditedNote, validateNote, type NoteSubject } from '../../../core/domain/budget/budget-notes';
import { getNote } from '../../../core/domain/preferences/notes';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { describeErrorCode } from '../../../core/foundation/errors/describe-error';
import type { Translator } from '../../../core/foundation/i18n/translator';
import type { ChangeDescription } from '../../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useTranslator } from '../../../ui/use-translator';

export function NoteSheet({ subject, onClose }: { subject: NoteSubject; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const noteId = getNoteId(subject);
  const currentText = useBudgetQuery(getNote, noteId);
  const [originalText] = useState(currentText);

  function describeNoteRejection(text: string): string | null {
    const validation = validateNote(text);
    return validation.isOk ? null : describeErrorCode(t, validation.rejection);
  }

  function saveNote(editedText: string): boolean {
    const edit = { noteId, originalText, editedText };
    return runUndoableCommand(createEditDescription(subject), (change) => saveEditedNote(change, edit)) !== null;
  }

  return (
    <TextPromptSheet
      title={describeSubject(t, subject)}
      label={t('Note')}
      initialText={originalText}
      isMultiline
      validateText={describeNoteRejection}
      onSave={saveNote}
      onClose={onClose}
    />
  );
}

function describeSubject(t: Translator, subject: NoteSubject): string {
  switch (subject.type) {
    case 'month':
      return formatMonth(t, subject.month);
    case 'category':
      return subject.category.name;
    case 'categoryMonth':
      return t('{{name}} in {{month}}', { name: subject.category.name, month: formatMonth(t, subject.month, 'month') });
  }
}

function createEditDescription(subject: NoteSubject): ChangeDescription {
  switch (subject.type) {
    case 'month':
      return { type: 'editMonthNote', month: subject.month };
    case 'category':
      return { type: 'editCategoryNote', name: subject.category.name };
    case 'categoryMonth':
      return { type: 'editCategoryMonthNote', name: subject.category.name, month: subject.month };
  }
}
