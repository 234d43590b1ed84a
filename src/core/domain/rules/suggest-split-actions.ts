import type { Amount } from '../../foundation/money/amount';
import { createSplitAmountAction } from './edit-actions';
import type { RuleAction } from './rule';

interface SplitLine {
  amount: Amount;
  payeeId: string | null;
  categoryId: string | null;
}

/**
 * Returns the actions that split a transaction of `parentPayeeId` into `lines`. The last line takes the remainder, so any
 * amount balances.
 */
export function suggestSplitActions(lines: readonly SplitLine[], parentPayeeId: string | null): RuleAction[] {
  return lines.flatMap(({ amount, payeeId, categoryId }, index) => {
    const splitIndex = index + 1;
    const actions = [
      splitIndex === lines.length
        ? createSplitAmountAction(splitIndex, 'remainder', null)
        : createSplitAmountAction(splitIndex, 'fixed-amount', amount),
    ];
    // A line starts with the previous line's payee, so a line without one has to clear it.
    const inheritedPayeeId = index === 0 ? parentPayeeId : lines[index - 1]?.payeeId;
    if (payeeId !== inheritedPayeeId) {
      actions.push({ op: 'set', field: 'payee', value: payeeId, options: { splitIndex } });
    }
    if (categoryId !== null) {
      actions.push({ op: 'set', field: 'category', value: categoryId, options: { splitIndex } });
    }
    return actions;
  });
}
