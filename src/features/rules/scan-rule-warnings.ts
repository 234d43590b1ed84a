import type { Database } from '../../core/storage/database/database';
import type { Rule } from '../../core/domain/rules/rule';
import { findRuleProblem } from '../../core/domain/rules/rule-problems';
import { listRules } from '../../core/domain/rules/rule-queries';
import { yieldToEventLoop } from '../../core/foundation/async/yield-to-event-loop';
import { CORRUPT_RULE_TEXT, PROBLEM_TEXTS } from './rule-labels';

/** Checking a rule compiles its template, which takes about a millisecond without a JIT. */
const CHUNK_RULE_COUNT = 50;

/** The warning of each rule that has a problem, by rule id. */
export async function scanRuleWarnings(database: Database, signal?: AbortSignal): Promise<Map<string, string>> {
  const warnings = new Map<string, string>();
  for (const [index, rule] of listRules(database).entries()) {
    if (index % CHUNK_RULE_COUNT === 0) {
      await yieldToEventLoop(signal);
    }
    const warning = findWarning(rule);
    if (warning !== null) {
      warnings.set(rule.id, warning);
    }
  }
  return warnings;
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
