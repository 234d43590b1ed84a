import { AMOUNT_SCALE, type Amount } from './amount';
import { HIDDEN_AMOUNT_TEXT, type MoneyFormat } from './format-money';
import { NUMBER_FORMAT_SEPARATORS } from './number-format';

const SIGNIFICANT_DIGIT_COUNT = 4;

const UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Formats `amount` with few digits for the axis of a chart, such as "12.5K". */
export function formatCompactMoney(amount: Amount, { isHidden, numberFormat }: MoneyFormat): string {
  if (isHidden) {
    return HIDDEN_AMOUNT_TEXT;
  }
  const magnitude = Math.abs(amount) / AMOUNT_SCALE;
  const { size, suffix } = UNITS.find((unit) => magnitude >= unit.size) ?? { size: 1, suffix: '' };
  const digits = String(Number((magnitude / size).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const sign = amount < 0 ? '−' : '';
  return sign + digits.replace('.', NUMBER_FORMAT_SEPARATORS[numberFormat].decimalSeparator) + suffix;
}
