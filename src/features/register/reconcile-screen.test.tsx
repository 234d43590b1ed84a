import { screen, waitFor } from '@testing-library/react-native';
import {
  insertAccount,
  insertPayee,
  insertTransaction,
  readAccount,
  setPreferences,
} from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';
import { createAmountInput } from '../../core/foundation/money/amount-input';
import { applyStatementKey } from './reconcile-screen';

const MODE = { isCentsFirst: false, minorUnit: 1, isHidden: false };

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const readTransaction = (id) => findTransaction(budget.database, id);

function insertPurchase(payeeName, fields = {}) {
  return insertTransaction(budget, { payeeId: insertPayee(budget, { name: payeeName }), ...fields });
}

describe('reconciling', () => {
  async function renderReconcile(clearedBalance) {
    const clearedId = insertPurchase('Opening', { amount: clearedBalance, isCleared: true });
    await renderApp(budget, `/reconcile?accountId=${accountId}`);
    return clearedId;
  }

  it("keeps the sign of a card's debt", async () => {
    await renderReconcile(-10000);

    await pressKeys('110');

    expect(screen.getByLabelText('Difference, −10.00')).toBeOnTheScreen();
  });

  it('takes the balance of the last bank sync', async () => {
    runCommand(budget, (change) =>
      change.updateRow('accounts', accountId, { account_id: 'ACT-1', balance_current: 9000 }),
    );
    await renderReconcile(10000);

    await pressButton(/^Use Last Bank Balance/);

    expect(screen.getByLabelText('Difference, −10.00')).toBeOnTheScreen();
  });

  it('clears the two transactions that explain the difference', async () => {
    insertPurchase('Deli', { amount: -650 });
    insertPurchase('Florist', { amount: -1200 });
    insertPurchase('Market', { amount: -350 });
    await renderReconcile(10000);
    await pressKeys('90');

    await pressButton('Clear Both');

    expect(readAccount(budget, accountId).clearedBalance).toBe(9000);
  });

  it('adds one adjustment after a double tap', async () => {
    await renderReconcile(10000);
    await pressKeys('99');
    await pressButton('Done');

    await pressButtonTwice('Add Adjustment');

    expect(readAccount(budget, accountId).clearedBalance).toBe(9900);
  });

  it('locks the prefilled balance without an adjustment when decimals are hidden', async () => {
    setPreferences(budget, { hideFraction: 'true' });
    const clearedId = await renderReconcile(64037);

    await pressButton('Lock Transactions');

    await waitFor(() => expect(readTransaction(clearedId).isReconciled).toBe(true));
  });

  it('shows a difference of cents when decimals are hidden', async () => {
    setPreferences(budget, { hideFraction: 'true' });
    await renderReconcile(64037);

    await pressKeys('640');

    expect(screen.getByLabelText('Difference, −0.37')).toBeOnTheScreen();
  });
});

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
