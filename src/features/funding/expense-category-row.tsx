import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';

interface ExpenseCategoryRowProps {
  title: string;
  selectedId: string;
  onSelect: (categoryId: string) => void;
}

/** A form row that offers the visible expense categories with their current balances. */
export function ExpenseCategoryRow(props: ExpenseCategoryRowProps): ReactElement {
  const options = useBudgetMonth().groups.flatMap((group) =>
    group.categories
      .filter(({ id, isIncome, isHidden }) => !isIncome && (id === props.selectedId || !(isHidden || group.isHidden)))
      .map(({ id, name, balance }) => ({
        id,
        title: name,
        section: group.name,
        value: <AmountText amount={balance} color={balance < 0 ? 'negative' : 'positive'} />,
      })),
  );
  return <ChoiceRow options={options} {...props} />;
}
