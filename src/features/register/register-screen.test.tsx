import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  readAccount,
  setPreferences,
} from '../../../test/support/builders';
import { insertDailyRows } from '../../../test/support/insert-daily-rows';
import { fillField, pressButton, renderApp, selectMenuItem } from '../../../test/support/render-app';
import { createTestBudget, listMessages, receiveMessages, runCommand } from '../../../test/support/test-budget';
import { getPreference } from '../../core/domain/preferences/preferences';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';
import { updateTransaction } from '../../core/domain/transactions/update-transaction';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

// FlashList's Jest setup measures every rendered item as this height.
const ITEM_HEIGHT = 100;

let budget;
let accountId;

beforeEach(() => {
  budget = createTestBudget();
  accountId = insertAccount(budget);
});

const renderRegister = () => renderApp(budget, `/accounts/${accountId}`);
const readTransaction = (id) => findTransaction(budget.database, id);
const findRow = (payeeName) => screen.findByLabelText(new RegExp(`^${payeeName},`));
const pressMark = async (name) => userEvent.press(await screen.findByLabelText(name));

function insertPurchase(payeeName, fields = {}) {
  return insertTransaction(budget, { payeeId: insertPayee(budget, { name: payeeName }), ...fields });
}

async function runRowAction(payeeName, actionName) {
  await fireEvent(await findRow(payeeName), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function selectRows(firstPayeeName, secondPayeeName) {
  await userEvent.longPress(await findRow(firstPayeeName));
  await userEvent.press(await findRow(secondPayeeName));
}

async function scrollToIndex(index) {
  await fireEvent.scroll(screen.getByTestId('transaction-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ITEM_HEIGHT },
      contentSize: { width: 400, height: 100 * ITEM_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('a register', () => {
  it('shows the uncleared part of the balance', async () => {
    insertPurchase('Employer', { amount: 50000, isCleared: true });
    insertPurchase('Deli', { amount: -650 });

    await renderRegister();

    expect(await screen.findByLabelText('Uncleared, −6.50')).toBeOnTheScreen();
  });

  it('reads a split and its lines as one element', async () => {
    insertPurchase('Market', {
      amount: -1000,
      children: [{ amount: -600, categoryId: insertCategory(budget) }, { amount: -400 }],
    });

    await renderRegister();

    expect(await findRow('Market')).toHaveAccessibleName('Market, −10.00, Split, Groceries −6.00, Uncategorized −4.00');
  });

  it('shows running balances after they are turned on', async () => {
    insertPurchase('Employer', { amount: 50000 });
    insertPurchase('Deli', { amount: -650 });
    await renderRegister();

    await selectMenuItem('Register options', 'Running Balance');

    expect(await findRow('Deli')).toHaveAccessibleName(/balance 493\.50$/);
  });

  it.each(['queryAllByText', 'queryAllByLabelText'])(
    'has no amount for %s with Hide Balances on',
    async (queryName) => {
      insertPurchase('Deli', { amount: -650, children: [{ amount: -650 }] });
      const { runtime } = await renderRegister();
      await selectMenuItem('Register options', 'Running Balance');

      await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

      expect(screen[queryName](/6\.50/)).toEqual([]);
    },
  );

  it('clears a transaction with its mark', async () => {
    const id = insertPurchase('Deli');
    await renderRegister();

    await pressMark('Cleared');

    expect(readTransaction(id).isCleared).toBe(true);
  });

  it('keeps a transaction cleared when it is unlocked', async () => {
    const id = insertPurchase('Deli', { isCleared: true, isReconciled: true });
    await renderRegister();

    await pressMark('Reconciled');

    expect(readTransaction(id)).toMatchObject({ isCleared: true, isReconciled: false });
  });

  it.each(['toggleStatus', 'delete'])('keeps a reconciled transaction when %s is not confirmed', async (actionName) => {
    const id = insertPurchase('Deli', { isCleared: true, isReconciled: true });
    const { services } = await renderRegister();
    services.controls.confirmAction.mockResolvedValue(false);

    await runRowAction('Deli', actionName);

    expect(readTransaction(id).isReconciled).toBe(true);
  });

  it('restores a deleted transaction with Undo', async () => {
    insertPurchase('Deli');
    await renderRegister();
    await runRowAction('Deli', 'delete');
    await screen.findByText('No transactions yet');

    await userEvent.press(await screen.findByText('Undo'));

    expect(await findRow('Deli')).toBeOnTheScreen();
  });

  it('explains a link to an account that does not exist', async () => {
    await renderApp(budget, '/accounts/unknown');

    expect(screen.getByText('Account not found')).toBeOnTheScreen();
  });
});

describe('a long register', () => {
  beforeEach(async () => {
    insertDailyRows(budget, accountId, 300);
    await renderRegister();
    await screen.findByLabelText(/row-1$/);
  });

  it('re-renders only the edited row', async () => {
    // React gives an element a new props object each time that it renders.
    const propsBefore = screen.getAllByLabelText(/row-/).map((row) => row.props);

    await act(() => runCommand(budget, (change) => updateTransaction(change, 'row-3', { amount: -700 })));
    await act(() => jest.advanceTimersByTimeAsync(100));

    const renderedRows = screen.getAllByLabelText(/row-/).filter((row) => !propsBefore.includes(row.props));
    expect(renderedRows.map((row) => row.props.accessibilityLabel)).toEqual(['No payee, −7.00, Uncategorized, row-3']);
  });

  it('keeps the visible rows on screen when a sync adds more than a page above them', async () => {
    const otherBudget = createTestBudget();
    receiveMessages(otherBudget, listMessages(budget));
    Array.from({ length: 120 }, () => insertTransaction(otherBudget));
    await scrollToIndex(50);

    await act(() => receiveMessages(budget, listMessages(otherBudget)));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByLabelText(/row-52$/)).toBeOnTheScreen();
  });

  it('loads older transactions near the end of the first page', async () => {
    await scrollToIndex(95);

    expect(await screen.findByLabelText(/row-102$/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(() => {
    insertPurchase('Deli', { isCleared: true });
    insertPurchase('CAFÉ', { accountId: insertAccount(budget, { name: 'Cash' }) });
  });

  it('quotes a search that has no match in this account', async () => {
    await renderRegister();
    await pressButton('Search');

    await fillField('Search Checking', 'cafe');

    expect(await screen.findByText('No match for “cafe”')).toBeOnTheScreen();
  });

  it('hides reconciled transactions from the menu', async () => {
    insertPurchase('Market', { isCleared: true, isReconciled: true });
    await renderRegister();

    await selectMenuItem('Register options', 'Hide Reconciled');

    await screen.findByText('1 transaction');
    expect(await findRow('Deli')).toBeOnTheScreen();
  });

  it("stores Hide Reconciled in Actual's preference for the account", async () => {
    await renderRegister();

    await selectMenuItem('Register options', 'Hide Reconciled');

    expect(getPreference(budget.database, `hide-reconciled-${accountId}`)).toBe('true');
  });

  it('opens with the Hide Reconciled chip when another device has stored the preference', async () => {
    insertPurchase('Market', { isCleared: true, isReconciled: true });
    setPreferences(budget, { [`hide-reconciled-${accountId}`]: 'true' });

    await renderRegister();

    expect(await screen.findByText('1 transaction')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide Reconciled' })).toBeSelected();
  });
});

describe('a selection', () => {
  async function renderSelection(secondFields = {}) {
    const ids = [insertPurchase('Deli', { amount: -650 }), insertPurchase('Market', secondFields)];
    await renderApp(budget, '/accounts/all');
    await selectRows('Deli', 'Market');
    return () => ids.map(readTransaction);
  }

  it('shows its total', async () => {
    insertPurchase('Other');

    await renderSelection({ amount: -2000 });

    expect(screen.getByText('−26.50')).toBeOnTheScreen();
  });

  it('is categorized', async () => {
    const categoryId = insertCategory(budget);
    const readSelected = await renderSelection();

    await pressButton('Categorize');
    await pressButton(/^Groceries/);

    expect(readSelected()).toMatchObject([{ categoryId }, { categoryId }]);
  });

  it('survives an action', async () => {
    await renderSelection();

    await pressButton('Mark Cleared');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('gets a new payee', async () => {
    const payeeId = insertPayee(budget, { name: 'Bakery' });
    const readSelected = await renderSelection();

    await selectMenuItem('More…', 'Change Payee');
    await pressButton('Bakery');

    expect(readSelected()).toMatchObject([{ payeeId }, { payeeId }]);
  });

  it('gets a new date', async () => {
    const readSelected = await renderSelection({ date: '2026-12-01' });

    await selectMenuItem('More…', 'Change Date');
    await pressButton('Save');

    expect(readSelected()[1].date).toBe('2027-01-15');
  });

  it('is moved to another account', async () => {
    const cashId = insertAccount(budget, { name: 'Cash' });
    const readSelected = await renderSelection();

    await selectMenuItem('More…', 'Move to Account');
    await pressButton(/^Cash/);

    expect(readSelected()).toMatchObject([{ accountId: cashId }, { accountId: cashId }]);
  });

  it('keeps its categories when a move off budget is not confirmed', async () => {
    const categoryId = insertCategory(budget);
    const id = insertPurchase('Deli', { categoryId });
    insertAccount(budget, { name: 'Loan', isOffBudget: true });
    const { services } = await renderRegister();
    services.controls.confirmAction.mockResolvedValue(false);
    await runRowAction('Deli', 'longpress');

    await selectMenuItem('More…', 'Move to Account');
    await pressButton(/^Loan/);

    expect(readTransaction(id)).toMatchObject({ accountId, categoryId });
  });

  it('is tagged with a suggested tag', async () => {
    const readSelected = await renderSelection({ notes: '#work' });

    await pressButton('Tag');
    await pressButton('#work');

    expect(readSelected()).toMatchObject([{ notes: '#work' }, { notes: '#work' }]);
  });

  it('rejects a tag name that is too long beside the field', async () => {
    await renderSelection();
    await pressButton('Tag');

    await fillField('Tag name', 'x'.repeat(101));
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100 characters.');
  });

  it('is cleared without unlocking a reconciled transaction', async () => {
    const readSelected = await renderSelection({ isCleared: true, isReconciled: true });

    await pressButton('Mark Cleared');

    expect(readSelected()).toMatchObject([{ isCleared: true }, { isReconciled: true }]);
  });

  it('is merged', async () => {
    await renderSelection({ amount: -650 });

    await selectMenuItem('More…', 'Merge');

    expect(readAccount(budget, accountId).balance).toBe(-650);
  });

  it('explains why it cannot be merged', async () => {
    await renderSelection({ amount: -700 });

    await selectMenuItem('More…', 'Merge');

    expect(await screen.findByText('To merge, both transactions must have the same amount.')).toBeOnTheScreen();
  });

  it('is linked as a transfer', async () => {
    const readSelected = await renderSelection({ amount: 650, accountId: insertAccount(budget, { name: 'Cash' }) });

    await selectMenuItem('More…', 'Link as Transfer');

    const [outflow, inflow] = readSelected();
    expect(outflow.transferId).toBe(inflow.id);
  });

  it('is deleted', async () => {
    const readSelected = await renderSelection();

    await pressButton('Delete');

    expect(readSelected()).toEqual([null, null]);
  });
});

describe('Select All', () => {
  async function selectAllMatches(matchCount) {
    await pressButton('Search');
    await fillField('Search Checking', 'row');
    await screen.findByText(`${matchCount} matches`);
    await userEvent.press(screen.getByText('Select All'));
  }

  it('keeps the rows that were selected before the filter changed', async () => {
    insertPurchase('Deli');
    insertDailyRows(budget, accountId, 2);
    await renderRegister();
    await runRowAction('Deli', 'longpress');

    await selectAllMatches(2);

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it('disables the actions when one more row exceeds the limit', async () => {
    insertDailyRows(budget, accountId, 500);
    await renderRegister();
    await selectMenuItem('Register options', 'Select Transactions');
    await selectAllMatches(500);
    await act(() => insertPurchase('Deli', { notes: 'row' }));

    await userEvent.press(await findRow('Deli'));

    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });
});
