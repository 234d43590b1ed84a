import { useRouter } from 'expo-router';
import { setExcludedFromSpent } from '../../../core/domain/budget/excluded-categories';
import type { BudgetView, CategoryView } from '../../../core/domain/budget/get-budget-view';
import {
  HIDDEN_PROGRESS_CATEGORY_IDS,
  INVERSE_PROGRESS_CATEGORY_IDS,
  PINNED_CATEGORY_IDS,
} from '../../../core/domain/budget/view-settings';
import { setCarryover } from '../../../core/domain/budget/write-budget-rows';
import { setCategoryOrGroupHidden } from '../../../core/domain/categories/category-or-group-commands';
import type { CategoryOrGroup } from '../../../core/domain/categories/list-category-groups';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import type { MenuAction } from '../../../ui/controls/controls';
import { ICONS } from '../../../ui/elements/icons';
import { useTranslator } from '../../../ui/use-translator';
import { BUDGET_ICONS } from '../shared/budget-icons';
import { useIdFlag } from '../shared/use-id-flag';
import type { BudgetPrompt } from './budget-prompt-sheet';
import { useDeletion } from './delete-with-transfer-sheet';

/** Returns the menu sections of `category`, for a long press on its row and for its detail screen. */
export function useCategoryMenu(
  view: BudgetView,
  category: CategoryView,
  onPrompt: (prompt: BudgetPrompt) => void,
): MenuAction[][] {
  const t = useTranslator();
  const router = useRouter();
  const { runUndoableCommand } = useBudgetCommands();
  const { id: categoryId, name, isIncome, isBudgetable, isExcludedFromSpent } = category;
  const [isBarHidden, toggleBarHidden] = useIdFlag(HIDDEN_PROGRESS_CATEGORY_IDS, categoryId);
  const [isBarInverse, toggleBarInverse] = useIdFlag(INVERSE_PROGRESS_CATEGORY_IDS, categoryId);
  const [isPinned, togglePinned] = useIdFlag(PINNED_CATEGORY_IDS, categoryId);
  const carryoverAction = useCarryoverAction(view, category);
  const removalActions = useRemovalActions(category, onPrompt);

  const pinAction: MenuAction = {
    title: isPinned ? t('Unpin') : t('Pin'),
    icon: BUDGET_ICONS.pin,
    onSelect: togglePinned,
  };
  const renameAction: MenuAction = {
    title: t('Rename'),
    icon: ICONS.edit,
    onSelect: () => onPrompt({ type: 'renameCategory', item: category }),
  };
  if (!isBudgetable) {
    return [[pinAction, renameAction, carryoverAction], removalActions];
  }

  const templateActions: MenuAction[] = [
    {
      title: t('Apply Template'),
      icon: ICONS.automation,
      onSelect: () => router.navigate({ pathname: '/apply-templates', params: { month: view.month, categoryId } }),
    },
    {
      title: t('Edit Template'),
      icon: BUDGET_ICONS.target,
      onSelect: () => router.navigate({ pathname: '/edit-template', params: { categoryId } }),
    },
  ];
  const exclusionAction: MenuAction = {
    title: t('Exclude from Spent'),
    icon: BUDGET_ICONS.excluded,
    isChecked: isExcludedFromSpent,
    onSelect: () =>
      runUndoableCommand({ type: isExcludedFromSpent ? 'includeInSpent' : 'excludeFromSpent', name }, (change) =>
        setExcludedFromSpent(change, categoryId, !isExcludedFromSpent),
      ),
  };
  const progressActions: MenuAction[] = [
    {
      title: t('Show Progress Bar'),
      icon: ICONS.chart,
      isChecked: !isBarHidden,
      onSelect: toggleBarHidden,
    },
    {
      title: t('Invert Progress Bar'),
      icon: { ios: 'arrow.left.and.right', material: 'flip' },
      isChecked: isBarInverse,
      onSelect: toggleBarInverse,
    },
  ];
  return [
    [pinAction, renameAction, ...templateActions],
    [carryoverAction, ...(isIncome ? [] : [exclusionAction]), ...progressActions],
    removalActions,
  ];
}

/** Returns the menu action that toggles `hasCarryover`, whose effect depends on `budgetType` and `isIncome`. */
function useCarryoverAction({ month, budgetType }: BudgetView, category: CategoryView): MenuAction {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const { id: categoryId, name, isIncome, hasCarryover } = category;
  const envelopeTitle = isIncome ? t('Hold for Next Month') : t('Roll Over Overspending');
  return {
    title: budgetType === 'envelope' ? envelopeTitle : t('Roll Over Balance'),
    icon: BUDGET_ICONS.rollover,
    isChecked: hasCarryover,
    onSelect: () =>
      runUndoableCommand({ type: hasCarryover ? 'disableCarryover' : 'enableCarryover', name }, (change) =>
        setCarryover(change, { month, categoryId, hasCarryover: !hasCarryover }),
      ),
  };
}

/** Returns the Hide and Delete menu actions of `item`. */
export function useRemovalActions(item: CategoryOrGroup, onPrompt: (prompt: BudgetPrompt) => void): MenuAction[] {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const deleteItem = useDeletion(item);
  const { name, isHidden } = item;

  function requestDeletion(): void {
    const result = deleteItem(null);
    if (result?.isOk === false && result.rejection === 'transferRequired') {
      onPrompt({ type: 'deleteWithTransfer', item });
    }
  }

  return [
    {
      title: isHidden ? t('Unhide') : t('Hide'),
      icon: isHidden ? ICONS.visible : ICONS.hidden,
      onSelect: () =>
        runUndoableCommand({ type: isHidden ? 'unhideCategoryOrGroup' : 'hideCategoryOrGroup', name }, (change) =>
          setCategoryOrGroupHidden(change, item, !isHidden),
        ),
    },
    { title: t('Delete'), icon: ICONS.delete, isDestructive: true, onSelect: requestDeletion },
  ];
}
