import { useState, type ReactElement } from 'react';
import type { CategoryMonth } from '../../core/domain/budget/get-budget-month';
import { createCategory } from '../../core/domain/categories/category-commands';
import type { Category, CategoryGroup } from '../../core/domain/categories/list-category-groups';
import { listRecentCategoryIds } from '../../core/domain/transactions/suggest-categories';
import type { Month } from '../../core/foundation/dates/month';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { Sheet } from '../../ui/layout/sheet';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';
import { moveOptionsToTop, OptionList, type PickerOption } from './option-picker';

interface CategoryPickerProps {
  title?: string;
  /** The month whose balances are shown. Defaults to the current month. */
  month?: Month;
  selectedId?: string | null;
  /** The title of an option that selects null. Without it, a category is required. */
  noCategoryTitle?: string;
  /** Lists the income categories first. */
  isInflow?: boolean;
  /** Limits the options. No category can then be created, because it might not pass the filter. */
  filterCategory?: (category: Category) => boolean;
  onSelect: (categoryId: string | null) => void;
  onClose: () => void;
}

/** Lists the recent categories, and then the others by group. A new category's group is chosen in a second step. */
export function CategoryPicker(props: CategoryPickerProps): ReactElement {
  const { title, month, selectedId, filterCategory, onSelect, onClose } = props;
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const { groups } = useBudgetMonth(month);
  const options = useCategoryOptions(props);
  const [newName, setNewName] = useState<string | null>(null);

  function selectCategory(categoryId: string | null): void {
    onSelect(categoryId);
    onClose();
  }

  function createAndSelectCategory(name: string, groupId: string): void {
    const committedChange = runCommand({ type: 'createCategoryOrGroup', name }, (change) =>
      createCategory(change, { name, groupId }),
    );
    if (committedChange !== null) {
      selectCategory(committedChange.result);
    }
  }

  return (
    <Sheet title={newName === null ? (title ?? t('Category')) : t('New Category')} onClose={onClose}>
      {newName === null ? (
        <OptionList
          key="categories"
          options={options}
          selectedId={selectedId}
          onSelect={selectCategory}
          onCreate={filterCategory === undefined ? setNewName : undefined}
        />
      ) : (
        <OptionList
          key="groups"
          options={groups
            .filter(({ isHidden }) => !isHidden)
            .map(({ id, name }) => ({
              id,
              title: name,
              section: t('Choose a group for “{{name}}”', { name: newName }),
            }))}
          onSelect={(groupId) => createAndSelectCategory(newName, groupId)}
        />
      )}
    </Sheet>
  );
}

function useCategoryOptions({
  month,
  selectedId,
  noCategoryTitle,
  isInflow = false,
  filterCategory = () => true,
}: CategoryPickerProps): PickerOption<string | null>[] {
  const t = useTranslator();
  const { groups } = useBudgetMonth(month);
  const recentIds = useBudgetQuery(listRecentCategoryIds);
  const toOptions = (group: CategoryGroup<CategoryMonth>): PickerOption<string>[] =>
    group.categories
      .filter((category) => category.id === selectedId || !(category.isHidden || group.isHidden))
      .filter(filterCategory)
      .map(({ id, name, isIncome, balance }) => ({
        id,
        title: name,
        section: group.name,
        value: !isIncome && <AmountText amount={balance} color={balance < 0 ? 'negative' : 'positive'} />,
      }));
  const leadingGroups = groups.filter(({ isIncome }) => isInflow && isIncome);
  const otherGroups = groups.filter((group) => !leadingGroups.includes(group));
  return [
    ...(noCategoryTitle === undefined ? [] : [{ id: null, title: noCategoryTitle }]),
    ...leadingGroups.flatMap(toOptions),
    ...moveOptionsToTop(otherGroups.flatMap(toOptions), recentIds, t('Recent')),
  ];
}
