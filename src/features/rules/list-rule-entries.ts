import type { Database } from '../../core/database/database';
import { rankRules } from '../../core/rules/rank-rules';
import type { Rule, RuleStage } from '../../core/rules/rule';
import { findRuleProblem } from '../../core/rules/rule-problems';
import { listRules, listScheduleLinks } from '../../core/rules/rule-queries';
import { CORRUPT_RULE_TEXT, PROBLEM_TEXTS } from './rule-labels';

const STAGE_HEADINGS: Record<RuleStage, string> = {
  pre: 'Pre · Runs First',
  default: 'Default',
  post: 'Post · Runs Last',
};

export interface RuleEntry {
  rule: Rule;
  heading: string;
  warning: string | null;
}

/** The rules in order of execution, and then those of the schedules that are not completed. */
export function listRuleEntries(database: Database): RuleEntry[] {
  const rules = rankRules(listRules(database));
  const linksByRuleId = new Map(listScheduleLinks(database).map((link) => [link.ruleId, link]));
  const ordinaryRules = rules.filter((rule) => !linksByRuleId.has(rule.id));
  const scheduleRules = rules.filter((rule) => linksByRuleId.get(rule.id)?.isCompleted === 0);
  return [
    ...ordinaryRules.map((rule) => ({ rule, heading: STAGE_HEADINGS[rule.stage], warning: findWarning(rule) })),
    ...scheduleRules.map((rule) => ({ rule, heading: 'From Schedules', warning: findWarning(rule) })),
  ];
}

function findWarning(rule: Rule): string | null {
  if (rule.isCorrupt) {
    return CORRUPT_RULE_TEXT;
  }
  if (rule.conditions.length === 0) {
    return 'This rule is skipped: it has no conditions.';
  }
  const problem = findRuleProblem(rule);
  return problem && PROBLEM_TEXTS[problem];
}
