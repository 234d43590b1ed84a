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
import { setPreference } from '../domain/preferences/preferences';
import { approvePendingImport } from './pending-import-commands';
import { importBankMessage } from './sources/message/import-bank-message';
import { logTransaction } from './sources/tap/log-transaction';

function createPhone({ currencyCode = 'USD', ...options } = {}) {
  const phone = createImportBudget(options);
  runCommand(phone.budget, (change) => setPreference(change, 'defaultCurrencyCode', currencyCode));
  mapCard(phone, 'tap', 'Rewards Visa');
  mapCard(phone, 'message', '4410');
  return phone;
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
    const phone = createPhone();

    const { transactionId } = logTap(phone);

    expect(readPayments(phone)).toMatchObject([
      { id: transactionId, accountId: phone.accountId, amount: -4000, isCleared: false, importedId: null },
    ]);
  });

  it.each([
    ['6,40 €', -640],
    ['7,8 €', -780],
    ['-3,00 €', -300],
    ['+3,00 €', 300],
  ])('reads %s as %i', (amountText, amount) => {
    expect(logTap(createPhone({ currencyCode: 'EUR' }), { amountText })).toMatchObject({ status: 'added', amount });
  });

  it('commits once for each invocation id', () => {
    const phone = createPhone();
    logTap(phone);

    expect(logTap(phone)).toEqual({ status: 'repeated' });
    expect(readPayments(phone)).toHaveLength(1);
  });

  it('creates its payee with a lower-case id', () => {
    const phone = createPhone();

    logTap(phone, { invocationId: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F' });

    expect(readPayments(phone)[0].payeeId).toMatch(/^[0-9a-f-]{36}$/);
  });

  it('prefers the pinned category to a rule’s', () => {
    const phone = createPhone();
    insertRule(phone.budget, { actions: [createSetAction('category', insertCategory(phone.budget))] });
    const categoryId = insertCategory(phone.budget, { name: 'Fuel' });

    logTap(phone, { categoryId });

    expect(readPayments(phone)).toMatchObject([{ categoryId }]);
  });

  it('prefers the given account to the card’s', () => {
    const phone = createPhone();
    const accountId = insertAccount(phone.budget, { name: 'Cash' });

    logTap(phone, { accountId });

    expect(readPayments(phone)).toMatchObject([{ accountId }]);
  });

  it.each([
    [{ amountText: '' }, 'amountMissing'],
    [{ amountText: '0' }, 'amountMissing'],
    [{ amountText: '€12.00' }, 'amountMissing'],
    [{ card: 'Travel Card' }, 'accountMissing'],
    [{ accountId: 'deleted' }, 'accountMissing'],
    [{ categoryId: 'deleted' }, 'categoryDeleted'],
  ])('queues %j with the rejection %s', (fields, rejection) => {
    const phone = createPhone();

    expect(logTap(phone, fields)).toMatchObject({ status: 'queued', rejection });
    expect(readPendingImports(phone)).toMatchObject([{ rejection }]);
  });

  it('keeps two taps of the same amount apart', () => {
    const phone = createPhone();
    logTap(phone);

    expect(logTap(phone, { invocationId: '2' }).status).toBe('added');
  });

  it('keeps the other phone’s tap of the same amount apart', () => {
    const phone = createPhone();
    const otherPhone = { budget: createTestBudget() };
    logTap(phone);
    mergeBudgets(phone.budget, otherPhone.budget);

    expect(logTap(otherPhone, { invocationId: '2' }).status).toBe('added');
  });

  it.each([
    ['Fuel Stop 22', 'matched'],
    ['Corner Market', 'added'],
  ])('after a manual entry of the same amount for %s returns %s', (name, expectedStatus) => {
    const phone = createPhone();
    insertTransaction(phone.budget, { amount: -4000, payeeId: insertPayee(phone.budget, { name }) });

    expect(logTap(phone).status).toBe(expectedStatus);
  });

  it('does not match a split whose lines have another payee', () => {
    const phone = createPhone();
    const line = { amount: -2000, payeeId: insertPayee(phone.budget) };
    insertTransaction(phone.budget, { amount: -4000, children: [line, line] });

    expect(logTap(phone).status).toBe('added');
  });

  it('does not match a transfer', () => {
    const phone = createPhone();
    insertTransfer(phone.budget, { amount: 4000, fromAccountId: phone.accountId });

    expect(logTap(phone).status).toBe('added');
  });

  it('does not match yesterday’s purchase', () => {
    const phone = createPhone();
    insertTransaction(phone.budget, { amount: -4000, date: '2027-01-14' });

    expect(logTap(phone).status).toBe('added');
  });

  it('is not matched by a bank record from before the tap', async () => {
    const phone = createPhone({ isAutomatic: true });
    logTap(phone);

    await importBankRecords(phone, { date: '2027-01-12' });

    expect(readPayments(phone)).toHaveLength(2);
  });
});

