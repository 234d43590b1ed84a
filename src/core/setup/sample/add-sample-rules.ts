import type { RuleAction, RuleCondition, RuleDraft } from '../../domain/rules/rule';
import { saveRule } from '../../domain/rules/save-rule';
import type { SampleContext } from './sample-context';

const PAYEE_CLEANUPS = [
  { op: 'contains', value: 'SQ *PINE', payee: 'Pine Florist' },
  { op: 'matches', value: '^RIVERSIDE (RX|PHARM)', payee: 'Riverside Pharmacy' },
  { op: 'oneOf', value: ['STREAMBOX.COM', 'STRMBX*MONTHLY'], payee: 'StreamBox' },
];

const CATEGORIES_BY_PAYEE = {
  'Pine Florist': 'Gifts',
  'Riverside Pharmacy': 'Health',
  'Oak Street Hardware': 'Household',
  StreamBox: 'Subscriptions',
};

export function addSampleRules({ change, getPayeeId, getCategoryId }: SampleContext): void {
  function addRule(stage: RuleDraft['stage'], conditions: RuleCondition[], actions: RuleAction[]): void {
    saveRule(change, { stage, conditionsOp: 'and', conditions, actions });
  }
  function createPayeeCondition(name: string): RuleCondition {
    return { field: 'payee', op: 'is', value: getPayeeId(name) };
  }
  function createCategoryAction(name: string, splitIndex = 0): RuleAction {
    return { op: 'set', field: 'category', value: getCategoryId(name), options: { splitIndex } };
  }

  for (const { op, value, payee } of PAYEE_CLEANUPS) {
    addRule('pre', [{ field: 'imported_payee', op, value }], [{ op: 'set', field: 'payee', value: getPayeeId(payee) }]);
  }
  for (const [payee, category] of Object.entries(CATEGORIES_BY_PAYEE)) {
    addRule('default', [createPayeeCondition(payee)], [createCategoryAction(category)]);
  }
  addRule(
    'default',
    [createPayeeCondition('Bulk Barn Warehouse')],
    [
      { op: 'set-split-amount', value: 70, options: { splitIndex: 1, method: 'fixed-percent' } },
      createCategoryAction('Groceries', 1),
      { op: 'set-split-amount', value: null, options: { splitIndex: 2, method: 'remainder' } },
      createCategoryAction('Household', 2),
    ],
  );
  addRule(
    'post',
    [createPayeeCondition('Thread & Co'), { field: 'amount', op: 'gt', value: 8000, options: { outflow: true } }],
    [{ op: 'prepend-notes', field: 'notes', value: 'Keep the receipt. ' }],
  );
}
