import { createRejection, type Result } from '../errors/result';
import type { Amount } from './amount';
import { isZeroDecimalCurrency } from './currencies';
import { evaluateAmountExpression } from './evaluate-amount-expression';
import { NUMBER_FORMAT_SEPARATORS, type NumberFormat } from './number-format';

export interface AmountTextOptions {
  /** The ISO 4217 code. Empty when the budget has no currency. */
  currencyCode: string;
  numberFormat: NumberFormat;
}

export type AmountTextRejection = 'invalid' | 'ambiguous';

export const THREE_DECIMAL_CURRENCY_CODES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Actual shows these with decimals or does not list them, but their prices are written without a fraction. */
const WHOLE_UNIT_CURRENCY_CODES = ['CLP', 'COP', 'HUF', 'IDR', 'ISK', 'PYG', 'TZS', 'UGX', 'UZS', 'XAF', 'XOF'];

/** No grouping, groups of three, or Indian lakh grouping. All separators of one number are the same. */
export const INTEGER_PART_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

/** Parses `text`, which has digits with the group and decimal separators of any locale. `options` only resolves ambiguous text. */
export function parseNumberText(text: string, options: AmountTextOptions): Result<Amount, AmountTextRejection> {
  const role = getLastSeparatorRole(text, options);
  if (role === 'ambiguous') {
    return createRejection('ambiguous');
  }
  const decimalIndex = role === 'decimal' ? text.search(/[.,]\d+$/) : text.length;
  const integerPart = text.slice(0, decimalIndex);
  if (!INTEGER_PART_PATTERN.test(integerPart)) {
    return createRejection('invalid');
  }
  const evaluation = evaluateAmountExpression(`0${integerPart.replace(/\D/g, '')}.${text.slice(decimalIndex + 1)}`);
  return evaluation.isOk ? evaluation : createRejection('invalid');
}

function getLastSeparatorRole(
  text: string,
  { currencyCode, numberFormat }: AmountTextOptions,
): 'decimal' | 'group' | 'ambiguous' {
  const separator = /([.,])\d+$/.exec(text)?.[1];
  if (separator === undefined || text.indexOf(separator) !== text.lastIndexOf(separator)) {
    return 'group';
  }
  const canBeGroupSeparator = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (!canBeGroupSeparator) {
    return 'decimal';
  }
  if (isZeroDecimalCurrency(currencyCode) || WHOLE_UNIT_CURRENCY_CODES.includes(currencyCode)) {
    return 'group';
  }
  const isBudgetDecimalSeparator = separator === NUMBER_FORMAT_SEPARATORS[numberFormat].decimalSeparator;
  if (THREE_DECIMAL_CURRENCY_CODES.includes(currencyCode)) {
    return isBudgetDecimalSeparator ? 'decimal' : 'ambiguous';
  }
  return isBudgetDecimalSeparator ? 'ambiguous' : 'group';
}
