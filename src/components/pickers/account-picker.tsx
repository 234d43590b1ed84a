import type { ReactElement } from 'react';
import { groupAccounts } from '../../core/domain/accounts/group-accounts';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { AmountText } from '../amounts/amount-text';
import { OptionPicker } from './option-picker';

interface AccountPickerProps {
  title?: string;
  selectedId?: string | null;
  excludedId?: string | null;
  onSelect: (accountId: string) => void;
  onClose: () => void;
}

/** Lists the open accounts in the order of the Accounts tab. */
export function AccountPicker({ title = 'Account', excludedId, ...pickerProps }: AccountPickerProps): ReactElement {
  const sections = groupAccounts(useBudgetQuery(listAccounts), useAccountGroups() ?? []);
  const options = sections.flatMap((section) =>
    section.subsections
      .flatMap((subsection) => subsection.accounts)
      .filter((account) => account.id !== excludedId)
      .map(({ id, name, balance }) => ({
        id,
        title: name,
        section: section.title,
        value: <AmountText amount={balance} color="textSecondary" />,
      })),
  );
  return <OptionPicker title={title} options={options} {...pickerProps} />;
}
