import { readAccount, readCategoryMonth } from '../../../../test/support/builders';
import {
  createPaymentInvocation,
  startTestClient,
  TEST_LOCAL_BUDGET,
} from '../../../../test/support/start-test-client';
import { HIDE_BALANCES } from '../../storage/settings/display-settings';
import { describeRemovalLoss } from '../lifecycle/describe-unsent-change-loss';
import { ERROR_LOG } from '../logging/error-log';
import { ACTIVE_BUDGET_DIRECTORY, LOCAL_BUDGETS } from '../local-budgets/local-budgets';
import { processInvocations } from './process-invocations';
import { listQueuedCaptures } from './queued-captures';
import { removeLocalBudget } from '../lifecycle/remove-local-budget';
import { createRuntime } from '../runtime';

const PAYMENT_NOTIFICATION = { title: 'Corner Bakehouse', text: '$5.75 with Visa •••• 3308' };

let client;

beforeEach(async () => {
  jest.useFakeTimers();
  client = await startTestClient();
});

const dispatchPayment = (params, fields) =>
  client.invocationQueue.dispatchInvocation({ ...createPaymentInvocation(client, params), id: 'first', ...fields });
const dispatchInvocation = (name, params) => dispatchPayment({}, { name, params });
const readBalance = () => readAccount(client.budget, client.accountId).balance;
const readResult = () => client.invocationQueue.resultsByInvocationId.get('first');
const listDates = () => client.budget.database.selectRows('SELECT date FROM client_live_transactions');

describe('Log Transaction', () => {
  it('charges the pinned category', async () => {
    await dispatchPayment();

    expect(readCategoryMonth(client.budget, client.categoryId).spent).toBe(-640);
  });

  it('reads an amount with a decimal comma and a currency symbol', async () => {
    await dispatchPayment({ amount: '6,40 €' });

    expect(readBalance()).toBe(-640);
  });

  it('confirms the payment with the new balance of its category', async () => {
    await dispatchPayment();

    expect(client.listNotifications()).toMatchObject([{ title: 'Harbour Deli −6.40', body: 'Dining balance: 77.60' }]);
  });

  it('hides the amounts of the confirmation when balances are hidden', async () => {
    client.runtime.settings.setValue(HIDE_BALANCES, true);

    await dispatchPayment();

    expect(client.listNotifications()).toMatchObject([{ title: 'Harbour Deli •••', body: 'Dining balance: •••' }]);
  });

  it('reports the overspending that the payment causes', async () => {
    await dispatchPayment({ amount: '96' });

    expect(client.listNotifications().at(-1)).toMatchObject({ title: 'Dining is overspent' });
  });

  it('updates the widgets before the intent ends', async () => {
    await dispatchPayment();

    expect(client.widgetHost.contents.CategoryBalances.rows[0].amountText).toBe('77.60');
  });

  it('removes the invocation from the queue', async () => {
    await dispatchPayment();

    expect(await client.invocationQueue.listInvocations()).toEqual([]);
  });

  it('writes once when the invocation could not be removed', async () => {
    jest.spyOn(client.invocationQueue, 'removeInvocation').mockRejectedValueOnce(new Error('The queue is unavailable'));
    await dispatchPayment();

    await processInvocations(client.runtime);

    expect(readBalance()).toBe(-640);
  });

  it('records the failure to remove an invocation', async () => {
    jest.spyOn(client.invocationQueue, 'removeInvocation').mockRejectedValueOnce(new Error('The queue is unavailable'));

    await dispatchPayment();

    expect(client.runtime.diagnostics.getValue(ERROR_LOG)).toMatchObject([{ source: 'Shortcuts' }]);
  });

  it('writes once when two runs overlap', async () => {
    await Promise.all([dispatchPayment(), processInvocations(client.runtime)]);

    expect(readBalance()).toBe(-640);
  });

  it('writes two equal payments with different invocation ids', async () => {
    await dispatchPayment();
    await dispatchPayment({}, { id: 'second' });

    expect(readBalance()).toBe(-1280);
  });

  it('dates a payment that waited in the queue by its capture time', async () => {
    await dispatchPayment({}, { createdAt: new Date('2027-01-12T23:30').getTime() });

    expect(listDates()).toEqual([{ date: 20270112 }]);
  });

  it('prefers the date that the shortcut passes', async () => {
    await dispatchPayment({ dateTime: new Date('2027-01-03T00:30').toISOString() });

    expect(listDates()).toEqual([{ date: 20270103 }]);
  });

  it('writes no transaction for an empty amount', async () => {
    await dispatchPayment({ amount: '' });

    expect(listDates()).toEqual([]);
  });

  it('asks for an empty amount in a notification that opens the pending import', async () => {
    await dispatchPayment({ amount: '' });

    const { id: importId } = client.budget.database.selectRow('SELECT id FROM client_imports');
    const path = `/edit-pending-import?importId=${encodeURIComponent(importId)}`;
    expect(client.listNotifications()).toMatchObject([
      { title: 'Harbour Deli', body: 'Enter the amount to add it.', path },
    ]);
  });

  it('keeps the intent running while the upload runs', async () => {
    client.runSync.mockImplementation((signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)));

    void dispatchPayment();
    await jest.advanceTimersByTimeAsync(11_000);

    expect(readResult()).toBeUndefined();
  });

  it('ends the intent when the upload exceeds its timeout', async () => {
    client.runSync.mockImplementation((signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)));

    void dispatchPayment();
    await jest.advanceTimersByTimeAsync(13_000);

    expect(readResult()).toBe('');
  });

  it('writes the payment in the next run after a database error', async () => {
    jest.spyOn(client.budget.database, 'runTransaction').mockImplementationOnce(() => {
      throw new Error('SQLITE_BUSY');
    });
    await dispatchPayment();

    await processInvocations(client.runtime);

    expect(readBalance()).toBe(-640);
  });

  it('writes a payment that was made without an open budget when the budget opens', async () => {
    client.runtime.state.setState({ session: null });
    await dispatchPayment();

    client.runtime.state.setState({ session: client.session });
    await jest.advanceTimersByTimeAsync(0);

    expect(readBalance()).toBe(-640);
  });

  it('defers a payment for another budget on this client', async () => {
    const otherBudget = { ...TEST_LOCAL_BUDGET, fileId: 'other-file', name: 'Business' };
    client.runtime.settings.setValue(LOCAL_BUDGETS, [TEST_LOCAL_BUDGET, otherBudget]);

    await dispatchPayment({ accountEntityId: `other-file/${client.accountId}` });

    expect(client.listNotifications()).toMatchObject([{ body: 'It will be added when you open “Business”.' }]);
  });

  it('asks for an account when the shortcut names a budget that is not on this client', async () => {
    await dispatchPayment({ accountEntityId: `removed-file/${client.accountId}` });

    expect(client.listNotifications()).toMatchObject([{ body: 'Choose an account to add it.' }]);
  });
});

