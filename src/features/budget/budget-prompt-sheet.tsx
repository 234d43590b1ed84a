import type { ReactElement } from 'react';
import { createCategory, renameCategory } from '../../core/domain/categories/category-commands';
import { createCategoryGroup, renameCategoryGroup } from '../../core/domain/categories/category-group-commands';
import { findCategoryNameError, findGroupNameError } from '../../core/domain/categories/category-names';
import type { BudgetPrompt } from './budget-prompt';
import { DeleteWithTransferSheet } from './delete-with-transfer-sheet';
import { NameSheet } from './name-sheet';
import { NoteSheet } from './note-sheet';

export function BudgetPromptSheet({ prompt, onClose }: { prompt: BudgetPrompt; onClose: () => void }): ReactElement {
  switch (prompt.type) {
    case 'createCategory':
      return (
        <NameSheet
          title="New Category"
          findError={(database, name) => findCategoryNameError(database, { name, groupId: prompt.groupId })}
          saveName={(change, name) => createCategory(change, { name, groupId: prompt.groupId })}
          onClose={onClose}
        />
      );
    case 'renameCategory':
      return (
        <NameSheet
          title="Rename Category"
          currentName={prompt.category.name}
          findError={(database, name) => findCategoryNameError(database, { ...prompt.category, name })}
          saveName={(change, name) => renameCategory(change, prompt.category.id, name)}
          onClose={onClose}
        />
      );
    case 'createGroup':
      return (
        <NameSheet
          title="New Group"
          findError={(database, name) => findGroupNameError(database, { name })}
          saveName={createCategoryGroup}
          onClose={onClose}
        />
      );
    case 'renameGroup':
      return (
        <NameSheet
          title="Rename Group"
          currentName={prompt.group.name}
          findError={(database, name) => findGroupNameError(database, { id: prompt.group.id, name })}
          saveName={(change, name) => renameCategoryGroup(change, prompt.group.id, name)}
          onClose={onClose}
        />
      );
    case 'deleteWithTransfer':
      return <DeleteWithTransferSheet item={prompt.item} onClose={onClose} />;
    case 'editNote':
      return <NoteSheet title={prompt.title} noteId={prompt.noteId} onClose={onClose} />;
  }
}
