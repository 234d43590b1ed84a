import type { PayeeRenaming } from '../rules/create-rule';
import type { RuleAction, RuleCondition, RuleDraft } from '../rules/rule';
import { suggestSplitActions } from '../rules/suggest-split-actions';
import type { Transaction } from './transaction';

/** Returns a rule that gives later transactions of the same payee the category or the split of `transaction`. */
export function suggestRule(transaction: Transaction): RuleDraft {
  const { importedPayee, categoryId, amount, children } = transaction;
  const payeeId = getPayeeId(transaction);
  const conditions: RuleCondition[] = [];
  if (payeeId !== null) {
    conditions.push({ field: 'payee', op: 'is', value: payeeId });
  } else if (importedPayee) {
    conditions.push({ field: 'imported_payee', op: 'is', value: importedPayee });
  }
  // A split's fixed amounts suit only a similar total.
  if (children.length > 0 || conditions.length === 0) {
    const options = amount > 0 ? { inflow: true } : { outflow: true };
    conditions.push({ field: 'amount', op: 'isapprox', value: Math.abs(amount), options });
  }

  const categoryActions: RuleAction[] =
    categoryId === null ? [] : [{ op: 'set', field: 'category', value: categoryId, options: { splitIndex: 0 } }];
  const actions = [...categoryActions, ...suggestSplitActions(children, payeeId)];
  return { stage: 'default', conditionsOp: 'and', conditions, actions };
}

/** Returns the renaming that gives later imports the payee of `transaction`, or null when it is not an import. */
export function suggestPayeeRenaming(transaction: Transaction): PayeeRenaming | null {
  const { importedPayee } = transaction;
  const payeeId = getPayeeId(transaction);
  return importedPayee && payeeId !== null ? { importedPayee, payeeId } : null;
}

function getPayeeId({ payeeId, children }: Transaction): string | null {
  return payeeId ?? children[0]?.payeeId ?? null;
}
