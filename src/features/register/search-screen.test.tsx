import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { insertAccount, insertCategory, insertPayee, insertTransaction } from '../../../test/support/builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget, runCommand } from '../../../test/support/test-budget';
import { createSavedFilter, deleteSavedFilter, listSavedFilters } from '../../core/domain/filters/saved-filters';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

let budget;

beforeEach(() => {
  budget = createTestBudget();
  const insertPurchase = (name, fields) =>
    insertTransaction(budget, { payeeId: insertPayee(budget, { name }), ...fields });
  insertPurchase('Deli', { amount: -650, date: '2026-12-24', notes: '#work' });
  insertPurchase('Market', { amount: -12000, categoryId: insertCategory(budget), isCleared: true });
  insertPurchase('CAFÉ', { amount: -300, accountId: insertAccount(budget, { name: 'Cash' }) });
});

const typeSearch = (text) => fillField('Search all accounts', text);

function listPayeeNames() {
  const rows = screen.queryAllByLabelText(/^(Deli|Market|CAFÉ),/);
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]).sort();
}

function saveEitherFilter() {
  const conditions = [
    { field: 'payee', op: 'contains', value: 'cafe' },
    { field: 'notes', op: 'hasTags', value: '#work' },
  ];
  return runCommand(budget, (change) => createSavedFilter(change, 'Lunch', { conditions, conditionsOp: 'or' }));
}

describe('the Search screen', () => {
  beforeEach(() => renderApp(budget, '/search'));

  it('finds a transaction in any account', async () => {
    await typeSearch('cafe');

    await screen.findByText('1 match');
    expect(await screen.findByLabelText(/^CAFÉ,/)).toHaveAccessibleName(/Cash$/);
  });

  it('lists a matching category with its balance', async () => {
    await typeSearch('groc');

    expect(await screen.findByLabelText(/^Groceries in .*, −120\.00 available$/)).toBeOnTheScreen();
  });

  it('shows the total of the matches', async () => {
    await typeSearch('<100');

    expect(await screen.findByText('−9.50')).toBeOnTheScreen();
  });

  it.each([
    ['december', 'December 2026', ['Deli']],
    ['>100', 'Outflow > 100.00', ['Market']],
    ['5-10', 'Outflow 5.00 – 10.00', ['Deli']],
  ])('offers "%s" as the chip %s', async (text, label, expectedNames) => {
    await typeSearch(text);

    await pressButton(label);

    await screen.findByText('1 transaction');
    await waitFor(() => expect(listPayeeNames()).toEqual(expectedNames));
  });

  it.each([
    ['Date', 'Last Year', ['Deli']],
    ['Status', 'Cleared', ['Market']],
  ])('filters by the %s %s', async (chipLabel, title, expectedNames) => {
    await selectMenuItem(chipLabel, title);

    await waitFor(() => expect(listPayeeNames()).toEqual(expectedNames));
  });

  it.each([
    ['Account', 'Cash', ['CAFÉ']],
    ['Category', 'Uncategorized', ['CAFÉ', 'Deli']],
    ['Tag', '#work', ['Deli']],
  ])('filters by the %s %s', async (chipLabel, title, expectedNames) => {
    await pressButton(chipLabel);
    await pressButton(title);
    await pressButton('Done');

    await waitFor(() => expect(listPayeeNames()).toEqual(expectedNames));
  });

  it('filters by several payees', async () => {
    await pressButton('Payee');
    await pressButton('Deli');
    await pressButton('Market');
    await pressButton('Done');

    await waitFor(() => expect(listPayeeNames()).toEqual(['Deli', 'Market']));
  });

  it('filters by a largest amount', async () => {
    await pressButton('Amount');
    await pressButton(/^At Most/);
    await pressKeys('5.00');
    await pressButton('Done');
    await pressButton('Apply');

    await waitFor(() => expect(listPayeeNames()).toEqual(['CAFÉ']));
  });

  it('lists everything again after Reset', async () => {
    await selectMenuItem('Status', 'Reconciled');

    await userEvent.press(await screen.findByText('Reset Filters'));

    await waitFor(() => expect(listPayeeNames()).toEqual(['CAFÉ', 'Deli', 'Market']));
  });
});

describe('a saved filter', () => {
  it('is applied', async () => {
    saveEitherFilter();
    await renderApp(budget, '/search');

    await selectMenuItem('Saved', 'Lunch');

    await waitFor(() => expect(listPayeeNames()).toEqual(['CAFÉ', 'Deli']));
  });

  it('stops applying when another device deletes it', async () => {
    const id = saveEitherFilter();
    await renderApp(budget, '/search');
    await selectMenuItem('Saved', 'Lunch');

    await act(() => runCommand(budget, (change) => deleteSavedFilter(change, id)));

    await waitFor(() => expect(listPayeeNames()).toEqual(['CAFÉ', 'Deli', 'Market']));
  });

  it('is created once by a double tap', async () => {
    await renderApp(budget, '/search');
    await selectMenuItem('Status', 'Hide Reconciled');
    await selectMenuItem('Save Filter', 'Save This Filter…');
    await fillField('Name', 'Open');

    await pressButtonTwice('Save');

    expect(listSavedFilters(budget.database)).toMatchObject([
      { name: 'Open', filter: { conditions: [{ field: 'reconciled', op: 'is', value: false }] } },
    ]);
  });
});

describe('Share CSV', () => {
  it('shares the matches in a file with a byte order mark', async () => {
    const { fileExchange, fileSystem } = (await renderApp(budget, '/search')).services;
    await typeSearch('deli');

    await pressButton('Share CSV');

    await waitFor(() => expect(fileExchange.sharedPaths).toEqual([expect.stringMatching(/\/Transactions\.csv$/)]));
    expect(Buffer.from(await fileSystem.readFile(fileExchange.sharedPaths[0])).toString()).toBe(
      '\ufeffAccount,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared\n' +
        'Checking,2026-12-24,Deli,#work,,,-6.5,0,Not cleared\n',
    );
  });

  it('asks first while Hide Balances is on', async () => {
    const { runtime, services } = await renderApp(budget, '/search');
    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));
    services.controls.confirmAction.mockResolvedValue(false);

    await pressButton('Share CSV');

    expect(services.controls.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Share the hidden amounts?' }),
    );
    expect(services.fileExchange.sharedPaths).toEqual([]);
  });
});
