import { act, screen } from '@testing-library/react-native';
import { readCategoryMonth } from '../../../test/support/builders';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { fillField, pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { setWindowSize } from '../../../test/support/set-window-size';
import { readTransactions } from '../../../test/support/transaction-builders';

describe('a tablet', () => {
  const rotateToPortrait = () => act(() => setWindowSize(820, 1180));
  const rotateToLandscape = () => act(() => setWindowSize(1180, 820));

  beforeEach(() => setWindowSize(1180, 820));

  it('shows the selected category beside the budget', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/budget');

    await pressButton(/^Groceries/);

    expect(screen.getByRole('heading', { name: 'Groceries' })).toBeOnTheScreen();
  });

  it('keeps a typed amount through a rotation', async () => {
    const { budget, categoryId } = createBudgetWithCurrency();
    await renderApp(budget, '/budget');
    await pressButton(/^Groceries/);
    await pressKeys('42');

    await rotateToPortrait();
    await pressButton('Done');

    expect(readCategoryMonth(budget, categoryId).budgeted).toBe(4200);
  });

  it('keeps a form’s input when the window becomes too narrow for a card', async () => {
    const { budget } = createBudgetWithCurrency();
    await renderApp(budget, '/add-transaction');
    await pressKeys('42');

    await act(() => setWindowSize(400, 820));
    await pressButton('Save');

    expect(readTransactions(budget)).toMatchObject([{ amount: -4200 }]);
  });

  it('opens All Accounts beside the account list', async () => {
    const { getPathname } = await renderApp(createBudgetWithCurrency().budget, '/accounts');

    expect(getPathname()).toBe('/accounts/all');
    expect(screen.getByRole('button', { name: /^Checking/ })).toBeOnTheScreen();
  });

  it('keeps a register’s search through a rotation', async () => {
    const { budget, accountId } = createBudgetWithCurrency();
    await renderApp(budget, `/accounts/${accountId}`);
    await pressButton('Search');
    await fillField('Search Checking', 'coffee');

    await rotateToPortrait();

    expect(screen.getByLabelText('Search Checking')).toHaveDisplayValue('coffee');
  });

  it('keeps the calendar’s selected day through a rotation', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/calendar');
    await pressButton(/^Wednesday, January 20/);

    await rotateToPortrait();

    expect(screen.getByRole('heading', { name: 'Wednesday, January 20' })).toBeOnTheScreen();
  });

  it('adds the More list beside a page that was opened in portrait', async () => {
    setWindowSize(820, 1180);
    await renderApp(createBudgetWithCurrency().budget, '/more');
    await pressButton('Appearance');

    await rotateToLandscape();

    expect(screen.getByRole('button', { name: 'Appearance' })).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
  });
});
