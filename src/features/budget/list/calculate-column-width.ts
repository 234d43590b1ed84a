import type { Amount } from '../../../core/foundation/money/amount';

/** The mean width of a digit or separator in the caption type. */
const CHARACTER_WIDTH = 7.4;
/** The width of the widest column heading. */
const HEADING_WIDTH = 60;
/** Three wider columns leave a phone too little room for the names. */
const MAX_CHARACTER_COUNT = 10;

/**
 * Returns the width of the Compact columns at a font scale of 1. It fits the longest of `amounts` that has at most
 * `MAX_CHARACTER_COUNT` characters. A longer amount widens only its own cell.
 */
export function calculateColumnWidth(amounts: readonly Amount[], formatAmount: (amount: Amount) => string): number {
  const fitsColumn = (amount: Amount): boolean => formatAmount(amount).length <= MAX_CHARACTER_COUNT;
  const sortedAmounts = [...amounts].sort((first, second) => first - second);
  const extremes = [sortedAmounts.find(fitsColumn) ?? 0, sortedAmounts.findLast(fitsColumn) ?? 0];
  return Math.max(HEADING_WIDTH, ...extremes.map((amount) => formatAmount(amount).length * CHARACTER_WIDTH));
}
