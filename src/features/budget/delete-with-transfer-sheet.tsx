import { useState, type ReactElement } from 'react';
import { CategoryPicker } from '../../components/pickers/category-picker';
import {
  findCategory,
  listCategoryGroups,
  type Category,
  type CategoryGroup,
} from '../../core/domain/categories/list-category-groups';
import { isTransferTarget } from '../../core/domain/budget/delete-categories';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';
import { Text } from '../../ui/elements/text';
import { useDeletion } from './use-deletion';

interface DeleteWithTransferSheetProps {
  item: Category | CategoryGroup;
  onClose: () => void;
}

export function DeleteWithTransferSheet({ item, onClose }: DeleteWithTransferSheetProps): ReactElement {
  const deleteItem = useDeletion(item);
  const [transferId, setTransferId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const target = findCategory(useBudgetQuery(listCategoryGroups), transferId);
  const deletedCategories = 'categories' in item ? item.categories : [item];

  return (
    <Sheet title={'categories' in item ? 'Delete Group' : 'Delete Category'} onClose={onClose}>
      <ScrollScreen>
        <Text>{item.name} is in use. Choose the category that takes over its transactions and budgeted amounts.</Text>
        <Section footer="This also changes past months. To keep them as they are, hide it instead.">
          <ListRow title="Transfer To" value={target?.name ?? 'Choose'} onPress={() => setIsPickerOpen(true)} />
        </Section>
        <Button
          variant="destructive"
          label={`Delete ${item.name}`}
          isDisabled={target === null}
          onPress={() => deleteItem(transferId) === 'deleted' && onClose()}
        />
      </ScrollScreen>
      {isPickerOpen && (
        <CategoryPicker
          title="Transfer To"
          selectedId={transferId}
          filterCategory={(category) => isTransferTarget(category, deletedCategories)}
          onSelect={setTransferId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
