import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReorderList, type ReorderItem, type ReorderMove } from '../../../components/pickers/reorder-list';
import { moveCategory, type CategoryMoveRejection } from '../../../core/domain/categories/category-commands';
import { moveCategoryGroup } from '../../../core/domain/categories/category-group-commands';
import { listCategoryGroups, type CategoryOrGroup } from '../../../core/domain/categories/list-category-groups';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { showErrorToast } from '../../../ui/feedback/show-toast';
import { SPACING } from '../../../ui/theme/theme';
import { useReadableWidth } from '../../../ui/theme/use-readable-width';
import { useTranslator } from '../../../ui/use-translator';

type CategoryReorderItem = ReorderItem & Pick<CategoryOrGroup, 'name' | 'isHidden'>;

const REJECTION_TEXTS: Record<CategoryMoveRejection, LazyText> = {
  incomeMismatch: (t) => t('A category can’t move between income and expenses.'),
  duplicateName: (t) => t('That group already has a category with this name.'),
};

export function ReorderCategoriesScreen(): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const { runCommand } = useBudgetCommands();
  const groups = useBudgetQuery(listCategoryGroups);
  const [listId, setListId] = useState('categories');
  const listOptions = [
    { id: 'categories', title: t('Categories') },
    { id: 'groups', title: t('Groups') },
  ];

  function toReorderItem({ id, name, isHidden }: CategoryOrGroup): CategoryReorderItem {
    return { id, name, isHidden, title: isHidden ? t('{{name}} (hidden)', { name }) : name };
  }

  function saveCategoryMove({
    item: { id, name, isHidden },
    heading,
    beforeId,
  }: ReorderMove<CategoryReorderItem>): void {
    if (heading === null) {
      return;
    }
    const result = runCommand({ type: 'moveCategoryOrGroup', name, isHidden }, (change) =>
      moveCategory(change, { id, groupId: heading.id, beforeId }),
    )?.result;
    if (result?.isOk === false) {
      showErrorToast(REJECTION_TEXTS[result.rejection](t));
    }
  }

  function saveGroupMove({ item: { id, name, isHidden }, beforeId }: ReorderMove<CategoryReorderItem>): void {
    runCommand({ type: 'moveCategoryOrGroup', name, isHidden }, (change) =>
      moveCategoryGroup(change, { id, beforeId }),
    );
  }

  return (
    <>
      <View style={[readableWidth, { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }]}>
        <SegmentedControl label={t('List to reorder')} options={listOptions} selectedId={listId} onSelect={setListId} />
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
