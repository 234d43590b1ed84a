import { roundAmount, sumAmounts, type Amount } from './amount';

/**
 * Divides `amount` in proportion to `weights`, whose sum must not be 0. The shares add up to `amount` exactly, and all
 * but the last are multiples of `minorUnit`.
 */
export function distributeAmount(amount: Amount, weights: readonly number[], minorUnit: Amount): Amount[] {
  const totalWeight = sumAmounts(weights, (weight) => weight);
  let cumulativeWeight = 0;
  let distributedAmount = 0;
  return weights.map((weight, index) => {
    cumulativeWeight += weight;
    // Rounding the running total, and not each share, keeps the rounding errors from adding up.
    const isLast = index === weights.length - 1;
    const cumulativeAmount = isLast ? amount : roundAmount((amount * cumulativeWeight) / totalWeight, minorUnit);
    const share = cumulativeAmount - distributedAmount;
    distributedAmount = cumulativeAmount;
    return share;
  });
}
