import type { Database } from '../../core/storage/database/database';
import { listConflictingRules, toRenamingDraft, type PayeeRenaming } from '../../core/domain/rules/create-rule';
import type { RuleDraft } from '../../core/domain/rules/rule';
import { findRule } from '../../core/domain/rules/rule-queries';
import { runRulesOnDraft } from '../../core/domain/transactions/run-rules-on-draft';
import { suggestPayeeRenaming, suggestRule } from '../../core/domain/transactions/suggest-rule';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';

/** The route's parameters. A link can repeat one, which makes it an array. */
export interface RuleSource {
  ruleId?: string | string[];
  transactionId?: string | string[];
}

export interface InitialRule extends RuleDraft {
  isCorrupt?: boolean;
  /** Offered with a rule that is made from an import. */
  renaming?: PayeeRenaming;
}

/** Returns the rule that the editor starts with. Null when the rule or the transaction does not exist. */
export function loadRuleDraft(database: Database, { ruleId, transactionId }: RuleSource): InitialRule | null {
  if (ruleId !== undefined) {
    return findRule(database, String(ruleId));
  }
  if (transactionId !== undefined) {
    const transaction = findTransaction(database, String(transactionId));
    return transaction && suggestInitialRule(database, transaction);
  }
  return { stage: 'default', conditionsOp: 'and', conditions: [], actions: [] };
}

/** Suggests a rule for `transaction`. For an import without a category or a split, that is the renaming itself. */
function suggestInitialRule(database: Database, transaction: Transaction): InitialRule {
  const rule = suggestRule(transaction);
  const renaming = suggestPayeeRenaming(transaction);
  if (renaming === null) {
    return rule;
  }
  if (rule.actions.length === 0) {
    return toRenamingDraft(renaming);
  }
  return isRenamingNeeded(database, transaction, renaming) ? { ...rule, renaming } : rule;
}

/** Returns whether no rule makes `renaming` yet, or one makes it in the default stage, where it could run too late. */
function isRenamingNeeded(
  database: Database,
  { accountId, date, amount }: Transaction,
  renaming: PayeeRenaming,
): boolean {
  const { importedPayee, payeeId } = renaming;
  const result = runRulesOnDraft(
    database,
    { accountId, date, amount, importedPayee, newPayeeName: importedPayee },
    date,
  );
  const lateRules = listConflictingRules(database, { ...toRenamingDraft(renaming), stage: 'default' });
  return result.payeeId !== payeeId || lateRules.length > 0;
}
