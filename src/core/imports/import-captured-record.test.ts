import {
  insertAccount,
  insertCategory,
  insertPayee,
  insertTransaction,
  insertTransfer,
} from '../../../test/support/builders';
import {
  createImportBudget,
  importBankRecords,
  mapCard,
  readPayments,
  readPendingImports,
  runOnPendingImport,
} from '../../../test/support/import-builders';
import { createSetAction, insertRule } from '../../../test/support/rule-builders';
import { createTestBudget, listMessages, mergeBudgets, runCommand } from '../../../test/support/test-budget';
import { getLatestHistoryEntryId } from '../../../test/support/transaction-builders';
import { setPreference } from '../domain/preferences/preferences';
import { undoHistoryEntry } from '../sync/undo/undo-history-entry';
import { approvePendingImport } from './pending-import-commands';
import { importBankMessage } from './sources/message/import-bank-message';
import { logTransaction } from './sources/tap/log-transaction';

function createClient({ currencyCode = 'USD', ...options } = {}) {
  const client = createImportBudget(options);
  runCommand(client.budget, (change) => setPreference(change, 'defaultCurrencyCode', currencyCode));
  mapCard(client, 'tap', 'Rewards Visa');
  mapCard(client, 'message', '4410');
  return client;
}

const logTap = ({ budget }, fields) =>
  logTransaction(budget, {
    invocationId: '1',
    amountText: '$40.00',
    merchant: 'Fuel Stop',
    card: 'Rewards Visa',
    ...fields,
  });
const importMessage = ({ budget }, fields) =>
  importBankMessage(budget, {
    invocationId: '1',
    text: 'You spent $40.00 at FUELSTOP 22 with card ending 4410.',
    ...fields,
  });

