import type { PickerOption } from '../../components/pickers/option-picker';
import { findRuleFormulaRejection, isFormulaAction } from '../../core/domain/rules/formula-action';
import { getSplitIndex, isFiniteNumber, type RuleAction } from '../../core/domain/rules/rule';
import { findActionWarning } from '../../core/domain/rules/rule-warnings';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import { describeFormulaRejection } from '../../core/foundation/formulas/describe-formula-rejection';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { isSupportedByServer } from './is-supported-by-server';
import { ID_FIELD_TEXTS } from '../../components/rules/rule-labels';
import { findTextLengthError, getDefaultValue, toText, type ValueKind } from './value-kind';

export type ValueSource = 'value' | 'template' | 'formula';

export interface ActionType {
  id: string;
  title: LazyText;
  op: string;
  field?: string;
  valueKind: ValueKind;
  valueLabel?: LazyText;
  /** A template or a formula can give the value. */
  isCalculable?: boolean;
  appliesToSplitLine?: boolean;
}

const ACTION_TYPES: ActionType[] = [
  {
    id: 'setCategory',
    title: (t) => t('Set category'),
    op: 'set',
    field: 'category',
    valueKind: 'id',
    valueLabel: (t) => t('Category'),
    appliesToSplitLine: true,
  },
  {
    id: 'setPayee',
    title: (t) => t('Set payee'),
    op: 'set',
    field: 'payee',
    valueKind: 'id',
    valueLabel: (t) => t('Payee'),
    appliesToSplitLine: true,
  },
  {
    id: 'setPayeeByName',
    title: (t) => t('Set payee by name'),
    op: 'set',
    field: 'payee_name',
    valueKind: 'text',
    valueLabel: (t) => t('Name'),
    isCalculable: true,
  },
  {
    id: 'setNotes',
    title: (t) => t('Set notes'),
    op: 'set',
    field: 'notes',
    valueKind: 'text',
    valueLabel: (t) => t('Notes'),
    isCalculable: true,
    appliesToSplitLine: true,
  },
  {
    id: 'prependNotes',
    title: (t) => t('Add before the notes'),
    op: 'prepend-notes',
    field: 'notes',
    valueKind: 'text',
    valueLabel: (t) => t('Text'),
    appliesToSplitLine: true,
  },
  {
    id: 'appendNotes',
    title: (t) => t('Add after the notes'),
    op: 'append-notes',
    field: 'notes',
    valueKind: 'text',
    valueLabel: (t) => t('Text'),
    appliesToSplitLine: true,
  },
  {
    id: 'setCleared',
    title: (t) => t('Set cleared'),
    op: 'set',
    field: 'cleared',
    valueKind: 'boolean',
    valueLabel: (t) => t('Cleared'),
    isCalculable: true,
  },
  {
    id: 'setAccount',
    title: (t) => t('Set account'),
    op: 'set',
    field: 'account',
    valueKind: 'id',
    valueLabel: (t) => t('Account'),
  },
  {
    id: 'setDate',
    title: (t) => t('Set date'),
    op: 'set',
    field: 'date',
    valueKind: 'date',
    valueLabel: (t) => t('Date'),
    isCalculable: true,
  },
  {
    id: 'setAmount',
    title: (t) => t('Set amount'),
    op: 'set',
    field: 'amount',
    valueKind: 'amount',
    valueLabel: (t) => t('Amount'),
    isCalculable: true,
  },
  { id: 'deleteTransaction', title: (t) => t('Delete the transaction'), op: 'delete-transaction', valueKind: 'none' },
];

export function createAction(splitIndex: number): RuleAction {
  return { op: 'set', field: 'category', options: { splitIndex } };
}

export function findActionType({ op, field }: RuleAction): ActionType | undefined {
  return ACTION_TYPES.find((type) => type.op === op && (op !== 'set' || type.field === field));
}

/** Returns whether the editor has a form for `action`. It lists and keeps the other actions. */
export function isEditableAction(action: RuleAction): boolean {
  return action.op === 'set-split-amount' || findActionType(action) !== undefined;
}

