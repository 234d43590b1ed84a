import { isFormulaAction } from '../../core/domain/rules/formula-action';
import { listSplitIndexes } from '../../core/domain/rules/edit-actions';
import {
  getSplitIndex,
  isValueRange,
  type RuleAction,
  type RuleCondition,
  type RuleDraft,
  getConditionDirection,
  type ValueRange,
} from '../../core/domain/rules/rule';
import {
  isFieldOperator,
  isRuleField,
  isTextOperator,
  type ConditionOperator,
  type RuleField,
} from '../../core/domain/rules/rule-fields';
import type { Translator } from '../../core/foundation/i18n/translator';
import { FIELD_LABELS } from './rule-labels';
import {
  describeValue,
  joinSentences,
  quoteValue,
  type Sentence,
  type SentenceFormat,
  buildSentence,
  type SentenceValue,
} from './sentence';

type ConditionText = (t: Translator, placeholders: { field: string; value: string }) => string;

const CONDITION_TEXTS: Record<ConditionOperator, ConditionText> = {
  is: (t, { field, value }) => t('{{field}} is {{value}}', { field, value }),
  isNot: (t, { field, value }) => t('{{field}} is not {{value}}', { field, value }),
  oneOf: (t, { field, value }) => t('{{field}} is one of {{value}}', { field, value }),
  notOneOf: (t, { field, value }) => t('{{field}} is none of {{value}}', { field, value }),
  contains: (t, { field, value }) => t('{{field}} contains {{value}}', { field, value }),
  doesNotContain: (t, { field, value }) => t('{{field}} does not contain {{value}}', { field, value }),
  matches: (t, { field, value }) => t('{{field}} matches the pattern {{value}}', { field, value }),
  hasTags: (t, { field, value }) => t('{{field}} has all of the tags {{value}}', { field, value }),
  hasAnyTag: (t, { field, value }) => t('{{field}} has any of the tags {{value}}', { field, value }),
  hasNoneOfTags: (t, { field, value }) => t('{{field}} has none of the tags {{value}}', { field, value }),
  onBudget: (t, { field }) => t('{{field}} is on budget', { field }),
  offBudget: (t, { field }) => t('{{field}} is off budget', { field }),
  isapprox: (t, { field, value }) => t('{{field}} is about {{value}}', { field, value }),
  isbetween: (t, { field, value }) => t('{{field}} is between {{value}}', { field, value }),
  gt: (t, { field, value }) => t('{{field}} is more than {{value}}', { field, value }),
  gte: (t, { field, value }) => t('{{field}} is at least {{value}}', { field, value }),
  lt: (t, { field, value }) => t('{{field}} is less than {{value}}', { field, value }),
  lte: (t, { field, value }) => t('{{field}} is at most {{value}}', { field, value }),
};

const DATE_CONDITION_TEXTS: Partial<Record<ConditionOperator, ConditionText>> = {
  isapprox: (t, { field, value }) => t('{{field}} is around {{value}}', { field, value }),
  gt: (t, { field, value }) => t('{{field}} is after {{value}}', { field, value }),
  gte: (t, { field, value }) => t('{{field}} is on or after {{value}}', { field, value }),
  lt: (t, { field, value }) => t('{{field}} is before {{value}}', { field, value }),
  lte: (t, { field, value }) => t('{{field}} is on or before {{value}}', { field, value }),
};

/** Returns the "If" line, the "Then" line, and one line for each split line. */
export function describeRule(
  t: Translator,
  { conditions, conditionsOp, actions }: RuleDraft,
  format: SentenceFormat,
): Sentence[] {
  const describeActions = (splitIndex: number): Sentence[] =>
    actions.filter((action) => getSplitIndex(action) === splitIndex).map((action) => describeAction(t, action, format));
  const splitIndexes = listSplitIndexes(actions);
  const conditionList = joinSentences(
    t,
    conditions.map((condition) => describeCondition(t, condition, format)),
    conditionsOp,
  );
  const splitClauses = splitIndexes.length > 0 ? [[t('split it')]] : [];
  const actionList = joinSentences(t, [...describeActions(0), ...splitClauses], 'and');
  return [
    conditions.length > 0
      ? buildSentence((embed) => t('If {{conditions}}', { conditions: embed(conditionList) }))
      : [t('No conditions')],
    actions.length > 0
      ? buildSentence((embed) => t('Then {{actions}}', { actions: embed(actionList) }))
      : [t('No actions')],
    ...splitIndexes.map((number) => {
      const lineActionList = joinSentences(t, describeActions(number), 'and');
      return buildSentence((embed) => t('Line {{number}}: {{actions}}', { number, actions: embed(lineActionList) }));
    }),
  ];
}

