import type { Database } from '../database/database';
import type { Flag } from '../database/synced-tables';
import type { CalendarDate } from '../dates/calendar-date';
import { compileRule, type CompiledRule } from './compile-rule';
import { toConditionInput } from './condition-input';
import { rankRules } from './rank-rules';
import type { RuleLookups } from './rule-lookups';
import { listRules } from './rule-queries';
import type { RuleTransaction } from './rule-transaction';

interface ScheduleLink {
  scheduleId: string;
  ruleId: string;
  isCompleted: Flag;
}

const SCHEDULE_LINKS_SQL = `
  SELECT id AS scheduleId, rule AS ruleId, completed = 1 AND tombstone = 0 AS isCompleted
  FROM schedules WHERE rule IS NOT NULL`;

/** Compiles the budget's valid rules, and returns a function that runs them on one transaction. It writes nothing. */
export function createRuleEngine(
  database: Database,
  lookups: RuleLookups,
  today: CalendarDate,
): (transaction: RuleTransaction) => RuleTransaction {
  const rules = rankRules(listRules(database)).flatMap((rule) => compileRule(rule) ?? []);
  const selectRules = createRuleSelector(rules, database.selectRows<ScheduleLink>(SCHEDULE_LINKS_SQL));

  return (original) => {
    const context = { database, lookups, today, original };
    const originalInput = toConditionInput(original, lookups);
    let transaction = original;
    let input = originalInput;
    for (const rule of selectRules(original.scheduleId)) {
      if (rule.isMatch(input) && (rule.isCandidate?.(originalInput) ?? true)) {
        transaction = rule.runActions(transaction, context);
        input = toConditionInput(transaction, lookups, original.accountId);
      }
    }
    return transaction;
  };
}

/**
 * A schedule's transaction gets that schedule's rule whatever its conditions say, and no other schedule's rule. Any
 * other transaction gets every rule except those of completed schedules.
 */
function createRuleSelector(
  rules: readonly CompiledRule[],
  links: readonly ScheduleLink[],
): (scheduleId: string | null) => CompiledRule[] {
  const linksByRuleId = new Map(links.map((link) => [link.ruleId, link]));
  const ruleIdsByScheduleId = new Map<string | null, string>(links.map((link) => [link.scheduleId, link.ruleId]));
  const activeRules = rules.filter((rule) => !linksByRuleId.get(rule.id)?.isCompleted);
  return (scheduleId) => {
    const ownRuleId = ruleIdsByScheduleId.get(scheduleId);
    if (ownRuleId === undefined) {
      return activeRules;
    }
    return rules
      .filter((rule) => rule.id === ownRuleId || !linksByRuleId.has(rule.id))
      .map((rule) => (rule.id === ownRuleId ? { ...rule, isMatch: () => true } : rule));
  };
}
