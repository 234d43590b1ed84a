import type { ConditionOperator, RuleField } from '../../core/domain/rules/rule-fields';
import type { RuleProblem } from '../../core/domain/rules/rule-problems';

export const FIELD_LABELS: Record<RuleField, string> = {
  imported_payee: 'imported payee',
  payee: 'payee',
  payee_name: 'payee name',
  account: 'account',
  account_group: 'account group',
  category: 'category',
  category_group: 'category group',
  notes: 'notes',
  amount: 'amount',
  date: 'date',
  cleared: 'cleared',
  reconciled: 'reconciled',
  transfer: 'transfer',
  parent: 'split',
};

const OPERATOR_LABELS: Record<ConditionOperator, string> = {
  is: 'is',
  isNot: 'is not',
  oneOf: 'is one of',
  notOneOf: 'is none of',
  contains: 'contains',
  doesNotContain: 'does not contain',
  matches: 'matches the pattern',
  hasTags: 'has all of the tags',
  hasAnyTag: 'has any of the tags',
  hasNoneOfTags: 'has none of the tags',
  onBudget: 'is on budget',
  offBudget: 'is off budget',
  isapprox: 'is about',
  isbetween: 'is between',
  gt: 'is more than',
  gte: 'is at least',
  lt: 'is less than',
  lte: 'is at most',
};

const DATE_OPERATOR_LABELS: Partial<Record<ConditionOperator, string>> = {
  isapprox: 'is around',
  gt: 'is after',
  gte: 'is on or after',
  lt: 'is before',
  lte: 'is on or before',
};

export function getOperatorLabel(field: RuleField, operator: ConditionOperator): string {
  return (field === 'date' ? DATE_OPERATOR_LABELS[operator] : undefined) ?? OPERATOR_LABELS[operator];
}

export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

export const PROBLEM_TEXTS: Record<RuleProblem, string> = {
  invalidCondition: 'This rule is skipped: a condition isn’t valid.',
  invalidAction: 'This rule is skipped: an action isn’t valid.',
  invalidTemplate: 'This rule is skipped: a template has an error.',
  invalidPattern: 'The pattern has an error, so it matches nothing.',
  complexTemplate: 'A template is too complex for this phone, which skips this rule when it would take too long.',
  complexPattern: 'The pattern is too complex for this phone. It matches nothing when it would take too long.',
  splitFormula: 'Formulas run only in Actual. This phone skips the split.',
  formula: 'Formulas run only in Actual. This phone skips that action.',
};

export const CORRUPT_RULE_TEXT = 'This rule is skipped: it can’t be read.';
