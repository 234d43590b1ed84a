import { useRouter } from 'expo-router';
import { setExcludedFromSpent } from '../../core/domain/budget/excluded-categories';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { HIDDEN_PROGRESS_CATEGORY_IDS, INVERSE_PROGRESS_CATEGORY_IDS } from '../../core/domain/budget/view-settings';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { BUDGET_ICONS } from './budget-icons';
import type { BudgetPrompt } from './budget-prompt';
import { useCarryoverAction } from './use-carryover-action';
import { useIdFlag } from './use-id-flag';
import { useRemovalActions } from './use-removal-actions';

/** The sections of a category's menu, for a long press on its row and for its detail screen. */
export function useCategoryMenu(
  view: BudgetView,
  category: CategoryView,
  onPrompt: (prompt: BudgetPrompt) => void,
): MenuAction[][] {
  const router = useRouter();
  const runCommand = useUndoableCommand();
  const { id: categoryId, name, isIncome, isBudgetable, isExcludedFromSpent } = category;
  const [isBarHidden, toggleBarHidden] = useIdFlag(HIDDEN_PROGRESS_CATEGORY_IDS, categoryId);
  const [isBarInverse, toggleBarInverse] = useIdFlag(INVERSE_PROGRESS_CATEGORY_IDS, categoryId);
  const carryoverAction = useCarryoverAction(view, category);
  const removalActions = useRemovalActions(category, onPrompt);

  const renameAction: MenuAction = {
    title: 'Rename',
    icon: ICONS.edit,
    onSelect: () => onPrompt({ type: 'renameCategory', category }),
  };
  if (!isBudgetable) {
    return [[renameAction, carryoverAction], removalActions];
  }

  const templateActions: MenuAction[] = [
    {
      title: 'Apply Template',
      icon: ICONS.automation,
      onSelect: () => router.navigate({ pathname: '/apply-templates', params: { month: view.month, categoryId } }),
    },
    {
      title: 'Edit Template',
      icon: { ios: 'target', material: 'track_changes' },
      onSelect: () => router.navigate({ pathname: '/edit-template', params: { categoryId } }),
    },
  ];
  const exclusionAction: MenuAction = {
    title: 'Exclude from Spent',
    icon: BUDGET_ICONS.excluded,
    isChecked: isExcludedFromSpent,
    onSelect: () =>
      runCommand(isExcludedFromSpent ? `Included ${name} in Spent` : `Excluded ${name} from Spent`, (change) =>
        setExcludedFromSpent(change, categoryId, !isExcludedFromSpent),
      ),
  };
  const progressActions: MenuAction[] = [
    {
      title: 'Show Progress Bar',
      icon: ICONS.chart,
      isChecked: !isBarHidden,
      onSelect: toggleBarHidden,
    },
    {
      title: 'Invert Progress Bar',
      icon: { ios: 'arrow.left.and.right', material: 'flip' },
      isChecked: isBarInverse,
      onSelect: toggleBarInverse,
    },
  ];
  return [
    [renameAction, ...templateActions],
    [carryoverAction, ...(isIncome ? [] : [exclusionAction]), ...progressActions],
    removalActions,
  ];
}
