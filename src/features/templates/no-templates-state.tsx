import { useState, type ReactElement } from 'react';
import { isBudgetable } from '../../core/domain/budget/budget-type';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { ListRow } from '../../ui/lists/list-row';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';

interface NoTemplatesStateProps {
  /** Without it, the user chooses a category first. */
  categoryId?: string;
  onAddTemplate: (categoryId: string) => void;
}

/**
 * Offers to add a template. It lists the categories inline, because iOS cannot present the editor while a sheet closes.
 */
export function NoTemplatesState({ categoryId, onAddTemplate }: NoTemplatesStateProps): ReactElement {
  const t = useTranslator();
  const budgetMonth = useBudgetMonth();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  if (isChoosingCategory) {
    const categories = budgetMonth.groups
      .flatMap((group) => (group.isHidden ? [] : group.categories))
      .filter((category) => !category.isHidden && isBudgetable(budgetMonth.budgetType, category));
    return (
      <VirtualList
        data={categories}
        keyExtractor={(category) => category.id}
        ListHeaderComponent={<ListHeading title={t('Choose a category')} />}
        ListEmptyComponent={<EmptyState title={t('No categories yet')} message={t('Add one on the Budget tab.')} />}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => <ListRow title={item.name} onPress={() => onAddTemplate(item.id)} />}
      />
    );
  }
  return (
    <EmptyState
      title={categoryId === undefined ? t('No templates yet') : t('No template yet')}
      message={t('A template says how much a category needs, so a month’s budget fills itself in.')}
      action={{
        label: t('Add Template'),
        onPress: () => (categoryId === undefined ? setIsChoosingCategory(true) : onAddTemplate(categoryId)),
      }}
    />
  );
}
