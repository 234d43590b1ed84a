import type { ReactElement } from 'react';
import type { Category } from '../../core/domain/categories/list-category-groups';
import type { Month } from '../../core/foundation/dates/month';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';
import { OptionPicker, type PickerOption } from './option-picker';

interface CategoryPickerProps {
  title?: string;
  /** The month whose balances are shown. Defaults to the current month. */
  month?: Month;
  selectedId?: string | null;
  /** The title of an option that selects null. Without it, a category is required. */
  noCategoryTitle?: string;
  /** Limits the options. */
  filterCategory?: (category: Category) => boolean;
  onSelect: (categoryId: string | null) => void;
  onClose: () => void;
}

export function CategoryPicker({
  title,
  month,
  noCategoryTitle,
  filterCategory = () => true,
  ...pickerProps
}: CategoryPickerProps): ReactElement {
  const t = useTranslator();
  const categoryOptions = useBudgetMonth(month).groups.flatMap((group) =>
    group.categories
      .filter((category) => category.id === pickerProps.selectedId || !(category.isHidden || group.isHidden))
      .filter(filterCategory)
      .map(({ id, name, isIncome, balance }): PickerOption<string | null> => ({
        id,
        title: name,
        section: group.name,
        value: !isIncome && <AmountText amount={balance} color={balance < 0 ? 'negative' : 'positive'} />,
      })),
  );
  const options =
    noCategoryTitle === undefined ? categoryOptions : [{ id: null, title: noCategoryTitle }, ...categoryOptions];
  return <OptionPicker title={title ?? t('Category')} options={options} {...pickerProps} />;
}
