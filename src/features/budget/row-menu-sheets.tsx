import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { BudgetView, CategoryView, GroupView } from '../../core/domain/budget/get-budget-view';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { MenuSections } from '../../ui/lists/menu-sections';
import { useTranslator } from '../../ui/use-translator';
import type { BudgetPrompt } from './editing/budget-prompt-sheet';
import { useCategoryMenu, useRemovalActions } from './editing/use-category-menu';
import type { BudgetRowActions } from './list/budget-rows';
import { BUDGET_ICONS } from './shared/budget-icons';

interface CategoryMenuSheetProps {
  view: BudgetView;
  category: CategoryView;
  actions: BudgetRowActions;
  onClose: () => void;
}

/**
 * The long-press menu. It is a sheet because the native menu detects a long press on Android with a Pressable around
 * the row, which never receives a touch that the row's own Pressable takes.
 */
export function CategoryMenuSheet({ view, category, actions, onClose }: CategoryMenuSheetProps): ReactElement {
  const t = useTranslator();
  const sections = useCategoryMenu(view, category, actions.openPrompt);
  const detailsAction: MenuAction = {
    title: t('Transactions and Notes'),
    icon: BUDGET_ICONS.details,
    onSelect: () => actions.openDetails(category.id),
  };
  return (
    <OverlaySheet title={category.name} onClose={onClose}>
      <MenuSections sections={[[detailsAction], ...sections]} onClose={onClose} />
    </OverlaySheet>
  );
}

interface GroupMenuSheetProps {
  group: GroupView;
  onPrompt: (prompt: BudgetPrompt) => void;
  onClose: () => void;
}

export function GroupMenuSheet({ group, onPrompt, onClose }: GroupMenuSheetProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const removalActions = useRemovalActions(group, onPrompt);
  const editActions: MenuAction[] = [
    {
      title: t('New Category'),
      icon: ICONS.add,
      onSelect: () => onPrompt({ type: 'createCategory', groupId: group.id }),
    },
    { title: t('Rename'), icon: ICONS.edit, onSelect: () => onPrompt({ type: 'renameGroup', item: group }) },
    { title: t('Reorder'), icon: ICONS.reorder, onSelect: () => router.navigate('/reorder-categories') },
  ];
  return (
    <OverlaySheet title={group.name} onClose={onClose}>
      {/* Actual requires its income group. */}
      <MenuSections sections={group.isIncome ? [editActions] : [editActions, removalActions]} onClose={onClose} />
    </OverlaySheet>
  );
}
