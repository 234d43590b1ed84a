import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { GroupView } from '../../core/domain/budget/get-budget-view';
import type { MenuAction } from '../../ui/controls/controls';
import { ICONS } from '../../ui/elements/icons';
import { MenuSections } from '../../ui/lists/menu-sections';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import type { BudgetPrompt } from './budget-prompt';
import { useRemovalActions } from './use-removal-actions';

interface GroupMenuSheetProps {
  group: GroupView;
  onPrompt: (prompt: BudgetPrompt) => void;
  onClose: () => void;
}

export function GroupMenuSheet({ group, onPrompt, onClose }: GroupMenuSheetProps): ReactElement {
  const router = useRouter();
  const removalActions = useRemovalActions(group, onPrompt);
  const editActions: MenuAction[] = [
    { title: 'New Category', icon: ICONS.add, onSelect: () => onPrompt({ type: 'createCategory', groupId: group.id }) },
    { title: 'Rename', icon: ICONS.edit, onSelect: () => onPrompt({ type: 'renameGroup', group }) },
    { title: 'Reorder', icon: ICONS.reorder, onSelect: () => router.navigate('/reorder-categories') },
  ];
  return (
    <OverlaySheet title={group.name} onClose={onClose}>
      {/* Actual requires its income group. */}
      <MenuSections sections={group.isIncome ? [editActions] : [editActions, removalActions]} onClose={onClose} />
    </OverlaySheet>
  );
}
