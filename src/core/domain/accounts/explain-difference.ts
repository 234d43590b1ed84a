import type { Amount } from '../../foundation/money/amount';
import type { RegisterItem } from '../registers/list-register-transactions';

/**
 * Returns the ids of one or two of `unclearedRows` whose amounts add up to `difference`, or an empty array.
 * `unclearedRows` is newest first. Older rows are preferred, because they are more likely to be on the statement.
 */
export function explainDifference(unclearedRows: readonly RegisterItem[], difference: Amount): string[] {
  if (difference === 0) {
    return [];
  }
  const oldestFirst = [...unclearedRows].reverse();
  const exactRow = oldestFirst.find((row) => row.amount === difference);
  if (exactRow !== undefined) {
    return [exactRow.id];
  }
  const olderIdsByAmount = new Map<Amount, string>();
  for (const { id, amount } of oldestFirst) {
    const complementId = olderIdsByAmount.get(difference - amount);
    if (complementId !== undefined) {
      return [id, complementId];
    }
    olderIdsByAmount.set(amount, olderIdsByAmount.get(amount) ?? id);
  }
  return [];
}
