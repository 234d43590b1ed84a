import type { CalendarDate } from '../../foundation/dates/calendar-date';
import type { Database } from '../../storage/database/database';
import { markActionSkipped } from './compile-actions';
import { compileRule, type CompiledRule } from './compile-rule';
import { toConditionInput } from './condition-input';
import { rankRules } from './rank-rules';
import type { RuleLookups } from './rule-lookups';
import { listRules, listScheduleLinks } from './rule-queries';
import type { RuleTransaction } from './rule-transaction';

/** Runs instead of a schedule's own rule when that has a condition or an action that this app cannot compile. */
const INVALID_RULE_SUBSTITUTE: CompiledRule = {
  id: '',
  isCandidate: null,
  isMatch: () => true,
  runActions: markActionSkipped,
};

/** Returns a function that runs the budget's valid rules, except `excludedRuleIds`, on one transaction. It writes nothing. */
export function createRuleEngine(
  database: Database,
  lookups: RuleLookups,
  today: CalendarDate,
  excludedRuleIds: ReadonlySet<string>,
): (transaction: RuleTransaction) => RuleTransaction {
  const rules = rankRules(listRules(database)).flatMap((rule) => compileRule(rule) ?? []);
  const links = listScheduleLinks(database);
  const linksByRuleId = new Map(links.map((link) => [link.ruleId, link]));
  const activeRules = rules.filter(({ id }) => !linksByRuleId.get(id)?.isCompleted);
  const ruleIdsByScheduleId = new Map<string | null, string>(links.map((link) => [link.scheduleId, link.ruleId]));
  const ordinaryRules: CompiledRule[] = [];
  /** `index` is where the rule ranks among `ordinaryRules`. */
  const scheduleRulesById = new Map<string, { rule: CompiledRule; index: number }>();
  for (const rule of rules) {
    if (linksByRuleId.has(rule.id)) {
      scheduleRulesById.set(rule.id, { rule, index: ordinaryRules.length });
    } else {
      ordinaryRules.push(rule);
    }
  }

  /** Returns the rules for a transaction of `scheduleId`: its own rule always matches, and no other schedule's runs. */
  function listApplicableRules(scheduleId: string | null): CompiledRule[] {
    const scheduleRuleId = ruleIdsByScheduleId.get(scheduleId);
    if (scheduleRuleId === undefined) {
      return activeRules;
    }
    const { rule, index } = scheduleRulesById.get(scheduleRuleId) ?? { rule: INVALID_RULE_SUBSTITUTE, index: 0 };
    return ordinaryRules.slice(0, index).concat({ ...rule, isMatch: () => true }, ordinaryRules.slice(index));
  }

  return (original) => {
    const context = { database, lookups, today, original };
    const originalInput = toConditionInput(original, lookups);
    let transaction = original;
    let input = originalInput;

    for (const rule of listApplicableRules(original.scheduleId)) {
      if (rule.isMatch(input) && (rule.isCandidate?.(originalInput) ?? true) && !excludedRuleIds.has(rule.id)) {
        transaction = rule.runActions(transaction, context);
        input = toConditionInput(transaction, lookups, original.accountId);
      }
    }
    return transaction;
  };
}
