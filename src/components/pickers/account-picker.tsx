import type { ReactElement } from 'react';
import { getAccountSectionTitle, groupAccounts } from '../../core/domain/accounts/group-accounts';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';
import { OptionPicker } from './option-picker';

interface AccountPickerProps {
  title?: string;
  selectedId?: string | null;
  excludedId?: string | null;
  allowsOffBudget?: boolean;
  onSelect: (accountId: string) => void;
  onClose: () => void;
}

/** Lists the open accounts in the order of the Accounts tab. */
export function AccountPicker({
  title,
  excludedId,
  allowsOffBudget = true,
  ...pickerProps
}: AccountPickerProps): ReactElement {
  const t = useTranslator();
  const sections = groupAccounts(useBudgetQuery(listAccounts), useAccountGroups() ?? []);
  const options = sections.flatMap((section) =>
    section.subsections
      .flatMap((subsection) => subsection.accounts)
      .filter((account) => account.id !== excludedId && (allowsOffBudget || !account.isOffBudget))
      .map(({ id, name, balance }) => ({
        id,
        title: name,
        section: getAccountSectionTitle(t, section),
        value: <AmountText amount={balance} color="textSecondary" />,
      })),
  );
  return <OptionPicker title={title ?? t('Account')} options={options} {...pickerProps} />;
}
