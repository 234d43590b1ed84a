import { AppError } from '../errors/app-error';

/** Major units × 100 in every currency, as Actual stores it. An outflow is negative. */
export type Amount = number;

export const AMOUNT_SCALE = 100;

/** The largest magnitude that Actual accepts. */
const MAX_AMOUNT = 2 ** 51 - 1;

export function isValidAmount(amount: number): boolean {
  return Number.isInteger(amount) && Math.abs(amount) <= MAX_AMOUNT;
}

export function assertValidAmount(amount: number): void {
  if (!isValidAmount(amount)) {
    throw new AppError('invalidAmount', `amount must be an integer within ±${MAX_AMOUNT}, received ${amount}`);
  }
}

/** Returns `amount` with the opposite sign. Unlike the unary minus, it never returns -0. */
export function negateAmount(amount: Amount): Amount {
  return 0 - amount;
}

/**
 * Rounds the calculated `amount` to a multiple of `minorUnit`, the currency's smallest amount. As in Actual, a half
 * rounds towards positive infinity. Adding 0 turns the -0 of a small negative number into 0.
 */
export function roundAmount(amount: number, minorUnit: Amount): number {
  return Math.round(amount / minorUnit) * minorUnit + 0;
}

export function sumAmounts<Item>(items: readonly Item[], getAmount: (item: Item) => Amount): Amount {
  let total = 0;
  for (const item of items) {
    total += getAmount(item);
  }
  return total;
}
