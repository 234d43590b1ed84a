import { compileActions, type RunActions } from './compile-actions';
import { compileCondition, type ConditionTest } from './compile-condition';
import type { Rule, RuleCondition, RuleDraft } from './rule';

const INDEXED_OPERATORS = ['is', 'isNot', 'oneOf', 'notOneOf'];

export type RuleConditions = Pick<RuleDraft, 'conditions' | 'conditionsOp'>;

export interface CompiledRule {
  id: string;

  /** Tests the transaction as it was before any rule ran. Null when the rule is a candidate for every transaction. */
  isCandidate: ConditionTest | null;

  isMatch: ConditionTest;
  runActions: RunActions;
}

/** Compiles `rule`, or returns null when any condition or action is invalid. */
export function compileRule(rule: Rule): CompiledRule | null {
  const isMatch = compileConditions(rule);
  const runActions = compileActions(rule.actions);
  if (isMatch === null || runActions === null) {
    return null;
  }
  return { id: rule.id, isCandidate: compileCandidateTest(rule.conditions), isMatch, runActions };
}

export function findRequiredPayeeId({ conditions, conditionsOp }: RuleConditions): string | null {
  const payeeId = conditions.find(({ field, op }) => field === 'payee' && op === 'is')?.value;
  return conditionsOp === 'and' && typeof payeeId === 'string' ? payeeId : null;
}

/** Compiles `conditions`, or returns null when any is invalid. A rule without conditions matches nothing. */
export function compileConditions({ conditions, conditionsOp }: RuleConditions): ConditionTest | null {
  const tests = conditions.map(compileCondition);
  if (!tests.every((test) => test !== null)) {
    return null;
  }
  if (tests.length === 0) {
    return () => false;
  }
  return tests.reduce((first, second) =>
    conditionsOp === 'or' ? (input) => first(input) || second(input) : (input) => first(input) && second(input),
  );
}

/**
 * Returns a test of whether Actual considers a rule with `conditions`, or null when it always does.
 * Actual finds candidate rules in two indexes, by payee and by the imported payee's first character. A rule with keys
 * in both is skipped unless one key fits, even when its conditions would match. Equal results need the same omission.
 */
function compileCandidateTest(conditions: readonly RuleCondition[]): ConditionTest | null {
  const payeeIds: unknown[] | null = listIndexKeys(conditions, 'payee');
  const initials = listIndexKeys(conditions, 'imported_payee')?.map((text) => text[0]);
  if (payeeIds === null || initials === undefined) {
    return null;
  }
  return (input) => payeeIds.includes(input.payee) || initials.includes(input.imported_payee[0]);
}

/** Returns the keys of `conditions` in Actual's index of `field`, or null when it lists the rule for every value. */
function listIndexKeys(conditions: readonly RuleCondition[], field: string): string[] | null {
  const condition = conditions.find((candidate) => candidate.field === field);
  if (condition === undefined || !INDEXED_OPERATORS.includes(condition.op)) {
    return null;
  }
  const values: unknown[] = [condition.value].flat();
  const keys = values.map((value) => (typeof value === 'string' ? value.toLowerCase() : ''));
  return keys.includes('') ? null : keys;
}
