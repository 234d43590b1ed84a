import type { Database } from '../../storage/database/database';
import type { CalendarDate } from '../../foundation/dates/calendar-date';
import { createRuleEngine } from '../rules/create-rule-engine';
import { createRuleLookups } from '../rules/rule-lookups';
import { toRuleResult, toRuleTransaction, type RuleInput, type RuleResult } from './rule-result';

export type RunRules = (draft: RuleInput) => RuleResult;

/**
 * Runs the budget's rules on a transaction that is not saved yet. It writes nothing, and no rule makes it throw.
 * Rules overwrite fields that `draft` has set, so a caller restores the user's explicit choices. Templates read `today`.
 */
export function runRulesOnDraft(database: Database, draft: RuleInput, today: CalendarDate): RuleResult {
  return createRuleRunner(database, today)(draft);
}

/** Returns `runRulesOnDraft` for a batch, such as an import. The rules are read and compiled once. */
export function createRuleRunner(
  database: Database,
  today: CalendarDate,
  excludedRuleIds: ReadonlySet<string> = new Set(),
): RunRules {
  const lookups = createRuleLookups(database);
  const runRules = createRuleEngine(database, lookups, today, excludedRuleIds);
  return (draft) => {
    const input = toRuleTransaction(draft, lookups);
    return { ...draft, ...toRuleResult(input, runRules(input), lookups) };
  };
}