/** Returns the action types that `action` can change to on a server of `serverVersion`. */
export function listActionOptions(
  t: Translator,
  action: RuleAction,
  serverVersion: string | undefined,
): PickerOption<string>[] {
  const isOffered = (type: ActionType): boolean =>
    (getSplitIndex(action) === 0 || type.appliesToSplitLine === true) && isSupportedByServer(type, serverVersion);
  return ACTION_TYPES.filter((type) => type === findActionType(action) || isOffered(type)).map(({ id, title }) => ({
    id,
    title: title(t),
  }));
}

export function changeActionType(action: RuleAction, typeId: string, today: CalendarDate): RuleAction {
  const previousType = findActionType(action);
  const type = ACTION_TYPES.find((candidate) => candidate.id === typeId);
  if (type === undefined || type === previousType) {
    return action;
  }
  const shouldKeepText = type.valueKind === 'text' && previousType?.valueKind === 'text';
  const value = shouldKeepText ? action.value : getDefaultValue(type.valueKind, today);
  const { template, formula } = (type.isCalculable && action.options) || {};
  return { op: type.op, field: type.field, value, options: { splitIndex: getSplitIndex(action), template, formula } };
}

/** A formula has precedence over a template, as in Actual. */
export function getValueSource({ options }: RuleAction): ValueSource {
  if (typeof options?.formula === 'string' && (options.formula !== '' || !options.template)) {
    return 'formula';
  }
  return typeof options?.template === 'string' ? 'template' : 'value';
}

export function replaceOptions(action: RuleAction, options: RuleAction['options']): RuleAction {
  return { ...action, options: { ...action.options, ...options } };
}

/** Returns `action` with an empty `source`. An empty fixed value, which Actual can store, gets the default of its type. */
export function changeValueSource(action: RuleAction, source: ValueSource, today: CalendarDate): RuleAction {
  if (source === getValueSource(action)) {
    return action;
  }
  const needsDefault = source === 'value' && (action.value ?? '') === '';
  const value = needsDefault ? getDefaultValue(findActionType(action)?.valueKind ?? 'none', today) : action.value;
  return replaceOptions(
    { ...action, value },
    { template: source === 'template' ? '' : undefined, formula: source === 'formula' ? '=' : undefined },
  );
}

/** Returns the error to show beside the value, or null when the action can be saved. */
export function findActionError(t: Translator, action: RuleAction): string | null {
  const { op, field, value, options } = action;
  const valueKind = findActionType(action)?.valueKind;
  if (op === 'set' ? getValueSource(action) === 'formula' : isFormulaAction(action)) {
    const rejection = findRuleFormulaRejection(options?.formula ?? '');
    return rejection && describeFormulaRejection(t, rejection);
  }
  if (typeof options?.template === 'string') {
    return findTemplateError(t, action, options.template);
  }
  if (options?.method === 'fixed-percent' && !(isFiniteNumber(value) && value > 0 && value <= 100)) {
    return t('Enter a percentage above 0 and up to 100.');
  }
  const idTexts = valueKind === 'id' ? ID_FIELD_TEXTS.get(field) : undefined;
  if (idTexts !== undefined && (value === undefined || (field === 'account' && !value))) {
    return idTexts.missingValueError(t);
  }
  // Setting empty notes clears them. Every other text action would do nothing.
  if (valueKind === 'text' && toText(value).trim() === '' && !(op === 'set' && field === 'notes')) {
    return t('Enter a value.');
  }
  return findTextLengthError(t, toText(value));
}

function findTemplateError(t: Translator, action: RuleAction, template: string): string | null {
  if (template === '') {
    return t('Enter a template.');
  }
  const warning = findActionWarning(action);
  const warningText =
    warning === 'complexTemplate'
      ? t('This template could take too long on a phone, or make too much text.')
      : t('This template has an error. Check its braces, quotes and function names.');
  return findTextLengthError(t, template) ?? (warning && warningText);
}
