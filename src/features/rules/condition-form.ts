import type { PickerOption } from '../../components/pickers/option-picker';
import { compileCondition } from '../../core/domain/rules/compile-condition';
import {
  isFiniteNumber,
  isValueRange,
  type RuleCondition,
  type ConditionDirection,
  getConditionDirection,
} from '../../core/domain/rules/rule';
import {
  isFieldOperator,
  isRuleField,
  RULE_FIELDS,
  type ConditionOperator,
  type RuleField,
  isTextOperator,
} from '../../core/domain/rules/rule-fields';
import { findConditionWarning } from '../../core/domain/rules/rule-warnings';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import { isSupportedByServer } from './is-supported-by-server';
import { getOperatorLabel, FIELD_TITLES, ID_FIELD_TEXTS } from '../../components/rules/rule-labels';
import { findTextLengthError, getDefaultValue, toList, toText, type ValueKind } from './value-kind';

export interface EditableCondition extends RuleCondition {
  field: RuleField;
  op: ConditionOperator;
}

export const NEW_CONDITION: EditableCondition = { field: 'payee', op: 'is' };

/** The fields of Actual's own editor, so that it can show every rule made here. */
const OFFERED_FIELDS: RuleField[] = [
  'payee',
  'imported_payee',
  'amount',
  'notes',
  'account',
  'account_group',
  'category',
  'category_group',
  'date',
];

export function isEditableCondition(condition: RuleCondition): condition is EditableCondition {
  return isRuleField(condition.field) && isFieldOperator(condition.field, condition.op);
}

export function listFieldOptions(
  t: Translator,
  condition: EditableCondition,
  serverVersion: string | undefined,
): PickerOption<RuleField>[] {
  const fields = new Set([
    ...OFFERED_FIELDS.filter((field) => isSupportedByServer({ field, op: 'is' }, serverVersion)),
    condition.field,
  ]);
  return [...fields].map((field) => ({ id: field, title: FIELD_TITLES[field](t) }));
}

export function listOperatorOptions(
  t: Translator,
  { field, op }: EditableCondition,
  serverVersion: string | undefined,
): PickerOption<ConditionOperator>[] {
  const { type, operators } = RULE_FIELDS[field];
  // On an id field a text operator tests the id and not the name, which no user intends.
  const isOffered = (operator: ConditionOperator): boolean =>
    isSupportedByServer({ field, op: operator }, serverVersion) && !(type === 'id' && isTextOperator(operator));
  return operators
    .filter((operator) => operator === op || isOffered(operator))
    .map((operator) => ({ id: operator, title: getOperatorLabel(t, field, operator) }));
}

export function getConditionValueKind({ field, op }: EditableCondition): ValueKind {
  const isList = op === 'oneOf' || op === 'notOneOf';
  if (op === 'onBudget' || op === 'offBudget') {
    return 'none';
  }
  switch (isTextOperator(op) ? 'string' : RULE_FIELDS[field].type) {
    case 'string':
      return isList ? 'textList' : 'text';
    case 'id':
      return isList ? 'idList' : 'id';
    case 'number':
      return op === 'isbetween' ? 'amountRange' : 'amount';
    case 'date':
      return op === 'isbetween' ? 'dateRange' : 'date';
    case 'boolean':
      return 'boolean';
  }
}

export function changeConditionField(
  condition: EditableCondition,
  field: RuleField,
  today: CalendarDate,
): EditableCondition {
  if (field === condition.field) {
    return condition;
  }
  const isText = RULE_FIELDS[field].type === 'string';
  const op = isText ? 'contains' : 'is';
  const shouldKeepText = isText && getConditionValueKind(condition) === 'text';
  const value = shouldKeepText ? condition.value : getDefaultValue(getConditionValueKind({ field, op }), today);
  return { field, op, value, ...(field === 'amount' && { options: { outflow: true } }) };
}

/** Returns `condition` with the operator `op`, and as much of its value as `op` accepts. */
export function changeConditionOperator(
  condition: EditableCondition,
  op: ConditionOperator,
  today: CalendarDate,
): EditableCondition {
  if (op === condition.op) {
    return condition;
  }
  const kind = getConditionValueKind({ ...condition, op });
  const items: unknown[] = [condition.value].flat().filter(Boolean);
  if (kind === 'textList' || kind === 'idList') {
    return { ...condition, op, value: items };
  }
  const isRange = kind === 'amountRange' || kind === 'dateRange';
  const value = isRange ? { num1: condition.value, num2: condition.value } : items[0];
  const canKeepValue = kind !== 'none' && compileCondition({ ...condition, op, value }) !== null;
  return { ...condition, op, value: canKeepValue ? value : getDefaultValue(kind, today) };
}

/** Returns `condition` with `direction`. An outflow or an inflow is compared by magnitude, so it loses its sign. */
export function changeConditionDirection(
  condition: EditableCondition,
  direction: ConditionDirection,
): EditableCondition {
  function convertAmount(amount: Amount): Amount {
    const signedAmount = getConditionDirection(condition) === 'outflow' ? negateAmount(amount) : amount;
    return direction === 'either' ? signedAmount : Math.abs(amount);
  }

  const { value } = condition;
  return {
    ...condition,
    value: isValueRange(value, isFiniteNumber)
      ? { num1: convertAmount(value.num1), num2: convertAmount(value.num2) }
      : convertAmount(isFiniteNumber(value) ? value : 0),
    options: direction === 'either' ? undefined : { [direction]: true },
  };
}

/** Removes the blank lines that typing a list leaves. */
export function normalizeCondition(condition: EditableCondition): EditableCondition {
  return getConditionValueKind(condition) === 'textList'
    ? { ...condition, value: toList(condition.value).filter((item) => toText(item).trim() !== '') }
    : condition;
}

/** Returns the error to show beside the value, or null when the condition can be saved. */
export function findConditionError(t: Translator, condition: EditableCondition): string | null {
  const { field, op, value } = condition;
  const kind = getConditionValueKind(condition);
  const warning = findConditionWarning(condition);
  const idTexts = ID_FIELD_TEXTS.get(field);
  const isIdMissing = (kind === 'id' && value === undefined) || (kind === 'idList' && toList(value).length === 0);
  if (idTexts !== undefined && isIdMissing) {
    return idTexts.missingValueError(t);
  }
  if (warning === 'invalidCondition' || (kind === 'textList' && toList(value).length === 0)) {
    return t('Enter a value.');
  }
  if (warning === 'invalidPattern') {
    return t('This isn’t a valid regular expression.');
  }
  if (warning === 'complexPattern') {
    return t('This pattern could take too long on a phone. Use fewer repeats, such as * and +.');
  }
  if (op.startsWith('has') && !/[^#\s]/.test(toText(value))) {
    return t('Enter a tag, such as #work.');
  }
  return findTextLengthError(t, toText(value));
}
