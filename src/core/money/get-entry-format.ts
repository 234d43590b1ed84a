import { AMOUNT_SCALE, type Amount } from './amount';
import type { AmountInput } from './amount-input';
import type { MoneyFormat } from './format-money';

/** The format of an `amount` that results from `input`. What the user types is shown in full, whatever is hidden. */
export function getEntryFormat(moneyFormat: MoneyFormat, input: AmountInput, amount: Amount): MoneyFormat {
  return {
    ...moneyFormat,
    isHidden: moneyFormat.isHidden && input.isPrefilled,
    isFractionHidden: moneyFormat.isFractionHidden && amount % AMOUNT_SCALE === 0,
  };
}