export function describeCondition(t: Translator, condition: RuleCondition, format: SentenceFormat): Sentence {
  const { field, op, value } = condition;
  if (!isRuleField(field) || !isFieldOperator(field, op)) {
    return [`${field} ${op} `, quoteValue(t, value)];
  }
  const subject = getConditionSubject(t, field, condition);
  if (op === 'isbetween' && hasBounds(value)) {
    const min = describeValue(t, field, value.num1, format);
    const max = describeValue(t, field, value.num2, format);
    return buildSentence((embed) =>
      t('{{field}} is between {{min}} and {{max}}', { field: subject, min: embed(min), max: embed(max) }),
    );
  }
  const operand = isTextOperator(op) ? quoteValue(t, value) : describeOperand(t, field, value, format);
  const getText = (field === 'date' ? DATE_CONDITION_TEXTS[op] : undefined) ?? CONDITION_TEXTS[op];
  return buildSentence((embed) => getText(t, { field: subject, value: embed(operand) }));
}

function getConditionSubject(t: Translator, field: RuleField, condition: RuleCondition): string {
  const direction = field === 'amount' ? getConditionDirection(condition) : 'either';
  if (direction === 'either') {
    return FIELD_LABELS[field](t);
  }
  return direction === 'outflow' ? t('outflow') : t('inflow');
}

function hasBounds(value: unknown): value is ValueRange<unknown> {
  return isValueRange(value, (bound): bound is unknown => bound !== undefined);
}

/** Describes `value`, which is a list, a range or a single value. */
function describeOperand(t: Translator, field: RuleField, value: unknown, format: SentenceFormat): Sentence {
  const describeItems = (items: unknown[]): Sentence[] => items.map((item) => [describeValue(t, field, item, format)]);
  if (Array.isArray(value)) {
    return joinSentences(t, describeItems(value.length > 0 ? value : [null]), 'or');
  }
  return joinSentences(t, describeItems(hasBounds(value) ? [value.num1, value.num2] : [value]), 'and');
}

export function describeAction(t: Translator, action: RuleAction, format: SentenceFormat): Sentence {
  const { op, value } = action;
  switch (op) {
    case 'set':
      return describeSetAction(t, action, format);
    case 'set-split-amount':
      return describeSplitAmount(t, action, format);
    case 'prepend-notes':
      return buildSentence((embed) => t('add {{text}} before the notes', { text: embed(quoteValue(t, value)) }));
    case 'append-notes':
      return buildSentence((embed) => t('add {{text}} after the notes', { text: embed(quoteValue(t, value)) }));
    case 'link-schedule':
      return buildSentence((embed) =>
        t('link it to {{schedule}}', { schedule: embed(describeLinkedSchedule(t, value, format)) }),
      );
    case 'delete-transaction':
      return [{ text: t('delete the transaction') }];
    default:
      return buildSentence((embed) => t('run the unknown action {{name}}', { name: embed(quoteValue(t, op)) }));
  }
}

function describeLinkedSchedule(t: Translator, scheduleId: unknown, { names }: SentenceFormat): SentenceValue {
  const name = names.get(scheduleId);
  return name === undefined ? { text: t('a deleted schedule'), isMissing: true } : { text: name || t('its schedule') };
}

function describeSetAction(t: Translator, action: RuleAction, format: SentenceFormat): Sentence {
  const { options } = action;
  const field = isRuleField(action.field) ? FIELD_LABELS[action.field](t) : String(action.field);
  if (isRuleField(action.field) && isFormulaAction(action)) {
    const formula = quoteValue(t, options?.formula);
    return buildSentence((embed) =>
      t('set {{field}} with the formula {{formula}}', { field, formula: embed(formula) }),
    );
  }
  if (isRuleField(action.field) && options?.template) {
    const template = quoteValue(t, options.template);
    return buildSentence((embed) =>
      t('set {{field}} with the template {{template}}', { field, template: embed(template) }),
    );
  }
  const value = isRuleField(action.field)
    ? describeValue(t, action.field, action.value, format)
    : quoteValue(t, action.value);
  return buildSentence((embed) => t('set {{field}} to {{value}}', { field, value: embed(value) }));
}

function describeSplitAmount(t: Translator, { value, options }: RuleAction, format: SentenceFormat): Sentence {
  const describeShare = (share: SentenceValue): Sentence =>
    buildSentence((embed) => t('take {{share}}', { share: embed(share) }));
  switch (options?.method) {
    case 'fixed-amount':
      return describeShare(describeValue(t, 'amount', value, format));
    case 'fixed-percent':
      return describeShare({ text: `${typeof value === 'number' ? value : 0}%` });
    case 'remainder':
      return describeShare({ text: t('the remainder') });
    case 'formula':
      return buildSentence((embed) =>
        t('take the result of the formula {{formula}}', { formula: embed(quoteValue(t, options.formula)) }),
      );
    default:
      return describeShare({ text: t('nothing') });
  }
}
