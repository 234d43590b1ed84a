import type { Amount } from '../../foundation/money/amount';
import type { RegisterEntry } from '../transactions/list-register-transactions';

/**
 * The ids of one uncleared transaction, or else two, whose amounts add up to `difference`. Empty when there are none.
 * `unclearedEntries` is newest first. Older ones are preferred, because they are more likely to be on the statement.
 */
export function explainDifference(unclearedEntries: readonly RegisterEntry[], difference: Amount): string[] {
  if (difference === 0) {
    return [];
  }
  const oldestFirst = [...unclearedEntries].reverse();
  const exactEntry = oldestFirst.find((entry) => entry.amount === difference);
  if (exactEntry !== undefined) {
    return [exactEntry.id];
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
