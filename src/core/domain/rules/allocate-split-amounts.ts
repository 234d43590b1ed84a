import { roundAmount, sumAmounts, type Amount } from '../../foundation/money/amount';
import { getSplitIndex, isFiniteNumber, type RuleAction } from './rule';

const PERCENT_TOLERANCE = 1e-9;

/**
 * Returns the amount of each split line. `fixedAmounts` has one item for each line. Percentages apply to what the fixed
 * amounts leave, and remainder lines share what is left after that.
 */
export function allocateSplitAmounts(
  total: Amount,
  fixedAmounts: readonly Amount[],
  actions: readonly RuleAction[],
  minorUnit: Amount,
): Amount[] {
  const amounts = [...fixedAmounts];
  const getUnallocatedAmount = (): Amount => total - sumAmounts(amounts, (amount) => amount);
  const percentShares = listShares(actions, 'fixed-percent');
  const remainderIndexes = listShares(actions, 'remainder').map((share) => share.lineIndex);

  const base = getUnallocatedAmount();
  const totalPercent = percentShares.reduce((sum, share) => sum + share.percent, 0);
  if (remainderIndexes.length === 0 && Math.abs(totalPercent - 100) < PERCENT_TOLERANCE) {
    // Rounding the running total, and not each share, leaves no unit unallocated.
    let cumulativePercent = 0;
    let allocatedAmount = 0;
    percentShares.forEach(({ lineIndex, percent }, shareIndex) => {
      cumulativePercent += percent;
      const isLast = shareIndex === percentShares.length - 1;
      const cumulativeAmount = isLast ? base : roundAmount((base * cumulativePercent) / 100, minorUnit);
      amounts[lineIndex] = cumulativeAmount - allocatedAmount;
      allocatedAmount = cumulativeAmount;
    });
    return amounts;
  }

  for (const { lineIndex, percent } of percentShares) {
    amounts[lineIndex] = roundAmount(base * (percent / 100), minorUnit);
  }
  if (remainderIndexes.length > 0) {
    const equalShare = roundAmount(getUnallocatedAmount() / remainderIndexes.length, minorUnit);
    for (const lineIndex of remainderIndexes) {
      amounts[lineIndex] = equalShare;
    }
    amounts[Math.max(...remainderIndexes)] = equalShare + getUnallocatedAmount();
  }
  return amounts;
}

function listShares(actions: readonly RuleAction[], method: string): { lineIndex: number; percent: number }[] {
  return actions
    .filter((action) => action.op === 'set-split-amount' && action.options?.method === method)
    .map((action) => ({
      lineIndex: getSplitIndex(action) - 1,
      percent: isFiniteNumber(action.value) ? action.value : 0,
    }));
}
