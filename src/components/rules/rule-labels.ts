import type { ConditionOperator, RuleField } from '../../core/domain/rules/rule-fields';
import type { RuleWarning } from '../../core/domain/rules/rule-warnings';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';

/** The name of each field as the title of a row. */
export const FIELD_TITLES: Record<RuleField, LazyText> = {
  imported_payee: (t) => t('Imported payee'),
  payee: (t) => t('Payee'),
  payee_name: (t) => t('Payee name'),
  account: (t) => t('Account'),
  account_group: (t) => t('Account group'),
  category: (t) => t('Category'),
  category_group: (t) => t('Category group'),
  notes: (t) => t('Notes'),
  amount: (t) => t('Amount'),
  date: (t) => t('Date'),
  cleared: (t) => t('Cleared'),
  reconciled: (t) => t('Reconciled'),
  transfer: (t) => t('Transfer'),
  parent: (t) => t('Split'),
};

/** The name of each field inside a sentence. */
export const FIELD_LABELS: Record<RuleField, LazyText> = {
  imported_payee: (t) => t('imported payee'),
  payee: (t) => t('payee'),
  payee_name: (t) => t('payee name'),
  account: (t) => t('account'),
  account_group: (t) => t('account group'),
  category: (t) => t('category'),
  category_group: (t) => t('category group'),
  notes: (t) => t('notes'),
  amount: (t) => t('amount'),
  date: (t) => t('date'),
  cleared: (t) => t('cleared'),
  reconciled: (t) => t('reconciled'),
  transfer: (t) => t('transfer'),
  parent: (t) => t('split'),
};

interface IdFieldTexts {
  deletedValue: LazyText;
  missingValueError: LazyText;
  addButtonTitle: LazyText;
}

/** The texts of each field whose value is the id of a row. Their articles depend on the noun. */
export const ID_FIELD_TEXTS = new Map<unknown, IdFieldTexts>([
  [
    'payee',
    {
      deletedValue: (t) => t('a deleted payee'),
      missingValueError: (t) => t('Choose the payee.'),
      addButtonTitle: (t) => t('Add Payee'),
    },
  ],
  [
    'account',
    {
      deletedValue: (t) => t('a deleted account'),
      missingValueError: (t) => t('Choose the account.'),
      addButtonTitle: (t) => t('Add Account'),
    },
  ],
  [
    'account_group',
    {
      deletedValue: (t) => t('a deleted account group'),
      missingValueError: (t) => t('Choose the account group.'),
      addButtonTitle: (t) => t('Add Account group'),
    },
  ],
  [
    'category',
    {
      deletedValue: (t) => t('a deleted category'),
      missingValueError: (t) => t('Choose the category.'),
      addButtonTitle: (t) => t('Add Category'),
    },
  ],
  [
    'category_group',
    {
      deletedValue: (t) => t('a deleted category group'),
      missingValueError: (t) => t('Choose the category group.'),
      addButtonTitle: (t) => t('Add Category group'),
    },
  ],
]);

const OPERATOR_LABELS: Record<ConditionOperator, LazyText> = {
  is: (t) => t('is'),
  isNot: (t) => t('is not'),
  oneOf: (t) => t('is one of'),
  notOneOf: (t) => t('is none of'),
  contains: (t) => t('contains'),
  doesNotContain: (t) => t('does not contain'),
  matches: (t) => t('matches the pattern'),
  hasTags: (t) => t('has all of the tags'),
  hasAnyTag: (t) => t('has any of the tags'),
  hasNoneOfTags: (t) => t('has none of the tags'),
  onBudget: (t) => t('is on budget'),
  offBudget: (t) => t('is off budget'),
  isapprox: (t) => t('is about'),
  isbetween: (t) => t('is between'),
  gt: (t) => t('is more than'),
  gte: (t) => t('is at least'),
  lt: (t) => t('is less than'),
  lte: (t) => t('is at most'),
};

const DATE_OPERATOR_LABELS: Partial<Record<ConditionOperator, LazyText>> = {
  isapprox: (t) => t('is around'),
  gt: (t) => t('is after'),
  gte: (t) => t('is on or after'),
  lt: (t) => t('is before'),
  lte: (t) => t('is on or before'),
};

export function getOperatorLabel(t: Translator, field: RuleField, operator: ConditionOperator): string {
  const dateLabel = field === 'date' ? DATE_OPERATOR_LABELS[operator] : undefined;
  return (dateLabel ?? OPERATOR_LABELS[operator])(t);
}

/** The rule list also warns about two states of a whole rule. */
export type RuleListWarning = RuleWarning | 'corrupt' | 'noConditions';

export const WARNING_TEXTS: Record<RuleListWarning, LazyText> = {
  corrupt: (t) => t('This rule is skipped: it can’t be read.'),
  noConditions: (t) => t('This rule is skipped: it has no conditions.'),
  invalidCondition: (t) => t('This rule is skipped: a condition isn’t valid.'),
  invalidAction: (t) => t('This rule is skipped: an action isn’t valid.'),
  invalidTemplate: (t) => t('This rule is skipped: a template has an error.'),
  invalidPattern: (t) => t('The pattern has an error, so it matches nothing.'),
  complexTemplate: (t) =>
    t('A template is too complex for this phone, which skips this rule when it would take too long.'),
  complexPattern: (t) =>
    t('The pattern is too complex for this phone. It matches nothing when it would take too long.'),
  splitFormula: (t) => t('This phone can’t calculate a formula, so it skips the split.'),
  formula: (t) => t('This phone can’t calculate a formula, so it skips that action.'),
};
