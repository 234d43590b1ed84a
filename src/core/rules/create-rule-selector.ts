import type { CompiledRule } from './compile-rule';
import type { FieldValue } from './condition-input';
import type { ScheduleLink } from './rule-queries';

/** The rules to try on a transaction with this schedule and payee, in order of execution. */
type SelectRules = (scheduleId: string | null, payee: FieldValue) => readonly CompiledRule[];

/**
 * A schedule's transaction gets that schedule's rule whatever its conditions say, and no other schedule's rule. Any
 * other transaction gets every rule except those of completed schedules.
 */
export function createRuleSelector(rules: readonly CompiledRule[], links: readonly ScheduleLink[]): SelectRules {
  const linksByRuleId = new Map(links.map((link) => [link.ruleId, link]));
  const ruleIdsByScheduleId = new Map<string | null, string>(links.map((link) => [link.scheduleId, link.ruleId]));
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  const selectActiveRules = indexRulesByPayee(rules.filter((rule) => !linksByRuleId.get(rule.id)?.isCompleted));
  const selectOrdinaryRules = indexRulesByPayee(rules.filter((rule) => !linksByRuleId.has(rule.id)));

  return (scheduleId, payee) => {
    const ownRuleId = ruleIdsByScheduleId.get(scheduleId);
    if (ownRuleId === undefined) {
      return selectActiveRules(payee);
    }
    const ordinaryRules = selectOrdinaryRules(payee);
    const ownRule = rulesById.get(ownRuleId);
    return ownRule === undefined ? ordinaryRules : insertRule(ordinaryRules, { ...ownRule, isMatch: () => true });
  };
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
