import { getTransferPayeeId, insertAccount } from '../../../../test/support/builders';
import { createSetAction, insertRule } from '../../../../test/support/rule-builders';
import { insertSchedule, readSchedule } from '../../../../test/support/schedule-builders';
import { createTestBudget, TEST_TODAY } from '../../../../test/support/test-budget';
import { addSplitLine, createSplitAmountAction } from '../rules/edit-actions';
import { createRuleRunner } from '../transactions/run-rules-on-draft';
import { findBlockReason } from './find-block-reason';

const FORMULA_ACTION = createSetAction('amount', null, { formula: '=RAND()' });

let budget, closedAccountId;
beforeEach(() => {
  budget = createTestBudget();
  insertAccount(budget);
  closedAccountId = insertAccount(budget, { name: 'Savings', isClosed: true });
});

function findReason(scheduleFields) {
  const schedule = readSchedule(budget, insertSchedule(budget, scheduleFields));
  return findBlockReason(budget.database, schedule, TEST_TODAY, createRuleRunner(budget.database, TEST_TODAY));
}

describe('findBlockReason', () => {
  it.each([
    ['a transfer', (payeeId) => ({ payeeId })],
    [
      'a split line',
      (payeeId) => ({ actions: [...addSplitLine([]), createSetAction('payee', payeeId, { splitIndex: 2 })] }),
    ],
    ['an action that sets the account', () => ({ actions: [createSetAction('account', closedAccountId)] })],
  ])('names the closed account of %s', (_title, createFields) => {
    const fields = createFields(getTransferPayeeId(budget, closedAccountId));

    expect(findReason(fields)).toEqual({ type: 'closedAccount', accountName: 'Savings' });
  });

  it.each([
    ['an unsupported formula', FORMULA_ACTION],
    ['an empty formula for a split line', createSplitAmountAction(1, 'formula', null)],
    ['an unknown action', { op: 'round-up' }],
    ['a template that fails', createSetAction('amount', null, { template: '{{power amount 2}}' })],
  ])('returns skippedAction for %s', (_title, action) => {
    expect(findReason({ actions: [action] })).toEqual({ type: 'skippedAction' });
  });

  it.each([
    [-5000, { type: 'skippedAction' }],
    [-6000, null],
  ])(
    'with an unsupported formula in another rule for -5000, returns for the amount %i %j',
    (amount, expectedReason) => {
      insertRule(budget, { conditions: [{ field: 'amount', op: 'is', value: -5000 }], actions: [FORMULA_ACTION] });

      expect(findReason({ amount })).toEqual(expectedReason);
    },
  );

  it.each([
    [[], { type: 'noAmount' }],
    [[createSetAction('amount', null, { template: '{{sub 0 balance}}' })], null],
  ])('with the amount 0 and the actions %j returns %j', (actions, expectedReason) => {
    expect(findReason({ amount: 0, actions })).toEqual(expectedReason);
  });
});
