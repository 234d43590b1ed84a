import type { ReactElement } from 'react';
import { listAccounts } from '../core/accounts/list-accounts';
import { useBudgetQuery } from '../hooks/use-budget-query';
import { AmountText } from './amount-text';
import { OptionPicker } from './option-picker';

interface AccountPickerProps {
  title?: string;
  selectedId?: string | null;
  excludedId?: string | null;
  onSelect: (accountId: string) => void;
  onClose: () => void;
}

export function AccountPicker({ title = 'Account', excludedId, ...pickerProps }: AccountPickerProps): ReactElement {
  const options = useBudgetQuery(listAccounts)
    .filter((account) => !account.isClosed && account.id !== excludedId)
    .sort((first, second) => Number(first.isOffBudget) - Number(second.isOffBudget))
    .map(({ id, name, isOffBudget, balance }) => ({
      id,
      title: name,
      section: isOffBudget ? 'Off Budget' : 'On Budget',
      value: <AmountText amount={balance} color="textSecondary" />,
    }));
  return <OptionPicker title={title} options={options} {...pickerProps} />;
}
