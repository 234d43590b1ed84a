import type { Rule } from '../../core/domain/rules/rule';
import { findRuleWarning } from '../../core/domain/rules/rule-warnings';
import { listRules } from '../../core/domain/rules/rule-queries';
import { yieldToEventLoop } from '../../core/foundation/async/yield-to-event-loop';
import type { Database } from '../../core/storage/database/database';
import type { RuleListWarning } from '../../components/rules/rule-labels';

/** Checking a rule compiles its template, which takes about a millisecond without a JIT. */
const CHUNK_RULE_COUNT = 50;

/** Returns the warning of each rule that has one, by rule id. */
export async function scanRuleWarnings(
  database: Database,
  signal?: AbortSignal,
): Promise<Map<string, RuleListWarning>> {
  const warnings = new Map<string, RuleListWarning>();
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

function findWarning(rule: Rule): RuleListWarning | null {
  if (rule.isCorrupt) {
    return 'corrupt';
  }
  if (rule.conditions.length === 0) {
    return 'noConditions';
  }
  return findRuleWarning(rule);
}
