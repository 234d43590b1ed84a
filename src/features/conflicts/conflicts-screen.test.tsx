import { fireEvent, screen } from '@testing-library/react-native';
import { readAccount } from '../../../test/support/builders';
import { createConflictFixture } from '../../../test/support/conflict-builders';
import { EDITS } from '../../../test/support/conflict-edits';
import { createKeyValueStore } from '../../../test/support/create-key-value-store';
import { findShownAmounts } from '../../../test/support/find-shown-amounts';
import { doubleTapButtons } from '../../../test/support/press-button-twice';
import { pressButton, renderApp } from '../../../test/support/render-app';
import { insertSchedule } from '../../../test/support/schedule-builders';
import { editTransaction, readTransactions, writeRow } from '../../../test/support/transaction-builders';
import { commitChange } from '../../core/storage/changes/commit-change';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { updateTransaction } from '../../core/domain/transactions/update-transaction';

let fixture;
let budget;

beforeEach(() => {
  fixture = createConflictFixture();
  budget = fixture.second;
});

const closeWithBalance = (accountId = fixture.savingsId) => writeRow(budget, 'accounts', accountId, { closed: 1 });
const readSavings = () => readAccount(budget, fixture.savingsId);

function editDeletedPurchase() {
  EDITS.deletePurchase(fixture.first, fixture);
  editTransaction(budget, fixture.purchaseId, { amount: -6000, notes: 'Tip 10.00' });
  fixture.syncClients(fixture.first, budget);
}

describe('the Conflicts screen', () => {
  it('opens from one alert that counts broken rows and notices', async () => {
    editDeletedPurchase();
    closeWithBalance();
    await renderApp(budget, '/budget');

    await pressButton('2 conflicts, Review');

    expect(await screen.findByLabelText(/^A closed account has a balance, Savings, 50\.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Amount: .*50\.00 to .*60\.00.*another device deleted/)).toBeOnTheScreen();
  });

  it('repairs a row with one tap', async () => {
    closeWithBalance();
    await renderApp(budget, '/conflicts');

    await pressButton('Repair');

    expect(await screen.findByText('No conflicts')).toBeOnTheScreen();
    expect(readSavings().isClosed).toBe(false);
  });

  it('repairs every row, and does not undo that on a double tap', async () => {
    [fixture.checkingId, fixture.savingsId].forEach(closeWithBalance);
    await renderApp(budget, '/conflicts');

    await doubleTapButtons('Repair All', 'Undo');

    expect(await screen.findByText('No conflicts')).toBeOnTheScreen();
  });

  it('ignores a row without changing it', async () => {
    closeWithBalance();
    await renderApp(budget, '/conflicts');

    await pressButton('Ignore');

    expect(await screen.findByText('No conflicts')).toBeOnTheScreen();
    expect(readSavings().isClosed).toBe(true);
  });

  it('dismisses a notice', async () => {
    editDeletedPurchase();
    await renderApp(budget, '/conflicts');

    await pressButton('Dismiss');

    expect(await screen.findByText('No conflicts')).toBeOnTheScreen();
  });

  it('shows no amount while balances are hidden', async () => {
    editDeletedPurchase();
    closeWithBalance();

    await renderApp(budget, '/conflicts', { keyValueStore: createKeyValueStore([HIDE_BALANCES, true]) });
    await screen.findByText('A closed account has a balance');

    expect(findShownAmounts(screen.toJSON())).toEqual([]);
  });
});

describe('a change to the balance of a closed account', () => {
  async function deleteClosingTransferInRegister({ isConfirmed }) {
    EDITS.closeSavings(budget, fixture);
    const { services } = await renderApp(budget, `/accounts/${fixture.checkingId}`);
    services.controls.confirmAction.mockResolvedValue(isConfirmed);
    const row = await screen.findByLabelText(/Closing account/);
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    return services.controls.confirmAction;
  }

  it('is not made when the user declines to reopen the account', async () => {
    const confirmAction = await deleteClosingTransferInRegister({ isConfirmed: false });

    expect(confirmAction).toHaveBeenCalledWith(expect.objectContaining({ title: 'Reopen Savings?' }));
    expect(readSavings()).toMatchObject({ balance: 0, isClosed: true });
  });

  it('is undone together with the reopening', async () => {
    await deleteClosingTransferInRegister({ isConfirmed: true });

    await pressButton('Undo');

    expect(readSavings()).toMatchObject({ balance: 0, isClosed: true });
  });

  it('reopens the account and closes the editor', async () => {
    EDITS.closeSavings(budget, fixture);
    const { id } = readTransactions(budget).find(({ notes }) => notes === 'Closing account');
    await renderApp(budget, `/edit-transaction?transactionId=${id}`);

    await pressButton('Delete Transfer');

    expect(readSavings()).toMatchObject({ balance: 5000, isClosed: false });
    expect(screen.queryByRole('button', { name: 'Delete Transfer' })).toBeNull();
  });

  it('reopens the account when it is an undo', async () => {
    commitChange(budget, { type: 'text', text: 'Raised deposit' }, (change) =>
      updateTransaction(change, fixture.depositIds[1], { amount: 7000 }),
    );
    EDITS.closeSavings(budget, fixture);
    await renderApp(budget, '/history');

    await pressButton('Undo Raised deposit');

    expect(readSavings()).toMatchObject({ balance: 5000 - 7000, isClosed: false });
  });
});

describe('closing an account', () => {
  it('first names its schedules, and the transfers to it', async () => {
    insertSchedule(budget, { name: 'Fee', accountId: fixture.savingsId });
    insertSchedule(budget, { name: 'Saving', accountId: fixture.checkingId, payeeId: fixture.savingsPayeeId });
    const { services } = await renderApp(budget, `/edit-account?accountId=${fixture.savingsId}`);

    await pressButton('Close Account');

    expect(services.controls.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringMatching(/^2 schedules .*: (Fee and Saving|Saving and Fee)\.$/),
      }),
    );
  });
});
