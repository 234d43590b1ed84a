import type { RuleAction, RuleCondition } from '../../../src/core/domain/rules/rule';
import type { SeedContext } from '../seed-context';

const PAYEE_CLEANUPS = [
  { op: 'contains', value: 'SQ *PINE', payee: 'Pine Florist' },
  { op: 'matches', value: '^RIVERSIDE (RX|PHARM)', payee: 'Riverside Pharmacy' },
  { op: 'oneOf', value: ['STREAMBOX.COM', 'STRMBX*MONTHLY'], payee: 'StreamBox' },
];

const PAYEE_CATEGORIES = {
  'Pine Florist': 'Gifts',
  'Riverside Pharmacy': 'Health',
  'Oak Street Hardware': 'Household',
  StreamBox: 'Subscriptions',
};

export async function seedFeature({ engine, getId }: SeedContext): Promise<void> {
  async function addRule(
    stage: 'pre' | 'post' | null,
    conditions: RuleCondition[],
    actions: RuleAction[],
  ): Promise<void> {
    const rule = { stage, conditionsOp: 'and', conditions, actions };
    await engine.api.createRule(rule as Parameters<typeof engine.api.createRule>[0]);
  }
  async function matchPayee(name: string): Promise<RuleCondition> {
    return { field: 'payee', op: 'is', value: await getId('payees', name) };
  }
  async function setCategory(name: string, splitIndex = 0): Promise<RuleAction> {
    return { op: 'set', field: 'category', value: await getId('categories', name), options: { splitIndex } };
  }

  for (const { op, value, payee } of PAYEE_CLEANUPS) {
    const payeeId = await getId('payees', payee);
    await addRule('pre', [{ field: 'imported_payee', op, value }], [{ op: 'set', field: 'payee', value: payeeId }]);
  }
  for (const [payee, category] of Object.entries(PAYEE_CATEGORIES)) {
    await addRule(null, [await matchPayee(payee)], [await setCategory(category)]);
  }
  await addRule(
    null,
    [await matchPayee('Bulk Barn Warehouse')],
    [
      { op: 'set-split-amount', value: 70, options: { splitIndex: 1, method: 'fixed-percent' } },
      await setCategory('Groceries', 1),
      { op: 'set-split-amount', value: null, options: { splitIndex: 2, method: 'remainder' } },
      await setCategory('Household', 2),
    ],
  );
  await addRule(
    'post',
    [await matchPayee('Thread & Co'), { field: 'amount', op: 'gt', value: 8000, options: { outflow: true } }],
    [{ op: 'prepend-notes', field: 'notes', value: 'Keep the receipt. ' }],
  );
}
