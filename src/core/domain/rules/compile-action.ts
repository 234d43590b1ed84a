import { isValid } from 'date-fns/isValid';
import { toCalendarDate } from '../../foundation/dates/calendar-date';
import { roundAmount, type Amount } from '../../foundation/money/amount';
import { compileTemplate, type RenderTemplate } from './interpreters/compile-template';
import { isFormulaAction, runFormulaAction } from './formula-action';
import { getFieldChanges } from './get-field-changes';
import { getSplitIndex, type RuleAction } from './rule';
import { isRuleField, RULE_FIELDS, type FieldType, type RuleField } from './rule-fields';
import type { RuleTransaction } from './rule-transaction';
import { MAX_ACTION_TEXT_LENGTH } from '../../foundation/patterns/step-limit';
import { parseTemplateDate } from './interpreters/template-helpers';
import { getTemplateVariables, type ActionContext } from './template-variables';

export const MAX_SPLIT_LINE_COUNT = 100;

/** What Actual stores when a template gives no date. */
const INVALID_TEMPLATE_DATE = '9999-12-31';

/** Returns the changed fields, or null when the action's template fails. */
export type RunAction = (transaction: RuleTransaction, context: ActionContext) => Partial<RuleTransaction> | null;

/** Compiles `action`, or returns null when it is invalid. A template is checked when it first runs. */
export function compileAction(action: RuleAction): RunAction | null {
  const { op, value, options } = action;
  const splitIndex = getSplitIndex(action);
  const text = typeof value === 'string' ? value : '';
  const isSplitIndexValid = Number.isInteger(splitIndex) && splitIndex >= 0 && splitIndex <= MAX_SPLIT_LINE_COUNT;
  if (!isSplitIndexValid || text.length > MAX_ACTION_TEXT_LENGTH) {
    return null;
  }
  switch (op) {
    case 'set':
      return compileSetAction(action);
    case 'set-split-amount':
      if (isFormulaAction(action)) {
        return (line, context) => runFormulaAction('amount', options?.formula ?? '', line, context);
      }
      // The other methods depend on all lines, so `allocateSplitAmounts` applies them.
      return (_line, { lookups }) =>
        options?.method === 'fixed-amount' ? getFieldChanges('amount', value, lookups) : {};
    case 'prepend-notes':
      return ({ notes }) => ({ notes: text + (notes ?? '') });
    case 'append-notes':
      return ({ notes }) => ({ notes: (notes ?? '') + text });
    case 'link-schedule':
      return () => ({ scheduleId: text || null });
    case 'delete-transaction':
      return () => ({ isDeleted: true });
    default:
      return null;
  }
}

function compileSetAction(action: RuleAction): RunAction | null {
  const { field, value, options } = action;
  if (!isRuleField(field) || (field === 'account' && !value)) {
    return null;
  }
  if (isFormulaAction(action)) {
    return (transaction, context) => runFormulaAction(field, options?.formula ?? '', transaction, context);
  }
  if (options?.template) {
    return compileTemplateAction(field, options.template);
  }
  return (_transaction, { lookups }) => getFieldChanges(field, value, lookups);
}

function compileTemplateAction(field: RuleField, source: string): RunAction {
  let renderTemplate: RenderTemplate | undefined;
  return (transaction, context) => {
    renderTemplate ??= compileTemplate(source);
    const output = renderTemplate(getTemplateVariables(transaction, context));
    if (!output.isOk) {
      return null;
    }
    const value = parseOutput(output.value, RULE_FIELDS[field].type, context.lookups.minorUnit);
    return getFieldChanges(field, value, context.lookups);
  };
}

function parseOutput(text: string, type: FieldType, minorUnit: Amount): unknown {
  switch (type) {
    case 'number':
      return roundAmount(parseFloat(text) || 0, minorUnit);
    case 'date': {
      const date = parseTemplateDate(text);
      return isValid(date) ? toCalendarDate(date) : INVALID_TEMPLATE_DATE;
    }
    case 'boolean':
      return text === 'true';
    default:
      return text;
  }
}
