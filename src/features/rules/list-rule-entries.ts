import type { Database } from '../../core/storage/database/database';
import { rankRules } from '../../core/domain/rules/rank-rules';
import type { Rule, RuleStage } from '../../core/domain/rules/rule';
import { listRules, listScheduleLinks } from '../../core/domain/rules/rule-queries';

const STAGE_HEADINGS: Record<RuleStage, string> = {
  pre: 'Pre · Runs First',
  default: 'Default',
  post: 'Post · Runs Last',
};

export interface RuleEntry {
  rule: Rule;
  heading: string;
}

/** The rules in order of execution, and then those of the schedules that are not completed. */
export function listRuleEntries(database: Database): RuleEntry[] {
  const rules = rankRules(listRules(database));
  const linksByRuleId = new Map(listScheduleLinks(database).map((link) => [link.ruleId, link]));
  const ordinaryRules = rules.filter((rule) => !linksByRuleId.has(rule.id));
  const scheduleRules = rules.filter((rule) => linksByRuleId.get(rule.id)?.isCompleted === 0);
  return [
    ...ordinaryRules.map((rule) => ({ rule, heading: STAGE_HEADINGS[rule.stage] })),
    ...scheduleRules.map((rule) => ({ rule, heading: 'From Schedules' })),
  ];
}
