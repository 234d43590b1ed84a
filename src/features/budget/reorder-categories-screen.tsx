import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReorderList, type ReorderItem, type ReorderMove } from '../../components/pickers/reorder-list';
import { listCategoryGroups } from '../../core/domain/categories/list-category-groups';
import { moveCategory, type CategoryMoveRejection } from '../../core/domain/categories/category-commands';
import { moveCategoryGroup } from '../../core/domain/categories/category-group-commands';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';

const LIST_OPTIONS = [
  { id: 'categories', title: 'Categories' },
  { id: 'groups', title: 'Groups' },
];

const REJECTION_TEXTS: Record<CategoryMoveRejection, string> = {
  incomeMismatch: 'A category can’t move between income and expenses.',
  duplicateName: 'That group already has a category with this name.',
};

export function ReorderCategoriesScreen(): ReactElement {
  const readableWidth = useReadableWidth();
  const runCommand = useBudgetCommand();
  const groups = useBudgetQuery(listCategoryGroups);
  const [listId, setListId] = useState('categories');

  function saveCategoryMove({ item: { id, title }, heading, beforeId }: ReorderMove<ReorderItem>): void {
    if (heading === null) {
      return;
    }
    const rejection = runCommand(`Moved ${title}`, (change) =>
      moveCategory(change, { id, groupId: heading.id, beforeId }),
    )?.result;
    if (rejection) {
      showErrorToast(REJECTION_TEXTS[rejection]);
    }
  }

  function saveGroupMove({ item: { id, title }, beforeId }: ReorderMove<ReorderItem>): void {
    runCommand(`Moved ${title}`, (change) => moveCategoryGroup(change, { id, beforeId }));
  }

  return (
    <>
      <View style={[readableWidth, { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }]}>
        <SegmentedControl label="List to reorder" options={LIST_OPTIONS} selectedId={listId} onSelect={setListId} />
      </View>
      {listId === 'groups' ? (
        <ReorderList
          key={listId}
          items={groups.filter(({ isIncome }) => !isIncome).map(toReorderItem)}
          onMove={saveGroupMove}
        />
      ) : (
        <ReorderList
          key={listId}
          items={groups.flatMap((group) => [
            { ...toReorderItem(group), isHeading: true },
            ...group.categories.map(toReorderItem),
          ])}
          onMove={saveCategoryMove}
        />
      )}
    </>
  );
}

function toReorderItem({ id, name, isHidden }: { id: string; name: string; isHidden: boolean }): ReorderItem {
  return { id, title: isHidden ? `${name} (hidden)` : name };
}
