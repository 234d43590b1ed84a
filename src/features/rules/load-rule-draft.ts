import type { Database } from '../../core/database/database';
import type { RuleDraft } from '../../core/rules/rule';
import { findRule } from '../../core/rules/rule-queries';
import { suggestRule } from '../../core/transactions/suggest-rule';
import { findTransaction } from '../../core/transactions/transaction-queries';

/** The route's parameters. A link can repeat one, which makes it an array. */
export interface RuleSource {
  ruleId?: string | string[];
  transactionId?: string | string[];
}

/** The rule that the editor starts with. Null when the rule or the transaction does not exist. */
export function loadRuleDraft(
  database: Database,
  { ruleId, transactionId }: RuleSource,
): (RuleDraft & { isCorrupt?: boolean }) | null {
  if (ruleId !== undefined) {
    return findRule(database, String(ruleId));
  }
  if (transactionId !== undefined) {
    const transaction = findTransaction(database, String(transactionId));
    return transaction && suggestRule(transaction);
  }
  return { stage: 'default', conditionsOp: 'and', conditions: [], actions: [] };
}
