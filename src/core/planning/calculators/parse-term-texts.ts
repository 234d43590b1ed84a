import { normalizeDigits } from '../../foundation/money/normalize-digits';
import { NUMBER_FORMAT_SEPARATORS, type NumberFormat } from '../../foundation/money/number-format';
import { MAX_PROJECTION_MONTH_COUNT, MAX_RATE_PERCENT } from './account-terms';

/** Accepts a comma or a dot, because the keyboard follows the phone's locale and not the budget's. Null means invalid. */
export function parseRatePercent(text: string): number | null {
  const digits = /^(\d+[.,]?\d*|[.,]\d+) ?%?$/.exec(normalizeDigits(text.trim()))?.[1];
  const ratePercent = digits === undefined ? null : Number(digits.replace(',', '.'));
  return ratePercent !== null && ratePercent <= MAX_RATE_PERCENT ? ratePercent : null;
}

export function formatRatePercent(ratePercent: number, numberFormat: NumberFormat): string {
  return String(ratePercent).replace('.', NUMBER_FORMAT_SEPARATORS[numberFormat].decimalSeparator);
}

/** Null means invalid. */
export function parseMonthCount(text: string): number | null {
  const digits = normalizeDigits(text.trim());
  const monthCount = Number(digits);
  return /^\d+$/.test(digits) && monthCount >= 1 && monthCount <= MAX_PROJECTION_MONTH_COUNT ? monthCount : null;
}
