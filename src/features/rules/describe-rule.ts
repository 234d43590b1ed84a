import { isFormulaAction } from '../../core/domain/rules/compile-action';
import { listSplitIndexes } from '../../core/domain/rules/edit-actions';
import {
  getSplitIndex,
  isValueRange,
  type RuleAction,
  type RuleCondition,
  type RuleDraft,
} from '../../core/domain/rules/rule';
import { isFieldOperator, isRuleField } from '../../core/domain/rules/rule-fields';
import { getConditionDirection, isTextOperator } from './condition-form';
import { FIELD_LABELS, getOperatorLabel } from './rule-labels';
import { describeRow, describeValue, joinSentences, quoteValue, type Sentence, type SentenceFormat } from './sentence';

/** The "If" line, the "Then" line, and one line for each split line. */
export function describeRule({ conditions, conditionsOp, actions }: RuleDraft, format: SentenceFormat): Sentence[] {
  const describeActions = (splitIndex: number): Sentence[] =>
    actions.filter((action) => getSplitIndex(action) === splitIndex).map((action) => describeAction(action, format));
  const splitIndexes = listSplitIndexes(actions);
  const conditionSentences = conditions.map((condition) => describeCondition(condition, format));
  const actionSentences = [...describeActions(0), ...(splitIndexes.length > 0 ? [['split it']] : [])];
  return [
    conditions.length > 0 ? ['If ', ...joinSentences(conditionSentences, conditionsOp)] : ['No conditions'],
    actions.length > 0 ? ['Then ', ...joinSentences(actionSentences, 'and')] : ['No actions'],
    ...splitIndexes.map((splitIndex) => [`Line ${splitIndex}: `, ...joinSentences(describeActions(splitIndex), 'and')]),
  ];
}

export function describeCondition({ field, op, value, options }: RuleCondition, format: SentenceFormat): Sentence {
  if (!isRuleField(field) || !isFieldOperator(field, op)) {
    return [`${field} ${op} `, quoteValue(value)];
  }
  const direction = field === 'amount' ? getConditionDirection({ options }) : 'either';
  const prefix = `${direction === 'either' ? FIELD_LABELS[field] : direction} ${getOperatorLabel(field, op)}`;
  const describeItems = (items: unknown[]): Sentence[] => items.map((item) => [describeValue(field, item, format)]);
  if (op === 'onBudget' || op === 'offBudget') {
    return [prefix];
  }
  if (isTextOperator(op)) {
    return [`${prefix} `, quoteValue(value)];
  }
  if (Array.isArray(value)) {
    return [`${prefix} `, ...joinSentences(describeItems(value.length > 0 ? value : [null]), 'or')];
  }
  const items = isValueRange(value, (bound): bound is unknown => bound !== undefined)
    ? [value.num1, value.num2]
    : [value];
  return [`${prefix} `, ...joinSentences(describeItems(items), 'and')];
}

export function describeAction(action: RuleAction, format: SentenceFormat): Sentence {
  switch (action.op) {
    case 'set':
      return describeSetAction(action, format);
    case 'set-split-amount':
      return describeSplitAmount(action, format);
    case 'prepend-notes':
      return ['add ', quoteValue(action.value), ' before the notes'];
    case 'append-notes':
      return ['add ', quoteValue(action.value), ' after the notes'];
    case 'link-schedule':
      return ['link it to ', describeRow(action.value, 'schedule', format)];
    case 'delete-transaction':
      return [{ text: 'delete the transaction' }];
    default:
      return ['run the unknown action ', quoteValue(action.op)];
  }
}

function describeSetAction(action: RuleAction, format: SentenceFormat): Sentence {
  const { field, value, options } = action;
  if (!isRuleField(field)) {
    return [`set ${field} to `, quoteValue(value)];
  }
  if (isFormulaAction(action)) {
    return [`set ${FIELD_LABELS[field]} with the formula `, quoteValue(options?.formula)];
  }
  if (options?.template) {
    return [`set ${FIELD_LABELS[field]} with the template `, quoteValue(options.template)];
  }
  return [`set ${FIELD_LABELS[field]} to `, describeValue(field, value, format)];
}

function describeSplitAmount({ value, options }: RuleAction, format: SentenceFormat): Sentence {
  switch (options?.method) {
    case 'fixed-amount':
      return ['take ', describeValue('amount', value, format)];
    case 'fixed-percent':
      return ['take ', { text: `${typeof value === 'number' ? value : 0}%` }];
    case 'remainder':
      return ['take ', { text: 'the remainder' }];
    case 'formula':
      return ['take the result of the formula ', quoteValue(options.formula)];
    default:
      return ['take ', { text: 'nothing' }];
  }
}
