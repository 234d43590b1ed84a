import type { Category, CategoryGroup } from '../../core/domain/categories/list-category-groups';
import { setCategoryHidden } from '../../core/domain/categories/category-commands';
import { setCategoryGroupHidden } from '../../core/domain/categories/category-group-commands';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import type { BudgetPrompt } from './budget-prompt';
import { useDeletion } from './use-deletion';

/** The Hide and Delete menu items of a category or group. */
export function useRemovalActions(
  item: Category | CategoryGroup,
  onPrompt: (prompt: BudgetPrompt) => void,
): MenuAction[] {
  const runCommand = useUndoableCommand();
  const deleteItem = useDeletion(item);
  const { id, name, isHidden } = item;
  const setHidden = 'categories' in item ? setCategoryGroupHidden : setCategoryHidden;

  function requestDeletion(): void {
    if (deleteItem(null) === 'transferRequired') {
      onPrompt({ type: 'deleteWithTransfer', item });
    }
  }

  return [
    {
      title: isHidden ? 'Unhide' : 'Hide',
      icon: isHidden ? ICONS.visible : ICONS.hidden,
      onSelect: () => runCommand(`${isHidden ? 'Unhid' : 'Hid'} ${name}`, (change) => setHidden(change, id, !isHidden)),
    },
    { title: 'Delete', icon: ICONS.delete, isDestructive: true, onSelect: requestDeletion },
  ];
}
