import { isZeroDecimalCurrency } from './currencies';
import { evaluateAmountExpression, type AmountEvaluation } from './evaluate-amount-expression';
import { NUMBER_FORMAT_SEPARATORS, type NumberFormat } from './number-format';

export interface AmountTextOptions {
  /** The ISO 4217 code. Empty when the budget has no currency. */
  currencyCode: string;
  numberFormat: NumberFormat;
}

const THREE_DECIMAL_CURRENCY_CODES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Actual shows these with decimals or does not list them, but their prices are written without a fraction. */
const WHOLE_UNIT_CURRENCY_CODES = ['CLP', 'COP', 'HUF', 'IDR', 'ISK', 'PYG', 'TZS', 'UGX', 'UZS', 'XAF', 'XOF'];

/** No grouping, groups of three, or Indian lakh grouping. All separators of one number are the same. */
const INTEGER_PART_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

/** Parses digits with group and decimal separators of any locale. `options` only resolves ambiguous text. */
export function parseNumberText(text: string, options: AmountTextOptions): AmountEvaluation | { status: 'ambiguous' } {
  const role = getLastSeparatorRole(text, options);
  if (role === 'ambiguous') {
    return { status: 'ambiguous' };
  }
  const decimalIndex = role === 'decimal' ? text.search(/[.,]\d+$/) : text.length;
  const integerPart = text.slice(0, decimalIndex);
  if (!INTEGER_PART_PATTERN.test(integerPart)) {
    return { status: 'invalid', error: 'malformed' };
  }
  return evaluateAmountExpression(`0${integerPart.replace(/\D/g, '')}.${text.slice(decimalIndex + 1)}`);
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
