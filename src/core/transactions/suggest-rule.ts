import { createSplitAmountAction } from '../rules/edit-actions';
import type { RuleAction, RuleCondition, RuleDraft } from '../rules/rule';
import type { Transaction } from './transaction';

/** A rule that gives later transactions like this one its payee, and its category or split. */
export function suggestRule(transaction: Transaction): RuleDraft {
  const { importedPayee, amount, children } = transaction;
  const payeeId = transaction.payeeId ?? children[0]?.payeeId ?? null;
  const conditions: RuleCondition[] = [];
  if (importedPayee) {
    conditions.push({ field: 'imported_payee', op: 'is', value: importedPayee });
  } else if (payeeId !== null) {
    conditions.push({ field: 'payee', op: 'is', value: payeeId });
  }
  // A split's fixed amounts suit only a similar total.
  if (children.length > 0 || conditions.length === 0) {
    const options = amount > 0 ? { inflow: true } : { outflow: true };
    conditions.push({ field: 'amount', op: 'isapprox', value: Math.abs(amount), options });
  }

  const actions = [
    ...listSetActions(0, { payee: importedPayee ? payeeId : null, category: transaction.categoryId }),
    ...children.flatMap((line, index) => [
      index === children.length - 1
        ? createSplitAmountAction(index + 1, 'remainder', null)
        : createSplitAmountAction(index + 1, 'fixed-amount', line.amount),
      // A line inherits the previous line's payee, so only a different payee needs an action.
      ...listSetActions(index + 1, {
        payee: line.payeeId === (children[index - 1]?.payeeId ?? payeeId) ? null : line.payeeId,
        category: line.categoryId,
      }),
    ]),
  ];
  return { stage: 'default', conditionsOp: 'and', conditions, actions };
}

function listSetActions(splitIndex: number, values: Record<'payee' | 'category', string | null>): RuleAction[] {
  return Object.entries(values)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => ({ op: 'set', field, value, options: { splitIndex } }));
}
