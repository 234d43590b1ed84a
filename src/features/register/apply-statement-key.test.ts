import { createAmountInput } from '../../core/foundation/money/amount-input';
import { applyStatementKey } from './apply-statement-key';

const MODE = { isCentsFirst: false, minorUnit: 1, isHidden: false };

describe('applyStatementKey', () => {
  it.each([
    ['a positive cleared balance', '7', { kind: 'checking', balance: 100, clearedBalance: 100 }],
    ['a negative cleared balance', '−7', { kind: 'checking', balance: -100, clearedBalance: -100 }],
    ['charges that are all uncleared', '−7', { kind: 'checking', balance: -100, clearedBalance: 0 }],
    ['an unused credit card', '−7', { kind: 'credit', balance: 0, clearedBalance: 0 }],
    ['an overpaid credit card', '7', { kind: 'credit', balance: 100, clearedBalance: 100 }],
  ])('for %s, turns the first key 7 into "%s"', (_title, expectedExpression, account) => {
    const input = createAmountInput(account.clearedBalance);

    expect(applyStatementKey(input, '7', MODE, account).expression).toBe(expectedExpression);
  });
});
