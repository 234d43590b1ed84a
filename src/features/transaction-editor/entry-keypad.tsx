import type { ReactElement, ReactNode } from 'react';
import { AmountKeypad } from '../../components/amount-keypad';
import { isEnteringQuantity, type AmountKey } from '../../core/money/amount-input';
import { isZeroDecimalCurrency } from '../../core/money/currencies';
import { CENTS_FIRST_ENTRY } from '../../core/transactions/transaction-settings';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useSetting } from '../../hooks/use-setting';
import { applyFieldKey, type AmountField } from './amount-field';

interface EntryKeypadProps {
  field: AmountField;
  /** Receives a function, so that two keys that are pressed before the next render both count. */
  onEdit: (editField: (field: AmountField) => AmountField) => void;
  children: ReactNode;
}

/** The keypad of an `AmountField`, with decimal or cents-first entry. */
export function EntryKeypad({ field, onEdit, children }: EntryKeypadProps): ReactElement {
  const { currencyCode } = useDisplayPreferences();
  const [prefersCentsFirst] = useSetting(CENTS_FIRST_ENTRY);
  const isCentsFirst = prefersCentsFirst && !isZeroDecimalCurrency(currencyCode);
  const isQuantity = isEnteringQuantity(field.input);

  function handleKeyPress(key: AmountKey): void {
    onEdit((currentField) => applyFieldKey(currentField, key, { isCentsFirst }));
  }

  return (
    <AmountKeypad hasDoubleZeroKey={isCentsFirst && !isQuantity} isQuantity={isQuantity} onKeyPress={handleKeyPress}>
      {children}
    </AmountKeypad>
  );
}
