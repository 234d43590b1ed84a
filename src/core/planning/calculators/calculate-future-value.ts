import type { Amount } from '../../foundation/money/amount';

export interface Annuity {
  principal: Amount;
  monthlyRate: number;
  /** Added at the end of each month. Negative for the payment of a loan. */
  monthlyAmount: Amount;
}

/** FV = P(1 + r)^n + A((1 + r)^n − 1) / r, rounded to a whole `Amount`. */
export function calculateFutureValue({ principal, monthlyRate, monthlyAmount }: Annuity, monthCount: number): Amount {
  if (monthlyRate === 0) {
    return principal + monthlyAmount * monthCount;
  }
  // This is (1 + r)^n − 1, without the loss of precision at a small rate.
  const growth = Math.expm1(monthCount * Math.log1p(monthlyRate));
  return Math.round(principal + (principal + monthlyAmount / monthlyRate) * growth);
}

/** The value now and after each of `monthCount` months. */
export function listFutureValues(annuity: Annuity, monthCount: number): Amount[] {
  return Array.from({ length: monthCount + 1 }, (_, monthIndex) => calculateFutureValue(annuity, monthIndex));
}
