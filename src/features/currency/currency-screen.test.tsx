import { act, screen } from '@testing-library/react-native';
import { getPreference } from '../../core/domain/preferences/preferences';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { readCategoryMonth, setPreferences } from '../../../test/support/builders';
import { createBudgetWithCurrency } from '../../../test/support/create-budget-with-currency';
import { fillField, pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { readTransactions } from '../../../test/support/transaction-builders';

async function selectCurrency(searchText, optionName) {
  await pressButton(/^Currency/);
  await fillField('Search', searchText);
  await pressButton(optionName);
}

describe('Currency', () => {
  it('finds the dong by its name and shows its format', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');

    await selectCurrency('viet', /Vietnamese Dong/);

    expect(screen.getByText('1.234.567 ₫')).toBeOnTheScreen();
  });

  it('changes the date format', async () => {
    await renderApp(createBudgetWithCurrency().budget, '/currency');

    await pressButton(/^Date Format/);
    await pressButton(/^DD\.MM\.YYYY/);

    expect(screen.getByText('15.01.2027')).toBeOnTheScreen();
  });

  it('shows no symbol after a switch from a GBP budget to one without a currency', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency('GBP').budget, '/budget');
    const { session } = runtime.state.getState();
    const localBudget = { ...session.localBudget, directory: 'budgets/other' };
    expect(screen.getAllByText('£0.00')).not.toHaveLength(0);

    await act(() =>
      runtime.state.setState({ session: { ...session, localBudget, budget: createBudgetWithCurrency('').budget } }),
    );

    expect(screen.getByRole('button', { name: /^To Budget/ })).not.toHaveTextContent(/£/);
  });

  it('puts the day before a month’s name in a day-first date format', async () => {
    const { budget } = createBudgetWithCurrency();
    setPreferences(budget, { dateFormat: 'dd/MM/yyyy' });

    await renderApp(budget, '/calendar');

    expect(screen.getByRole('button', { name: /^Wednesday, 20 January/ })).toBeOnTheScreen();
  });

  it('changes the first day of the week', async () => {
    const { budget } = createBudgetWithCurrency();
    await renderApp(budget, '/currency');

    await pressButton(/^First Day of Week/);
    await pressButton('Monday');

    expect(getPreference(budget.database, 'firstDayOfWeekIdx')).toBe('1');
  });

  it('warns about yen on a server that stores them at another scale', async () => {
    const { runtime } = await renderApp(createBudgetWithCurrency('JPY').budget, '/currency');

    await act(() => runtime.settings.setValue(SERVER_PROFILE, { serverUrl: '', serverVersion: '26.10.0' }));

    expect(screen.getByText(/Update your server to Actual 26\.12/)).toBeOnTheScreen();
  });

  it('stores an outflow of 15,000 yen with the factor of 100', async () => {
    const { budget } = createBudgetWithCurrency('JPY');
    await renderApp(budget, '/add-transaction');

    await pressKeys('15');
    await pressButton('Triple zero');
    await pressButton('Save');

    expect(readTransactions(budget)).toMatchObject([{ amount: -1_500_000 }]);
  });

  it('accepts a fractional quantity in a currency without decimals', async () => {
    const { budget, categoryId } = createBudgetWithCurrency('VND');
    await renderApp(budget, '/budget');
    await pressButton(/^Groceries/);

    await pressKeys('200×1.5');
    await pressButton('Done');

    expect(readCategoryMonth(budget, categoryId).budgeted).toBe(30_000);
  });
});
