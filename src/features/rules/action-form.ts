import type { PickerOption } from '../../components/pickers/option-picker';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { isFormulaAction } from '../../core/domain/rules/compile-action';
import { getSplitIndex, isFiniteNumber, type RuleAction } from '../../core/domain/rules/rule';
import { findActionProblem } from '../../core/domain/rules/rule-problems';
import { isSupportedByServer } from './is-supported-by-server';
import { findTextLengthError, getDefaultValue, toText, type ValueKind } from './value-kind';

export interface ActionType {
  title: string;
  op: string;
  field?: string;
  valueKind: ValueKind;
  valueLabel: string;
  allowsTemplate?: boolean;
  appliesToSplitLine?: boolean;
}

const ACTION_TYPES: ActionType[] = [
  {
    title: 'Set category',
    op: 'set',
    field: 'category',
    valueKind: 'id',
    valueLabel: 'Category',
    appliesToSplitLine: true,
  },
  { title: 'Set payee', op: 'set', field: 'payee', valueKind: 'id', valueLabel: 'Payee', appliesToSplitLine: true },
  {
    title: 'Set payee by name',
    op: 'set',
    field: 'payee_name',
    valueKind: 'text',
    valueLabel: 'Name',
    allowsTemplate: true,
  },
  {
    title: 'Set notes',
    op: 'set',
    field: 'notes',
    valueKind: 'text',
    valueLabel: 'Notes',
    allowsTemplate: true,
    appliesToSplitLine: true,
  },
  {
    title: 'Add before the notes',
    op: 'prepend-notes',
    field: 'notes',
    valueKind: 'text',
    valueLabel: 'Text',
    appliesToSplitLine: true,
  },
  {
    title: 'Add after the notes',
    op: 'append-notes',
    field: 'notes',
    valueKind: 'text',
    valueLabel: 'Text',
    appliesToSplitLine: true,
  },
  {
    title: 'Set cleared',
    op: 'set',
    field: 'cleared',
    valueKind: 'boolean',
    valueLabel: 'Cleared',
    allowsTemplate: true,
  },
  { title: 'Set account', op: 'set', field: 'account', valueKind: 'id', valueLabel: 'Account' },
  { title: 'Set date', op: 'set', field: 'date', valueKind: 'date', valueLabel: 'Date', allowsTemplate: true },
  { title: 'Set amount', op: 'set', field: 'amount', valueKind: 'amount', valueLabel: 'Amount', allowsTemplate: true },
  { title: 'Delete the transaction', op: 'delete-transaction', valueKind: 'none', valueLabel: '' },
];

export function createAction(splitIndex: number): RuleAction {
  return { op: 'set', field: 'category', options: { splitIndex } };
}

export function findActionType({ op, field }: RuleAction): ActionType | undefined {
  return ACTION_TYPES.find((type) => type.op === op && (op !== 'set' || type.field === field));
}

/** The editor lists and keeps the other actions, but has no form for them. */
export function isEditableAction(action: RuleAction): boolean {
  return !isFormulaAction(action) && (action.op === 'set-split-amount' || findActionType(action) !== undefined);
}

/** An option's id is the title of its action type. */
export function listActionOptions(action: RuleAction, serverVersion: string | undefined): PickerOption<string>[] {
  const isOffered = (type: ActionType): boolean =>
    (getSplitIndex(action) === 0 || type.appliesToSplitLine === true) && isSupportedByServer(type, serverVersion);
  return ACTION_TYPES.filter((type) => type === findActionType(action) || isOffered(type)).map(({ title }) => ({
    id: title,
    title,
  }));
}

export function changeActionType(action: RuleAction, title: string, today: CalendarDate): RuleAction {
  const previousType = findActionType(action);
  const type = ACTION_TYPES.find((candidate) => candidate.title === title);
  if (type === undefined || type === previousType) {
    return action;
  }
  const keepsText = type.valueKind === 'text' && previousType?.valueKind === 'text';
  const value = keepsText ? action.value : getDefaultValue(type.valueKind, today);
  const template = type.allowsTemplate ? action.options?.template : undefined;
  return { op: type.op, field: type.field, value, options: { splitIndex: getSplitIndex(action), template } };
}

export function replaceTemplate(action: RuleAction, template: string | undefined): RuleAction {
  return { ...action, options: { ...action.options, template } };
}

/** A template action from Actual can have an empty value, which is not a valid date or amount. */
export function removeTemplate(action: RuleAction, today: CalendarDate): RuleAction {
  const isEmpty = (action.value ?? '') === '';
  const value = isEmpty ? getDefaultValue(findActionType(action)?.valueKind ?? 'none', today) : action.value;
  return replaceTemplate({ ...action, value }, undefined);
}

/** The message to show beside the value, or null when the action can be saved. */
export function findActionError(action: RuleAction): string | null {
  const { op, field, value, options } = action;
  const valueKind = findActionType(action)?.valueKind;
  if (typeof options?.template === 'string') {
    return findTemplateError(action, options.template);
  }
  if (options?.method === 'fixed-percent' && !(isFiniteNumber(value) && value > 0 && value <= 100)) {
    return 'Enter a percentage above 0 and up to 100.';
  }
  if (valueKind === 'id' && (value === undefined || (field === 'account' && !value))) {
    return `Choose the ${field}.`;
  }
  // Setting empty notes clears them. Every other text action would do nothing.
  if (valueKind === 'text' && toText(value).trim() === '' && !(op === 'set' && field === 'notes')) {
    return 'Enter a value.';
  }
  return findTextLengthError(toText(value));
}

function findTemplateError(action: RuleAction, template: string): string | null {
  if (template === '') {
    return 'Enter a template.';
  }
  const problem = findActionProblem(action);
  const problemText =
    problem === 'complexTemplate'
      ? 'This template could take too long on a phone, or make too much text.'
      : 'This template has an error. Check its braces, quotes and function names.';
  return findTextLengthError(template) ?? (problem && problemText);
}
