import type { Amount } from '../../foundation/money/amount';
import { addAction } from '../rules/edit-actions';
import { getSplitIndex, type RuleAction, type RuleCondition } from '../rules/rule';

/** The first condition with one of these operators has the schedule's value. Any other only narrows the rule. */
const OPERATORS_BY_FIELD = {
  payee: ['is'],
  account: ['is'],
  amount: ['is', 'isapprox', 'isbetween'],
  date: ['is', 'isapprox'],
};

type ScheduleField = keyof typeof OPERATORS_BY_FIELD;

/** Undefined keeps a field's condition, and null removes it. */
export type ConditionPatch = Record<ScheduleField, Pick<RuleCondition, 'op' | 'value'> | null | undefined>;

export function findScheduleCondition(
  conditions: readonly RuleCondition[],
  field: ScheduleField,
): RuleCondition | undefined {
  return conditions.find((condition) => condition.field === field && OPERATORS_BY_FIELD[field].includes(condition.op));
}

export function patchConditions(conditions: readonly RuleCondition[], patch: ConditionPatch): RuleCondition[] {
  const result = [...conditions];
  for (const field of Object.keys(patch) as ScheduleField[]) {
    const replacement = patch[field];
    if (replacement !== undefined) {
      const current = findScheduleCondition(result, field);
      const index = current === undefined ? result.length : result.indexOf(current);
      result.splice(index, 1, ...(replacement === null ? [] : [{ field, ...replacement }]));
    }
  }
  return result;
}

/** Returns the category that the rule gives the whole transaction. */
export function findActionCategoryId(actions: readonly RuleAction[]): string | null {
  const value = actions.findLast((action) => isPlainSetAction(action, 'category'))?.value;
  return typeof value === 'string' ? value : null;
}

export function replaceCategoryAction(actions: readonly RuleAction[], categoryId: string | null): RuleAction[] {
  const otherActions = actions.filter((action) => !isPlainSetAction(action, 'category'));
  return categoryId === null
    ? otherActions
    : addAction(otherActions, { op: 'set', field: 'category', value: categoryId });
}

/** Returns whether one of `actions` calculates an amount, or sets one other than 0, for the transaction or a split line. */
export function hasAmountAction(actions: readonly RuleAction[]): boolean {
  return actions.some(
    ({ field, value, options }) =>
      (field === 'amount' || options?.method === 'fixed-amount') &&
      Boolean(value || options?.template || options?.formula),
  );
}

/** Sets `amount` in each plain amount action, which would otherwise override the schedule's amount on posting. */
export function updateAmountActions(actions: readonly RuleAction[], amount: Amount): RuleAction[] {
  return actions.map((action) => (isPlainSetAction(action, 'amount') ? { ...action, value: amount } : action));
}

function isPlainSetAction(action: RuleAction, field: string): boolean {
  const isCalculated = Boolean(action.options?.template || action.options?.formula);
  return action.op === 'set' && action.field === field && getSplitIndex(action) === 0 && !isCalculated;
}
