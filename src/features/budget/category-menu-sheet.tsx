import type { ReactElement } from 'react';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import type { MenuAction } from '../../ui/controls/controls';
import { MenuSections } from '../../ui/lists/menu-sections';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { BUDGET_ICONS } from './budget-icons';
import type { BudgetRowActions } from './budget-rows';
import { useCategoryMenu } from './use-category-menu';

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
  const sections = useCategoryMenu(view, category, actions.openPrompt);
  const detailsAction: MenuAction = {
    title: 'Transactions and Notes',
    icon: BUDGET_ICONS.details,
    onSelect: () => actions.openDetails(category.id),
  };
  return (
    <OverlaySheet title={category.name} onClose={onClose}>
      <MenuSections sections={[[detailsAction], ...sections]} onClose={onClose} />
    </OverlaySheet>
  );
}
