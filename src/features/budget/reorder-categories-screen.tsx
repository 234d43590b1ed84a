import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReorderList, type ReorderItem, type ReorderMove } from '../../components/reorder-list';
import { listCategoryGroups } from '../../core/budget/list-category-groups';
import { moveCategory, type CategoryMoveRefusal } from '../../core/categories/category-commands';
import { moveCategoryGroup } from '../../core/categories/category-group-commands';
import { useBudgetCommand } from '../../hooks/use-budget-command';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { SegmentedControl } from '../../ui/segmented-control';
import { showErrorToast } from '../../ui/show-toast';
import { SPACING } from '../../ui/theme';
import { useReadableWidth } from '../../ui/use-readable-width';

const LIST_OPTIONS = [
  { id: 'categories', title: 'Categories' },
  { id: 'groups', title: 'Groups' },
];

const REFUSAL_TEXTS: Record<CategoryMoveRefusal, string> = {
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
    const refusal = runCommand(`Moved ${title}`, (change) =>
      moveCategory(change, { id, groupId: heading.id, beforeId }),
    )?.result;
    if (refusal) {
      showErrorToast(REFUSAL_TEXTS[refusal]);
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
