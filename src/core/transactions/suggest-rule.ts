import type { RuleAction, RuleCondition, RuleDraft } from '../rules/rule';
import { suggestSplitActions } from '../rules/suggest-split-actions';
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

  const setActions: RuleAction[] = Object.entries({
    payee: importedPayee ? payeeId : null,
    category: transaction.categoryId,
  })
    .filter(([, value]) => value !== null)
    .map(([field, value]) => ({ op: 'set', field, value, options: { splitIndex: 0 } }));
  const actions = [...setActions, ...suggestSplitActions(children, payeeId)];
  return { stage: 'default', conditionsOp: 'and', conditions, actions };
}
