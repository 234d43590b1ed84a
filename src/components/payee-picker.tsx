import type { ReactElement } from 'react';
import { listAccounts } from '../core/accounts/list-accounts';
import { listPayees } from '../core/payees/payee-queries';
import { useBudgetQuery } from '../hooks/use-budget-query';
import { OptionPicker } from './option-picker';

interface PayeePickerProps {
  selectedId?: string | null;
  /** The transaction's account, which cannot be its own transfer destination. */
  accountId?: string | null;
  onSelect: (payeeId: string) => void;
  onCreate?: (name: string) => void;
  onClose: () => void;
}

/** Lists the payees, and then the open accounts as transfer destinations. */
export function PayeePicker({ accountId, ...pickerProps }: PayeePickerProps): ReactElement {
  const destinationIds = useBudgetQuery(listAccounts)
    .filter((account) => !account.isClosed && account.id !== accountId)
    .map((account) => account.id);
  const options = useBudgetQuery(listPayees)
    .filter(({ transferAccountId }) => transferAccountId === null || destinationIds.includes(transferAccountId))
    .map(({ id, name, transferAccountId }) => ({
      id,
      title: name,
      section: transferAccountId === null ? 'Payees' : 'Transfer To/From',
    }));
  return <OptionPicker title="Payee" options={options} {...pickerProps} />;
}
