import { compileAction } from './compile-action';
import { compileCondition } from './compile-condition';
import { findRuleFormulaRejection, isFormulaAction } from './formula-action';
import { compileTemplate } from './interpreters/compile-template';
import { parsePattern } from './compile-text-test';
import { getSplitIndex, type RuleAction, type RuleCondition, type RuleDraft } from './rule';
import { MAX_STEP_COUNT } from '../../foundation/patterns/step-limit';

/** From most to least serious. The first four make the engine skip the whole rule. */
const RULE_WARNINGS = [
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

export type RuleWarning = (typeof RULE_WARNINGS)[number];

/** Returns the most serious warning among the rule's conditions and actions. */
export function findRuleWarning({ conditions, actions }: RuleDraft): RuleWarning | null {
  const warnings = [...conditions.map(findConditionWarning), ...actions.map(findActionWarning)];
  return RULE_WARNINGS.find((warning) => warnings.includes(warning)) ?? null;
}

export function findConditionWarning(condition: RuleCondition): RuleWarning | null {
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

export function findActionWarning(action: RuleAction): RuleWarning | null {
  if (compileAction(action) === null) {
    return 'invalidAction';
  }
  if (isFormulaAction(action)) {
    const warning = getSplitIndex(action) > 0 ? 'splitFormula' : 'formula';
    return findRuleFormulaRejection(action.options?.formula ?? '') === null ? null : warning;
  }
  const template = action.op === 'set' && action.options?.template;
  return template ? findTemplateWarning(template) : null;
}

function findTemplateWarning(source: string): RuleWarning | null {
  const renderTemplate = compileTemplate(source);
  const emptyOutput = renderTemplate({});
  if (!emptyOutput.isOk && emptyOutput.rejection === 'invalid') {
    return 'invalidTemplate';
  }
  const textNames = ['imported_payee', 'payee_name', 'notes', 'parent_imported_payee', 'parent_notes'];
  const sampleOutput = renderTemplate(Object.fromEntries(textNames.map((name) => [name, SAMPLE_TEXT])));
  return !sampleOutput.isOk && sampleOutput.rejection === 'tooComplex' ? 'complexTemplate' : null;
}
