import type { Category, CategoryGroup } from '../../core/domain/categories/list-category-groups';
import { deleteCategory, deleteCategoryGroup, type DeletionResult } from '../../core/domain/budget/delete-categories';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';

/** Returns a function that deletes the category or group with Undo. Its result is undefined when the command failed. */
export function useDeletion(item: Category | CategoryGroup): (transferId: string | null) => DeletionResult | undefined {
  const runCommand = useUndoableCommand();
  const deleteItem = 'categories' in item ? deleteCategoryGroup : deleteCategory;
  return (transferId) =>
    runCommand(`Deleted ${item.name}`, (change) => deleteItem(change, item.id, transferId))?.result;
}