describe('a payment for a closed budget', () => {
  const BUSINESS_BUDGET = { ...TEST_LOCAL_BUDGET, fileId: 'other-file', name: 'Business', directory: 'budgets/other' };

  const dispatchBusinessPayment = (id = 'first') => dispatchPayment({ accountEntityId: 'other-file/checking' }, { id });
  const countImports = () => client.budget.database.selectRows('SELECT id FROM client_imports').length;

  beforeEach(() => client.runtime.settings.setValue(LOCAL_BUDGETS, [TEST_LOCAL_BUDGET, BUSINESS_BUDGET]));

  it('leaves the invocation queue, which drops its oldest item on iOS', async () => {
    await dispatchBusinessPayment();

    expect(await client.invocationQueue.listInvocations()).toEqual([]);
  });

  it('is kept among 101 such payments, across a restart', async () => {
    await Promise.all(Array.from({ length: 101 }, (_, index) => dispatchBusinessPayment(`payment-${index}`)));

    expect(await listQueuedCaptures(createRuntime(client.runtime.services))).toHaveLength(101);
  });

  it('stays in the invocation queue when the disk is full', async () => {
    jest.spyOn(client.keyValueStore, 'setItem').mockImplementation(() => {
      throw new Error('database or disk is full');
    });

    await dispatchBusinessPayment();

    expect(await client.invocationQueue.listInvocations()).toHaveLength(1);
  });

  it('is named before that budget is removed', async () => {
    await dispatchBusinessPayment();

    expect(await describeRemovalLoss(client.runtime, BUSINESS_BUDGET)).toContain('1 payment waiting to be imported');
  });

  it('does not reach the open budget after that budget is removed', async () => {
    await dispatchBusinessPayment();
    await removeLocalBudget(client.runtime, BUSINESS_BUDGET);

    await processInvocations(client.runtime);

    expect(countImports()).toBe(0);
    expect(await listQueuedCaptures(client.runtime)).toEqual([]);
  });

  it('waits for the last used budget when it names none', async () => {
    client.runtime.settings.setValue(ACTIVE_BUDGET_DIRECTORY, BUSINESS_BUDGET.directory);
    client.runtime.state.setState({ session: null });
    await dispatchInvocation('importNotification', PAYMENT_NOTIFICATION);

    client.runtime.state.setState({ session: client.session });
    await processInvocations(client.runtime);

    expect(countImports()).toBe(0);
  });
});

describe('a captured message', () => {
  it('becomes a pending import', async () => {
    await dispatchInvocation('importNotification', PAYMENT_NOTIFICATION);

    expect(client.listNotifications()).toMatchObject([
      { title: 'Corner Bakehouse −5.75', body: 'Choose an account to add it.' },
    ]);
  });

  it('is dropped silently when it is a notification without a payment', async () => {
    await dispatchInvocation('importNotification', { title: 'Example Bank', text: 'Your statement is ready.' });

    expect(client.listNotifications()).toEqual([]);
  });

  it('is reported when a shortcut passed it and it has no payment', async () => {
    await dispatchInvocation('importBankMessage', { text: 'Your statement is ready.' });

    expect(client.listNotifications()).toMatchObject([{ title: 'No payment found in the message' }]);
  });
});

describe('a balance request', () => {
  it('returns the balance of a category', async () => {
    await dispatchInvocation('getCategoryBalance', { entityId: `test-file/${client.categoryId}` });

    expect(readResult()).toBe('84.00');
  });

  it('returns the balance of an account while offline', async () => {
    await dispatchPayment({}, { id: 'payment' });
    client.runSync.mockRejectedValue(new Error('The network is unreachable'));

    await dispatchInvocation('getAccountBalance', { entityId: `test-file/${client.accountId}` });

    expect(readResult()).toBe('−6.40');
  });

  it('returns dots when balances are hidden', async () => {
    client.runtime.settings.setValue(HIDE_BALANCES, true);

    await dispatchInvocation('getCategoryBalance', { entityId: `test-file/${client.categoryId}` });

    expect(readResult()).toBe('•••');
  });

  it('returns no balance for an entity of another budget', async () => {
    await dispatchInvocation('getCategoryBalance', { entityId: `other-file/${client.categoryId}` });

    expect(readResult()).toBe('');
  });
});
