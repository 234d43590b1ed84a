import { act, screen, waitFor } from '@testing-library/react-native';
import { insertCategory, insertTransaction, readCategoryMonth } from '../../../test/support/builders';
import { insertSharedPurchase, readDebtBalances } from '../../../test/support/debt-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget } from '../../../test/support/test-budget';
import { removeTransaction } from '../../../test/support/transaction-builders';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

let budget;
let purchase;
beforeEach(() => {
  budget = createTestBudget();
  purchase = insertSharedPurchase(budget);
});

describe('DebtListScreen', () => {
  it('records a partial repayment once after a double tap', async () => {
    await renderApp(budget, '/owed-to-me');
    await pressButton('Record Repayment');
    await pressKeys('20');

    await pressButtonTwice('Save');

    expect(readDebtBalances(budget)).toEqual({ Sam: 2250 });
  });

  it('rejects a repayment above the balance', async () => {
    await renderApp(budget, '/owed-to-me');
    await pressButton('Record Repayment');

    await pressKeys('50');

    expect(screen.getByRole('alert')).toHaveTextContent('That’s more than Sam owes.');
  });

  it('closes the repayment form when a sync settles the debt', async () => {
    await renderApp(budget, '/owed-to-me');
    await pressButton('Record Repayment');

    await act(() => removeTransaction(budget, purchase.transactionId));

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('writes the debt off to the chosen category', async () => {
    const categoryId = insertCategory(budget, { name: 'Gifts' });
    await renderApp(budget, '/owed-to-me');

    await pressButton('Write Off');
    await pressButton(/^Gifts/);

    expect(readCategoryMonth(budget, categoryId).spent).toBe(-4250);
  });

  it('shares the request as text', async () => {
    const shareText = jest.fn();
    await renderApp(budget, '/owed-to-me', { shareText });

    await selectMenuItem('Share a request with Sam', 'Share as Text');

    const expectedText = 'Sam, please pay me back 42.50 for:\n01/15/2027 · Noodle House · 42.50';
    await waitFor(() => expect(shareText).toHaveBeenCalledWith(expectedText));
  });

  it('shares nothing under Hide Balances when the confirmation is declined', async () => {
    const shareText = jest.fn();
    const { runtime, services } = await renderApp(budget, '/owed-to-me', { shareText });
    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));
    services.controls.confirmAction.mockResolvedValue(false);

    await selectMenuItem('Share a request with Sam', 'Share as Text');

    expect(shareText).not.toHaveBeenCalled();
  });
});

describe('a matching deposit', () => {
  it.each([
    ['/owed-to-me', 'Use as Repayment'],
    ['/review-uncategorized', 'Repayment from Sam'],
  ])('clears the debt when it is accepted on %s', async (url, buttonName) => {
    insertTransaction(budget, { amount: 4250, date: '2027-01-16' });
    await renderApp(budget, url);

    await pressButton(buttonName);

    expect(readDebtBalances(budget)).toEqual({});
  });
});
