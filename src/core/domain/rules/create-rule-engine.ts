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

  /** Returns the rules for a transaction of `scheduleId`: its own rule always matches, and no other schedule's runs. */
  function listApplicableRules(scheduleId: string | null): CompiledRule[] {
    const scheduleRuleId = links.find((link) => link.scheduleId === scheduleId)?.ruleId;
    if (scheduleRuleId === undefined) {
      return activeRules;
    }
    const applicableRules = rules
      .filter(({ id }) => id === scheduleRuleId || !linksByRuleId.has(id))
      .map((rule) => (rule.id === scheduleRuleId ? { ...rule, isMatch: () => true } : rule));
    const isScheduleRuleValid = applicableRules.some(({ id }) => id === scheduleRuleId);
    return isScheduleRuleValid ? applicableRules : [INVALID_RULE_SUBSTITUTE, ...applicableRules];
  }

  const rulesByScheduleId = new Map<string | null, CompiledRule[]>();

  return (original) => {
    const applicableRules = rulesByScheduleId.get(original.scheduleId) ?? listApplicableRules(original.scheduleId);
    rulesByScheduleId.set(original.scheduleId, applicableRules);
    const context = { database, lookups, today, original };
    const originalInput = toConditionInput(original, lookups);
    let transaction = original;
    let input = originalInput;

    for (const rule of applicableRules) {
      if (rule.isMatch(input) && (rule.isCandidate?.(originalInput) ?? true) && !excludedRuleIds.has(rule.id)) {
        transaction = rule.runActions(transaction, context);
        input = toConditionInput(transaction, lookups, original.accountId);
      }
    }
    return transaction;
  };
}
