import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { getBudgetMonth } from '../../src/core/domain/budget/get-budget-month';
import { insertTransaction, readCategoryMonth } from '../support/builders';
import { createBudgetWithCurrency } from '../support/create-budget-with-currency';
import { pressButtonTwice } from '../support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp } from '../support/render-app';
import { setWindowSize } from '../support/set-window-size';
import { insertIncome } from '../support/template-builders';
import { readTransactions } from '../support/transaction-builders';

beforeEach(() => setWindowSize(390, 844));

describe('a sheet', () => {
  async function typeHoldAmount(keys) {
    const { budget } = createBudgetWithCurrency();
    insertIncome(budget, { '2027-01-01': 10_000 });
    const { services } = await renderApp(budget, '/month-summary');
    await pressButton('Hold for February');
    await pressKeys(keys);
    return { budget, confirmAction: services.controls.confirmAction };
  }

  it('submits an amount once for a double tap on Done', async () => {
    const { budget } = await typeHoldAmount('3');

    await pressButtonTwice('Done');

    expect(getBudgetMonth(budget.database, '2027-01', '2027-01').envelope.heldForNextMonth).toBe(300);
  });

  it('selects an option once for a double tap', async () => {
    const { budget } = createBudgetWithCurrency();
    await renderApp(budget, '/currency');
    await pressButton(/^First Day of Week/);
    const runTransaction = jest.spyOn(budget.database, 'runTransaction');

    await pressButtonTwice('Monday');

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it('keeps a typed amount when the user declines to discard it', async () => {
    const { confirmAction } = await typeHoldAmount('3');
    confirmAction.mockResolvedValue(false);

    await pressButton('Cancel');

    expect(screen.getByText('$3.00')).toBeOnTheScreen();
  });

  it('opens without the keyboard of the field that had the focus', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/edit-account');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(/^Starting Balance/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('is presented again after the screen of a link has covered it', async () => {
    await typeHoldAmount('3');
    const coveredText = screen.getByText('$3.00');
    await act(() => router.navigate('/edit-tag'));

    await act(() => router.back());
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(coveredText).not.toBeOnTheScreen();
    expect(screen.getByText('$3.00')).toBeOnTheScreen();
  });
});

describe('a screen that crashes', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  function failReads(budget) {
    return jest.spyOn(budget.database, 'selectRows').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
  }

  async function openCrashingRegister() {
    const { budget, accountId } = createBudgetWithCurrency();
    insertTransaction(budget, { accountId });
    const app = await renderApp(budget, '/accounts');
    const failingRead = failReads(budget);
    await pressButton(/^Checking/);
    await screen.findByText('This screen ran into a problem');
    return { ...app, failingRead };
  }

  it('shows the report, with the crash and no id in it', async () => {
    await openCrashingRegister();

    expect(await screen.findByText(/^Screen accounts\/\[accountId\], /)).toBeOnTheScreen();
  });

  it('shows a way back', async () => {
    const { getPathname } = await openCrashingRegister();

    await pressButton('Go Back');

    expect(getPathname()).toBe('/accounts');
  });

  it('shows a way back from a screen above the tabs', async () => {
    const { budget } = createBudgetWithCurrency();
    const { getPathname } = await renderApp(budget, '/more');
    failReads(budget);
    await pressButton('History');

    await pressButton('Go Back');

    expect(getPathname()).toBe('/more');
  });

  it('recovers with Try Again once the cause is gone', async () => {
    const { failingRead } = await openCrashingRegister();
    failingRead.mockRestore();

    await pressButton('Try Again');

    expect(screen.getByRole('button', { name: /^Reconcile/ })).toBeOnTheScreen();
  });
});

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
