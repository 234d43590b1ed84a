import { HIDDEN_AMOUNT_TEXT } from './format-money';

/** Digits, with the group and decimal separators of every number format between them. */
const NUMBER_PATTERN = /\d+(?:[.,'’\u00a0\u202f]\d+)*/g;

/** Applies Hide Balances to free text, in which any number can be an amount. */
export function maskNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, HIDDEN_AMOUNT_TEXT);
}
