import type { ReactElement } from 'react';
import { AmountText } from '../../components/amount-text';
import type { CategoryMonth } from '../../core/budget/get-budget-month';
import { negateAmount } from '../../core/money/amount';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { ListRow } from '../../ui/list-row';

interface CategoryRowProps {
  category: CategoryMonth;
  /** False for income in an envelope budget, which has no budgeted amount. */
  isBudgetable: boolean;
  isSelected: boolean;
  onSelect: (categoryId: string) => void;
}

export function CategoryRow({ category, isBudgetable, isSelected, onSelect }: CategoryRowProps): ReactElement {
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const { id, name, isIncome, budgeted, spent, balance } = category;
  if (!isBudgetable) {
    return (
      <ListRow
        title={name}
        value={<AmountText amount={spent} />}
        aria-label={`${name}, ${describeAmount(spent)} received`}
      />
    );
  }
  const activity = isIncome ? spent : negateAmount(spent);
  const verb = isIncome ? 'Received' : 'Spent';
  return (
    <ListRow
      title={name}
      titleColor={isSelected ? 'accent' : 'text'}
      subtitle={`${verb} ${formatAmount(activity)} of ${formatAmount(budgeted)}`}
      value={<AmountText amount={balance} color={balance < 0 && !isIncome ? 'negative' : 'text'} />}
      accessory={null}
      aria-label={`${name}, ${describeAmount(balance)} available, ${describeAmount(activity)} ${verb.toLowerCase()} of ${describeAmount(budgeted)}`}
      onPress={() => onSelect(id)}
    />
  );
}
