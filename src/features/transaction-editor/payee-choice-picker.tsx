import type { ReactElement } from 'react';
import { PayeePicker } from '../../components/pickers/payee-picker';
import { hasPayee, toPayeeChoice, type PayeeChoice } from './transaction-form';

interface PayeeChoicePickerProps {
  payee: PayeeChoice;
  accountId: string;
  allowsTransfers: boolean;
  isInflow: boolean;
  onSelect: (payee: PayeeChoice) => void;
  onClose: () => void;
}

/** Chooses an existing payee, a transfer, a new name or no payee. */
export function PayeeChoicePicker({ payee, onSelect, ...pickerProps }: PayeeChoicePickerProps): ReactElement {
  return (
    <PayeePicker
      {...pickerProps}
      selectedId={payee.payeeId ?? undefined}
      onSelect={(payeeId) => onSelect(toPayeeChoice(payeeId))}
      onCreate={(newPayeeName) => onSelect({ payeeId: null, newPayeeName })}
      onClear={hasPayee(payee) ? () => onSelect(toPayeeChoice(null)) : undefined}
    />
  );
}
