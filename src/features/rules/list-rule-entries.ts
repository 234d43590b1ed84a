import type { Database } from '../../core/storage/database/database';
import { rankRules } from '../../core/domain/rules/rank-rules';
import type { Rule, RuleStage } from '../../core/domain/rules/rule';
import { listRules, listScheduleLinks } from '../../core/domain/rules/rule-queries';

export interface RuleListItem {
  rule: Rule;
  section: RuleStage | 'schedules';
}

/** Returns the rules in order of execution, and then those of the schedules that are not completed. */
export function listRuleEntries(database: Database): RuleListItem[] {
  const rules = rankRules(listRules(database));
  const linksByRuleId = new Map(listScheduleLinks(database).map((link) => [link.ruleId, link]));
  const ordinaryRules = rules.filter((rule) => !linksByRuleId.has(rule.id));
  const scheduleRules = rules.filter((rule) => linksByRuleId.get(rule.id)?.isCompleted === 0);
  return [
    ...ordinaryRules.map((rule) => ({ rule, section: rule.stage })),
    ...scheduleRules.map((rule) => ({ rule, section: 'schedules' as const })),
  ];
}
