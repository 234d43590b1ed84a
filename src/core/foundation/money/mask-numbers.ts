import { HIDDEN_AMOUNT_TEXT } from './format-money';

/** Digits of any script, with the group and decimal separators of every number format between them. */
const NUMBER_PATTERN = /\p{Nd}+(?:[.,'’\u00a0\u202f\u066b\u066c]\p{Nd}+)*/gu;

/** Replaces each number in `text` with the mask of Hide Balances. In free text, any number can be an amount. */
export function maskNumbers(text: string): string {
  return text.replace(NUMBER_PATTERN, HIDDEN_AMOUNT_TEXT);
}
