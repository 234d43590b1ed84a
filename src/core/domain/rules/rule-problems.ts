import { compileAction, isFormulaAction } from './compile-action';
import { compileCondition } from './compile-condition';
import { compileTemplate } from './compile-template';
import { parsePattern } from './compile-text-test';
import type { RuleAction, RuleCondition, RuleDraft } from './rule';
import { MAX_STEP_COUNT } from './step-limit';

/** From most to least serious. The first four make the engine skip the whole rule. */
const RULE_PROBLEMS = [
  'invalidCondition',
  'invalidAction',
  'invalidTemplate',
  'complexTemplate',
  'invalidPattern',
  'complexPattern',
  'splitFormula',
  'formula',
] as const;

/** Every printable ASCII character. A rule is flagged when it exceeds the step limit on this text. */
const SAMPLE_TEXT = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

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
  if (condition.op !== 'matches') {
    return null;
  }
  const planSearch = parsePattern(String(condition.value).toLowerCase());
  if (planSearch === null) {
    return 'invalidPattern';
  }
  return planSearch(SAMPLE_TEXT.length).stepCount <= MAX_STEP_COUNT ? null : 'complexPattern';
}

export function findActionProblem(action: RuleAction): RuleProblem | null {
  if (compileAction(action) === null) {
    return 'invalidAction';
  }
  if (isFormulaAction(action)) {
    return action.op === 'set-split-amount' ? 'splitFormula' : 'formula';
  }
  const template = action.op === 'set' && action.options?.template;
  return template ? findTemplateProblem(template) : null;
}

function findTemplateProblem(source: string): RuleProblem | null {
  const renderTemplate = compileTemplate(source);
  if (renderTemplate({}).status === 'invalid') {
    return 'invalidTemplate';
  }
  const textNames = ['imported_payee', 'payee_name', 'notes', 'parent_imported_payee', 'parent_notes'];
  const { status } = renderTemplate(Object.fromEntries(textNames.map((name) => [name, SAMPLE_TEXT])));
  return status === 'tooComplex' ? 'complexTemplate' : null;
}
