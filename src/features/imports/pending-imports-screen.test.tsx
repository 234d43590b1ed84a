import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertAccount, insertCategory, insertPayee, insertTransaction } from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  mapCard,
  readAmounts,
  readPayments,
  readPendingImports,
} from '../../../test/support/import-builders';
import { pressButtonTwice } from '../../../test/support/press-button-twice';
import { fillField, pressButton, pressKeys, renderApp } from '../../../test/support/render-app';
import { SHOULD_APPROVE_AUTOMATICALLY } from '../../core/imports/import-preferences';
import { importBankMessage } from '../../core/imports/sources/message/import-bank-message';
import { logTransaction } from '../../core/imports/sources/tap/log-transaction';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';

const SPENT_MESSAGE = 'You spent $12.00 at TACO HARBOR with card ending 4410.';

const findButton = (name) => screen.findByRole('button', { name });
const setSwitch = (label, value) => fireEvent(screen.getByLabelText(label), 'valueChange', value);

describe('Pending Imports', () => {
  async function renderImport(fields = {}, path = '/pending-imports') {
    const client = createImportBudget();
    insertCategory(client.budget);
    insertAccount(client.budget, { name: 'Cash' });
    await importBankRecords(client, fields);
    return { ...client, ...(await renderApp(client.budget, path)) };
  }

  async function renderTap(fields) {
    const client = createImportBudget();
    mapCard(client, 'tap', 'Visa');
    logTransaction(client.budget, {
      invocationId: '1',
      amountText: '4.50',
      merchant: 'Kiosk',
      card: 'Visa',
      ...fields,
    });
    return { ...client, ...(await renderApp(client.budget, '/pending-imports')) };
  }

  async function renderQuestion() {
    const client = createImportBudget({ isAutomatic: true });
    insertTransaction(client.budget, { amount: -4000, payeeId: insertPayee(client.budget, { name: 'Pine Florist' }) });
    await importBankRecords(client, { date: '2027-01-11' });
    return { ...client, ...(await renderApp(client.budget, '/pending-imports')) };
  }

  async function renderMessage(text) {
    const client = createImportBudget();
    mapCard(client, 'message', '4410');
    importBankMessage(client.budget, { invocationId: '1', text });
    return { ...client, ...(await renderApp(client.budget, '/pending-imports')) };
  }

  async function pasteMessage(text) {
    await pressButton('Paste Bank Message');
    await fillField('Message', text);
    await pressButton('Import');
  }

  it('opens from its count on the Accounts tab', async () => {
    await renderImport({ booked: false }, '/accounts');

    await pressButton('Pending Imports, 1 to review');

    expect(await findButton(/^Fuel Stop, .40.00, Uncategorized, Checking, Bank · Pending charge$/)).toBeOnTheScreen();
  });

  it.each(['Approve Fuel Stop', 'Approve All'])(
    'saves the transaction without an error after a double tap on %s',
    async (label) => {
      const client = await renderImport();

      await pressButtonTwice(label);
      await findButton('Undo');

      expect(screen.queryByText(/^Not saved|^Approved 0/)).not.toBeOnTheScreen();
      expect(readPayments(client)).toHaveLength(1);
    },
  );

  it('keeps a category that is saved for later', async () => {
    await renderImport();
    await pressButton(/^Fuel Stop/);
    await pressButton(/^Category/);
    await pressButton(/^Groceries/);

    await pressButton('Save for Later');

    expect(await findButton(/^Fuel Stop, .40.00, Groceries/)).toBeOnTheScreen();
  });

  it('approves without the notes that were cleared', async () => {
    const client = await renderImport({ notes: 'FUEL STOP 22' });
    await pressButton(/^Fuel Stop/);
    await pressButton('Clear notes');

    await pressButton('Approve');

    expect(readPayments(client)).toMatchObject([{ notes: null }]);
  });

  it('saves an import as a transfer', async () => {
    const client = await renderImport();
    await pressButton(/^Fuel Stop/);
    await pressButton(/^Transfer To/);
    await pressButton(/^Cash/);

    await pressButton('Approve');

    expect(readPayments(client).map(({ amount }) => amount)).toEqual([-4000, 4000]);
  });

  it('discards an import and closes only the editor after a double tap', async () => {
    await renderImport();
    await pressButton(/^Fuel Stop/);

    await pressButtonTwice('Discard Import');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('asks before it discards a tap', async () => {
    const client = await renderTap({ card: 'Travel Card' });
    client.services.controls.confirmAction.mockResolvedValue(false);
    await pressButton(/^Kiosk/);

    await pressButton('Discard Import');

    expect(readPendingImports(client)).toHaveLength(1);
  });

  it('maps an unmapped card in place', async () => {
    await renderTap({ card: 'Travel Card' });
    await pressButton('Map Card');

    await pressButton(/^Checking/);

    expect(await findButton('Approve Kiosk')).toBeEnabled();
  });

  it('takes the amount of an unreadable tap', async () => {
    const client = await renderTap({ amountText: '' });
    await pressButton('Fix');
    await pressButton(/^Amount/);
    await pressKeys('6');
    await pressButton('Done');

    await pressButton('Approve');

    expect(readPayments(client)).toMatchObject([{ amount: -600 }]);
  });

  it('hides an amount’s text with Hide Balances', async () => {
    const { runtime } = await renderTap({ amountText: '4.50 or 6.50' });

    await act(() => runtime.settings.setValue(HIDE_BALANCES, true));

    expect(screen.getByText('This needs an amount.')).toBeOnTheScreen();
  });

  it.each([
    ['Same Payment', [{ transactionId: 'B7', amount: '-48.00' }], [-4800]],
    ['Keep', [], [-4000]],
    ['Delete', [], []],
  ])('resolves a missing pending charge once after a double tap on %s', async (label, records, expectedAmounts) => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, { booked: false });
    await importBankRecords(client, ...records);
    await renderApp(client.budget, '/pending-imports');

    await pressButtonTwice(label);

    expect(screen.getByText(/^Nothing to review|^Not saved/)).toHaveTextContent('Nothing to review');
    expect(readPayments(client).map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  it('shows both payments of a question', async () => {
    await renderQuestion();

    expect(screen.getByText('Jan 11 · Bank')).toBeOnTheScreen();
    expect(screen.getByText('Jan 15 · In your budget')).toBeOnTheScreen();
  });

  it.each([
    ['Same Payment', [-4000]],
    ['Keep Both', [-4000, -4000]],
  ])('answers a question with %s', async (label, expectedAmounts) => {
    const client = await renderQuestion();

    await pressButton(label);

    expect(readAmounts(client)).toEqual(expectedAmounts);
  });

  it('changes the direction of a message', async () => {
    const client = await renderMessage(SPENT_MESSAGE);
    await pressButton(/^TACO HARBOR/);
    await fireEvent.press(screen.getByRole('radio', { name: 'Received' }));

    await pressButton('Approve');

    expect(readAmounts(client)).toEqual([1200]);
  });

  it('imports a message again with Import Anyway', async () => {
    const client = await renderMessage('');
    await pasteMessage(SPENT_MESSAGE);
    await pasteMessage(SPENT_MESSAGE);

    await pressButton('Import Anyway');

    expect(readPendingImports(client)).toHaveLength(2);
  });

  it('merges a record that was imported twice', async () => {
    const client = createImportBudget({ isAutomatic: true });
    await importBankRecords(client, {});
    insertTransaction(client.budget, { accountId: client.accountId, amount: -4000, importedId: 'T1' });
    await renderApp(client.budget, '/pending-imports');

    await pressButton('Same Payment');

    expect(readPayments(client)).toHaveLength(1);
  });

  it('turns automatic approval on', async () => {
    const { budget } = await renderImport();

    await setSwitch('Approve Automatically', true);

    expect(budget.settings.getValue(SHOULD_APPROVE_AUTOMATICALLY)).toBe(true);
  });

  it('queues a pasted message and closes only its form after a double tap', async () => {
    await renderImport();
    await pressButton('Paste Bank Message');
    await fillField('Message', SPENT_MESSAGE);

    await pressButtonTwice('Import');

    expect(await screen.findByText('Card ending 4410 isn’t mapped to an account.')).toBeOnTheScreen();
  });

  it.each([
    ['Import', /No payment found/],
    ['Paste from Clipboard', /nothing to paste/],
  ])('keeps the message when %s answers %s', async (label, expectedText) => {
    await renderApp(createImportBudget().budget, '/paste-message');
    await fillField('Message', 'Your code is 120934');

    await pressButton(label);
    await screen.findByText(expectedText);

    expect(screen.getByDisplayValue('Your code is 120934')).toBeOnTheScreen();
  });
});