describe('logTransaction', () => {
  it('saves an uncleared outflow in the card’s account', () => {
    const client = createClient();

    const { transactionId } = logTap(client);

    expect(readPayments(client)).toMatchObject([
      { id: transactionId, accountId: client.accountId, amount: -4000, isCleared: false, importedId: null },
    ]);
  });

  it.each([
    ['6,40 €', -640],
    ['7,8 €', -780],
    ['-3,00 €', -300],
    ['+3,00 €', 300],
  ])('reads %s as %i', (amountText, amount) => {
    expect(logTap(createClient({ currencyCode: 'EUR' }), { amountText })).toMatchObject({ status: 'added', amount });
  });

  it('commits once for each invocation id', () => {
    const client = createClient();
    logTap(client);

    expect(logTap(client)).toEqual({ status: 'repeated' });
    expect(readPayments(client)).toHaveLength(1);
  });

  it('creates its payee with a lower-case id', () => {
    const client = createClient();

    logTap(client, { invocationId: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F' });

    expect(readPayments(client)[0].payeeId).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('prefers the pinned category to a rule’s', () => {
    const client = createClient();
    insertRule(client.budget, { actions: [createSetAction('category', insertCategory(client.budget))] });
    const categoryId = insertCategory(client.budget, { name: 'Fuel' });

    logTap(client, { categoryId });

    expect(readPayments(client)).toMatchObject([{ categoryId }]);
  });

  it('prefers the given account to the card’s', () => {
    const client = createClient();
    const accountId = insertAccount(client.budget, { name: 'Cash' });

    logTap(client, { accountId });

    expect(readPayments(client)).toMatchObject([{ accountId }]);
  });

  it.each([
    [{ amountText: '' }, 'amountMissing'],
    [{ amountText: '0' }, 'amountMissing'],
    [{ amountText: '€12.00' }, 'amountMissing'],
    [{ card: 'Travel Card' }, 'accountMissing'],
    [{ accountId: 'deleted' }, 'accountMissing'],
    [{ categoryId: 'deleted' }, 'categoryDeleted'],
  ])('queues %j with the rejection %s', (fields, rejection) => {
    const client = createClient();

    expect(logTap(client, fields)).toMatchObject({ status: 'queued', rejection });
    expect(readPendingImports(client)).toMatchObject([{ rejection }]);
  });

  it('keeps two taps of the same amount apart', () => {
    const client = createClient();
    logTap(client);

    expect(logTap(client, { invocationId: '2' }).status).toBe('added');
  });

  it('keeps the other client’s tap of the same amount apart', () => {
    const client = createClient();
    const otherClient = { budget: createTestBudget() };
    logTap(client);
    mergeBudgets(client.budget, otherClient.budget);

    expect(logTap(otherClient, { invocationId: '2' }).status).toBe('added');
  });

  it.each([
    ['Fuel Stop 22', 'matched'],
    ['Corner Market', 'added'],
  ])('after a manual transaction of the same amount for %s returns %s', (name, expectedStatus) => {
    const client = createClient();
    insertTransaction(client.budget, { amount: -4000, payeeId: insertPayee(client.budget, { name }) });

    expect(logTap(client).status).toBe(expectedStatus);
  });

  it('does not match a split whose lines have another payee', () => {
    const client = createClient();
    const line = { amount: -2000, payeeId: insertPayee(client.budget) };
    insertTransaction(client.budget, { amount: -4000, children: [line, line] });

    expect(logTap(client).status).toBe('added');
  });

  it('does not match a transfer', () => {
    const client = createClient();
    insertTransfer(client.budget, { amount: 4000, fromAccountId: client.accountId });

    expect(logTap(client).status).toBe('added');
  });

  it('does not match yesterday’s purchase', () => {
    const client = createClient();
    insertTransaction(client.budget, { amount: -4000, date: '2027-01-14' });

    expect(logTap(client).status).toBe('added');
  });

  it('is not matched by a bank record from before the tap', async () => {
    const client = createClient({ isAutomatic: true });
    logTap(client);

    await importBankRecords(client, { date: '2027-01-12' });

    expect(readPayments(client)).toHaveLength(2);
  });
});

describe('the undo of a tap', () => {
  it('does not queue the tap', async () => {
    const client = createClient();
    logTap(client);

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(readPendingImports(client)).toEqual([]);
  });

  it.each([
    ['bank record', (client) => importBankRecords(client, { amount: '-40.00' })],
    [
      'bank message',
      (client) => importMessage(client, { text: 'You spent $40.00 at FUEL STOP with card ending 4410.' }),
    ],
  ])('queues the payment again when its %s was pending before the tap', async (_name, importPayment) => {
    const client = createClient({ isAutomatic: false });
    await importPayment(client);
    logTap(client, { amountText: '$40.00' });

    await undoHistoryEntry(client.budget, getLatestHistoryEntryId(client.budget));

    expect(readPendingImports(client)).toMatchObject([{ amount: -4000 }]);
  });
});

describe('importBankMessage', () => {
  it('queues the payment for the card’s account', () => {
    const client = createClient();

    importMessage(client);

    expect(readPendingImports(client)).toMatchObject([{ amount: -4000, newPayeeName: 'FUELSTOP 22', rejection: null }]);
  });

  it('imports once for each invocation id', () => {
    const client = createClient();
    importMessage(client);

    expect(importMessage(client)).toEqual({ status: 'repeated' });
  });

  it('ignores a one-time code', () => {
    expect(importMessage(createClient(), { text: 'Your OTP for $40.00 is 120934' })).toEqual({ status: 'ignored' });
  });

  it('keeps a foreign amount as text', () => {
    const client = createClient();

    importMessage(client, { text: 'You spent €12.50 at MUSEO with card ending 4410.' });

    expect(readPendingImports(client)).toMatchObject([{ amount: null, record: { amountText: '12.50 EUR' } }]);
  });

  it('takes the date in the text', () => {
    const client = createClient();

    importMessage(client, { text: 'You spent $40.00 at FUEL STOP on Jan 13, 2027 with card ending 4410.' });

    expect(readPendingImports(client)).toMatchObject([{ record: { date: '2027-01-13' } }]);
  });

  it('asks for a direction that the text leaves open', () => {
    expect(importMessage(createClient(), { text: 'Transfer of $40.00 on account ending 4410.' })).toMatchObject({
      rejection: 'directionMissing',
    });
  });

  it('is saved with the amount, the direction and the date that the review sets', () => {
    const client = createClient();
    importMessage(client);

    runOnPendingImport(client, approvePendingImport, { magnitude: 4100, direction: 'inflow', date: '2027-01-10' });

    expect(readPayments(client)).toMatchObject([{ amount: 4100, date: '2027-01-10' }]);
  });

  it('does not match a tap at another merchant', () => {
    const client = createClient();
    logTap(client, { merchant: 'Corner Market' });

    expect(importMessage(client).status).toBe('queued');
  });

  it('matches a transfer that the user entered', () => {
    const client = createClient();
    insertTransfer(client.budget, { amount: 4000, fromAccountId: client.accountId });

    expect(importMessage(client, { text: 'You sent $40.00 to LOTUS SAVER from account ending 4410.' }).status).toBe(
      'matched',
    );
  });

  it('matches its transaction once the card is mapped', () => {
    const client = createClient();
    logTap(client);
    importMessage(client, { text: 'You spent $40.00 at FUEL STOP with card ending 9001.' });

    mapCard(client, 'message', '9001');

    expect(readPendingImports(client)).toEqual([]);
  });
});

describe('a full card number', () => {
  it.each([
    ['a message', importMessage, { text: 'Card 4000 1234 5678 9010 was charged $5.00 at SHOP 4000123456789010.' }],
    ['a tap', logTap, { card: '4000-1234-5678-9010', merchant: '4000123456789010', notes: '4000 1234 5678 9010' }],
  ])('in %s is never stored', (_name, importPayment, fields) => {
    const client = createClient();

    importPayment(client, fields);

    const storedText = JSON.stringify([
      client.budget.database.selectRows('SELECT * FROM client_imports'),
      listMessages(client.budget),
    ]);
    expect(storedText).toContain('9010');
    expect(storedText).not.toMatch(/1234.?5678/);
  });
});

describe.each([false, true])('one purchase from three sources, with automatic approval %s', (isAutomatic) => {
  const SOURCES = {
    tap: logTap,
    message: importMessage,
    bank: (client) => importBankRecords(client, { date: '2027-01-16' }),
  };

  it.each([
    ['tap', 'message', 'bank'],
    ['tap', 'bank', 'message'],
    ['message', 'tap', 'bank'],
    ['message', 'bank', 'tap'],
    ['bank', 'tap', 'message'],
    ['bank', 'message', 'tap'],
  ])('is one transaction in the order %s, %s, %s', async (first, second, third) => {
    const client = createClient({ isAutomatic });

    await SOURCES[first](client);
    await SOURCES[second](client);
    await SOURCES[third](client);

    expect(readPayments(client)).toMatchObject([{ amount: -4000, importedId: 'T1', isCleared: true }]);
    expect(readPendingImports(client)).toEqual([]);
  });
});