describe('importBankMessage', () => {
  it('queues the payment for the card’s account', () => {
    const phone = createPhone();

    importMessage(phone);

    expect(readPendingImports(phone)).toMatchObject([{ amount: -4000, newPayeeName: 'FUELSTOP 22', rejection: null }]);
  });

  it('imports once for each invocation id', () => {
    const phone = createPhone();
    importMessage(phone);

    expect(importMessage(phone)).toEqual({ status: 'repeated' });
  });

  it('ignores a one-time code', () => {
    expect(importMessage(createPhone(), { text: 'Your OTP for $40.00 is 120934' })).toEqual({ status: 'ignored' });
  });

  it('keeps a foreign amount as text', () => {
    const phone = createPhone();

    importMessage(phone, { text: 'You spent €12.50 at MUSEO with card ending 4410.' });

    expect(readPendingImports(phone)).toMatchObject([{ amount: null, record: { amountText: '12.50 EUR' } }]);
  });

  it('takes the date in the text', () => {
    const phone = createPhone();

    importMessage(phone, { text: 'You spent $40.00 at FUEL STOP on Jan 13, 2027 with card ending 4410.' });

    expect(readPendingImports(phone)).toMatchObject([{ record: { date: '2027-01-13' } }]);
  });

  it('asks for a direction that the text leaves open', () => {
    expect(importMessage(createPhone(), { text: 'Transfer of $40.00 on account ending 4410.' })).toMatchObject({
      rejection: 'directionMissing',
    });
  });

  it('is saved with the amount, the direction and the date that the review sets', () => {
    const phone = createPhone();
    importMessage(phone);

    runOnPendingImport(phone, approvePendingImport, { magnitude: 4100, direction: 'inflow', date: '2027-01-10' });

    expect(readPayments(phone)).toMatchObject([{ amount: 4100, date: '2027-01-10' }]);
  });

  it('does not match a tap at another merchant', () => {
    const phone = createPhone();
    logTap(phone, { merchant: 'Corner Market' });

    expect(importMessage(phone).status).toBe('queued');
  });

  it('matches a transfer that the user entered', () => {
    const phone = createPhone();
    insertTransfer(phone.budget, { amount: 4000, fromAccountId: phone.accountId });

    expect(importMessage(phone, { text: 'You sent $40.00 to LOTUS SAVER from account ending 4410.' }).status).toBe(
      'matched',
    );
  });

  it('matches its transaction once the card is mapped', () => {
    const phone = createPhone();
    logTap(phone);
    importMessage(phone, { text: 'You spent $40.00 at FUEL STOP with card ending 9001.' });

    mapCard(phone, 'message', '9001');

    expect(readPendingImports(phone)).toEqual([]);
  });
});

describe('a full card number', () => {
  it.each([
    ['a message', importMessage, { text: 'Card 4000 1234 5678 9010 was charged $5.00 at SHOP 4000123456789010.' }],
    ['a tap', logTap, { card: '4000-1234-5678-9010', merchant: '4000123456789010', notes: '4000 1234 5678 9010' }],
  ])('in %s is never stored', (_name, importPayment, fields) => {
    const phone = createPhone();

    importPayment(phone, fields);

    const storedText = JSON.stringify([
      phone.budget.database.selectRows('SELECT * FROM client_imports'),
      listMessages(phone.budget),
    ]);
    expect(storedText).toContain('9010');
    expect(storedText).not.toMatch(/1234.?5678/);
  });
});

describe.each([false, true])('one purchase from three sources, with automatic approval %s', (isAutomatic) => {
  const SOURCES = {
    tap: logTap,
    message: importMessage,
    bank: (phone) => importBankRecords(phone, { date: '2027-01-16' }),
  };

  it.each([
    ['tap', 'message', 'bank'],
    ['tap', 'bank', 'message'],
    ['message', 'tap', 'bank'],
    ['message', 'bank', 'tap'],
    ['bank', 'tap', 'message'],
    ['bank', 'message', 'tap'],
  ])('is one transaction in the order %s, %s, %s', async (first, second, third) => {
    const phone = createPhone({ isAutomatic });

    await SOURCES[first](phone);
    await SOURCES[second](phone);
    await SOURCES[third](phone);

    expect(readPayments(phone)).toMatchObject([{ amount: -4000, importedId: 'T1', isCleared: true }]);
    expect(readPendingImports(phone)).toEqual([]);
  });
});
