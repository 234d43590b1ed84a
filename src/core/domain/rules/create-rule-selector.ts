import { markActionSkipped } from './compile-actions';
import type { CompiledRule } from './compile-rule';
import type { ConditionInput, FieldValue } from './condition-input';
import type { ScheduleLink } from './rule-queries';

/** The rules to try on a transaction with this schedule and these values, in order of execution. */
export type SelectRules = (scheduleId: string | null, input: ConditionInput) => readonly CompiledRule[];

/** Runs instead of a schedule's own rule when that has a condition or an action that this app cannot compile. */
const INVALID_RULE_SUBSTITUTE: CompiledRule = {
  id: '',
  rank: 0,
  isCandidate: null,
  requiredPayeeId: null,
  requiresImportedPayee: false,
  isMatch: () => true,
  runActions: markActionSkipped,
};

/**
 * A schedule's transaction gets that schedule's rule whatever its conditions say, and no other schedule's rule. Any
 * other transaction gets every rule except those of completed schedules.
 */
export function createRuleSelector(rules: readonly CompiledRule[], links: readonly ScheduleLink[]): SelectRules {
  const linksByRuleId = new Map(links.map((link) => [link.ruleId, link]));
  const ruleIdsByScheduleId = new Map<string | null, string>(links.map((link) => [link.scheduleId, link.ruleId]));
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  const selectActiveRules = indexRules(rules.filter((rule) => !linksByRuleId.get(rule.id)?.isCompleted));
  const selectOrdinaryRules = indexRules(rules.filter((rule) => !linksByRuleId.has(rule.id)));

  return (scheduleId, input) => {
    const ownRuleId = ruleIdsByScheduleId.get(scheduleId);
    if (ownRuleId === undefined) {
      return selectActiveRules(input);
    }
    const ordinaryRules = selectOrdinaryRules(input);
    const ownRule = rulesById.get(ownRuleId) ?? INVALID_RULE_SUBSTITUTE;
    return insertRule(ordinaryRules, { ...ownRule, isMatch: () => true });
  };
}

/** The rules that clean up a bank's text are left out for a transaction that has none. */
function indexRules(rules: readonly CompiledRule[]): (input: ConditionInput) => readonly CompiledRule[] {
  const selectForImported = indexRulesByPayee(rules);
  const selectForEntered = indexRulesByPayee(rules.filter((rule) => !rule.requiresImportedPayee));
  return (input) => (input.imported_payee === '' ? selectForEntered(input.payee) : selectForImported(input.payee));
}

/** Most rules are about one payee, so leaving out those of other payees avoids most of the work. */
function indexRulesByPayee(rules: readonly CompiledRule[]): (payee: FieldValue) => readonly CompiledRule[] {
  const generalRules: CompiledRule[] = [];
  const rulesByPayee = new Map<FieldValue, CompiledRule[]>();
  for (const rule of rules) {
    if (rule.requiredPayeeId === null) {
      generalRules.push(rule);
      rulesByPayee.forEach((payeeRules) => payeeRules.push(rule));
    } else {
      rulesByPayee.set(rule.requiredPayeeId, [...(rulesByPayee.get(rule.requiredPayeeId) ?? generalRules), rule]);
    }
  }
  return (payee) => rulesByPayee.get(payee) ?? generalRules;
}

function insertRule(rules: readonly CompiledRule[], rule: CompiledRule): CompiledRule[] {
  const index = rules.findLastIndex(({ rank }) => rank < rule.rank) + 1;
  return rules.slice(0, index).concat(rule, rules.slice(index));
}
