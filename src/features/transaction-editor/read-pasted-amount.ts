import type { Amount } from '../../core/foundation/money/amount';
import { parseAmountText } from '../../core/foundation/money/parse-amount-text';
import type { AmountTextOptions } from '../../core/foundation/money/parse-number-text';

/** The amount in the clipboard's `text`, or the reason why it cannot be used. */
export function readPastedAmount(text: string, options: AmountTextOptions): { amount: Amount } | { error: string } {
  const result = parseAmountText(text, options);
  if (result.status === 'invalid') {
    return { error: 'There’s no amount on the clipboard.' };
  }
  if (result.status === 'ambiguous') {
    return { error: 'The copied text could be more than one amount.' };
  }
  if (options.currencyCode !== '' && result.currencyCode !== options.currencyCode) {
    return { error: `The copied amount is in ${result.currencyCode}. This budget is in ${options.currencyCode}.` };
  }
  return { amount: result.amount };
}
