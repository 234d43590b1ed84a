import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../../components/forms/text-prompt-sheet';
import type { NoteSubject } from '../../../core/domain/budget/budget-notes';
import {
  saveTargetName,
  validateTargetName,
  type NameTarget,
} from '../../../core/domain/categories/category-or-group-commands';
import type { CategoryOrGroup } from '../../../core/domain/categories/list-category-groups';
import type { Month } from '../../../core/foundation/dates/month';
import { describeErrorCode } from '../../../core/foundation/errors/describe-error';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import type { ChangeDescription } from '../../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetSession } from '../../../hooks/runtime/use-budget-session';
import { useTranslator } from '../../../ui/use-translator';
import { DeleteWithTransferSheet } from './delete-with-transfer-sheet';
import { NoteSheet } from './note-sheet';

/** A sheet that asks for the input of one command. */
export type BudgetPrompt =
  NameTarget | { type: 'deleteWithTransfer'; item: CategoryOrGroup } | { type: 'editNote'; subject: NoteSubject };

export function createMonthNotePrompt(month: Month): BudgetPrompt {
  return { type: 'editNote', subject: { type: 'month', month } };
}

export function BudgetPromptSheet({ prompt, onClose }: { prompt: BudgetPrompt; onClose: () => void }): ReactElement {
  switch (prompt.type) {
    case 'createCategory':
    case 'renameCategory':
    case 'createGroup':
    case 'renameGroup':
      return <NameSheet target={prompt} onClose={onClose} />;
    case 'deleteWithTransfer':
      return <DeleteWithTransferSheet item={prompt.item} onClose={onClose} />;
    case 'editNote':
      return <NoteSheet subject={prompt.subject} onClose={onClose} />;
  }
}

const NAME_SHEET_TITLES: Record<NameTarget['type'], LazyText> = {
  createCategory: (t) => t('New Category'),
  renameCategory: (t) => t('Rename Category'),
  createGroup: (t) => t('New Group'),
  renameGroup: (t) => t('Rename Group'),
};

function NameSheet({ target, onClose }: { target: NameTarget; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  const { runUndoableCommand } = useBudgetCommands();
  const oldName = 'item' in target ? target.item.name : undefined;

  function describeNameRejection(name: string): string | null {
    const validation = validateTargetName(database, target, name);
    return validation.isOk ? null : describeErrorCode(t, validation.rejection);
  }

  function saveName(text: string): boolean {
    const name = text.trim();
    const description: ChangeDescription =
      oldName === undefined
        ? { type: 'createCategoryOrGroup', name }
        : { type: 'renameCategoryOrGroup', oldName, newName: name };
    return runUndoableCommand(description, (change) => saveTargetName(change, target, name)) !== null;
  }

  return (
    <TextPromptSheet
      title={NAME_SHEET_TITLES[target.type](t)}
      label={t('Name')}
      initialText={oldName}
      validateText={describeNameRejection}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
