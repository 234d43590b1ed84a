import { useState, type ReactElement } from 'react';
import { CategoryPicker } from '../../../components/pickers/category-picker';
import {
  deleteCategoryOrGroup,
  isTransferTarget,
  type DeletionResult,
} from '../../../core/domain/budget/delete-categories';
import {
  findCategory,
  isCategoryGroup,
  listCategoryGroups,
  type CategoryOrGroup,
} from '../../../core/domain/categories/list-category-groups';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/elements/text';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Sheet } from '../../../ui/layout/sheet';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';

interface DeleteWithTransferSheetProps {
  item: CategoryOrGroup;
  onClose: () => void;
}

export function DeleteWithTransferSheet({ item, onClose }: DeleteWithTransferSheetProps): ReactElement {
  const t = useTranslator();
  const deleteItem = useDeletion(item);
  const [transferId, setTransferId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const target = findCategory(useBudgetQuery(listCategoryGroups), transferId);
  const deletedCategories = isCategoryGroup(item) ? item.categories : [item];

  return (
    <Sheet title={isCategoryGroup(item) ? t('Delete Group') : t('Delete Category')} onClose={onClose}>
      <ScrollScreen>
        <Text>
          {t('{{name}} is in use. Choose the category that takes over its transactions and budgeted amounts.', {
            name: item.name,
          })}
        </Text>
        <Section footer={t('This also changes past months. To keep them as they are, hide it instead.')}>
          <ListRow title={t('Transfer To')} value={target?.name ?? t('Choose')} onPress={() => setIsPickerOpen(true)} />
        </Section>
        <Button
          variant="destructive"
          label={t('Delete {{name}}', { name: item.name })}
          isDisabled={target === null}
          onPress={() => deleteItem(transferId)?.isOk && onClose()}
        />
      </ScrollScreen>
      {isPickerOpen && (
        <CategoryPicker
          title={t('Transfer To')}
          selectedId={transferId}
          filterCategory={(category) => isTransferTarget(category, deletedCategories)}
          onSelect={setTransferId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

/** Returns a function that deletes the category or group with Undo. Its result is undefined when the command failed. */
export function useDeletion(item: CategoryOrGroup): (transferId: string | null) => DeletionResult | undefined {
  const { runUndoableCommand } = useBudgetCommands();
  return (transferId) =>
    runUndoableCommand({ type: 'deleteCategoryOrGroup', name: item.name }, (change) =>
      deleteCategoryOrGroup(change, item, transferId),
    )?.result;
}
