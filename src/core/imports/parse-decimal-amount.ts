import Fraction from 'fraction.js';
import { isValidAmount, type Amount } from '../foundation/money/amount';

const DECIMAL_PATTERN = /^[+-]?(\d{1,20}(\.\d{1,20})?|\.\d{1,20})$/;

/** Converts a provider's decimal in major units, such as "-12.34". Returns null for any other value. */
export function parseDecimalAmount(decimal: string | number): Amount | null {
  const text = String(decimal).trim();
  if (!DECIMAL_PATTERN.test(text)) {
    return null;
  }
  const amount = new Fraction(text).mul(100).round().valueOf();
  return isValidAmount(amount) ? amount : null;
}

/** Returns whether `currencyCode` is the budget's. A budget without a currency accepts every code. */
export function isBudgetCurrency(currencyCode: string, budgetCurrencyCode: string): boolean {
  return budgetCurrencyCode === '' || currencyCode === budgetCurrencyCode;
}
