import { AMOUNT_SCALE, type Amount } from './amount';
import type { AmountInput } from './amount-input';
import type { MoneyFormat } from './format-money';

/**
 * Returns the format of an `amount` that results from `input`. It shows every decimal that will be stored, and Hide
 * Balances masks it only when it depends on a prefilled amount.
 */
export function getInputMoneyFormat(moneyFormat: MoneyFormat, input: AmountInput, amount: Amount): MoneyFormat {
  return {
    ...moneyFormat,
    isHidden: moneyFormat.isHidden && input.prefilledAmount !== null,
    isFractionHidden: moneyFormat.isFractionHidden && amount % AMOUNT_SCALE === 0,
  };
}
