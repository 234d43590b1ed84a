import { compileAction, isFormulaAction } from './compile-action';
import { compileCondition } from './compile-condition';
import { compileTemplate } from './compile-template';
import { parsePattern } from './compile-text-test';
import type { RuleAction, RuleCondition, RuleDraft } from './rule';

/** From most to least serious. The first three make the engine skip the whole rule. */
const RULE_PROBLEMS = [
  'invalidCondition',
  'invalidAction',
  'invalidTemplate',
  'invalidPattern',
  'splitFormula',
  'formula',
] as const;

export type RuleProblem = (typeof RULE_PROBLEMS)[number];

/** The most serious problem among the rule's conditions and actions. */
export function findRuleProblem({ conditions, actions }: RuleDraft): RuleProblem | null {
  const problems = [...conditions.map(findConditionProblem), ...actions.map(findActionProblem)];
  return RULE_PROBLEMS.find((problem) => problems.includes(problem)) ?? null;
}

export function findConditionProblem(condition: RuleCondition): RuleProblem | null {
  if (compileCondition(condition) === null) {
    return 'invalidCondition';
  }
  const isPatternValid = condition.op !== 'matches' || parsePattern(String(condition.value).toLowerCase()) !== null;
  return isPatternValid ? null : 'invalidPattern';
}

export function findActionProblem(action: RuleAction): RuleProblem | null {
  if (compileAction(action) === null) {
    return 'invalidAction';
  }
  if (isFormulaAction(action)) {
    return action.op === 'set-split-amount' ? 'splitFormula' : 'formula';
  }
  const template = action.op === 'set' && action.options?.template;
  return template && compileTemplate(template) === null ? 'invalidTemplate' : null;
}
