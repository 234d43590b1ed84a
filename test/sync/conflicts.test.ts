import { calculateAccountsTotal, listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { getMonthNoteId } from '../../src/core/domain/budget/budget-notes';
import { getNote } from '../../src/core/domain/preferences/notes';
import { advanceSchedules } from '../../src/core/domain/schedules/advance-schedules';
import { scanBrokenRows } from '../../src/core/sync/conflicts/scan-broken-rows';
import { readAccount, readCategoryMonth } from '../support/builders';
import { insertConflictRows, listViolations, repairAllRows } from '../support/conflict-builders';
import { createUndoneEdit, EDITS } from '../support/conflict-edits';
import { insertNotes, openSyncClient } from '../support/open-sync-client';
import { insertSchedule, listPostedTransactions } from '../support/schedule-builders';
import { createDelayFault, createUploadFault, FAULTS, startFaultProxy, SYNC_PATH } from '../support/start-fault-proxy';
import { listMessages } from '../support/test-budget';
import { openInOfficialEngine, setUpTestServer, uploadBudget } from '../support/test-server';
import { writeRow } from '../support/transaction-builders';

const readFoodAmount = (budget, { foodId, month }) => readCategoryMonth(budget, foodId, month).budgeted;

describe('two moves from one category on two clients', () => {
  const server = setUpTestServer();
  let proxy, first, second, ids;

  beforeEach(async () => {
    const remoteBudget = await uploadBudget(server);
    proxy = await startFaultProxy(server);
    first = await openSyncClient(server, remoteBudget);
    ids = insertConflictRows(first.budget);
    await first.runSync();
    second = await openSyncClient(proxy, remoteBudget);
    EDITS.moveToFun(first.budget, ids);
  });

  async function syncAndReadFoodAmounts() {
    await second.runSync();
    await first.runSync();
    return [first, second].map(({ budget }) => readFoodAmount(budget, ids));
  }

  it.each(['cutBeforeServer', 'cutAfterServer', 'shortenBody'])(
    'apply once each after an upload with %s',
    async (name) => {
      EDITS.moveToRent(second.budget, ids);
      await first.runSync();
      proxy.injectFault(SYNC_PATH, createUploadFault(FAULTS[name]));
      await second.runSync();
      proxy.clearFault();

      expect(await syncAndReadFoodAmounts()).toEqual([5000, 5000]);
    },
  );

  it('apply once each when a third move builds on an upload whose response was lost', async () => {
    EDITS.moveToRent(second.budget, ids);
    proxy.injectFault(SYNC_PATH, createUploadFault(FAULTS.cutAfterServer));
    await second.runSync();
    proxy.clearFault();
    await first.runSync();
    EDITS.moveToFun(first.budget, ids);
    await first.runSync();

    expect(await syncAndReadFoodAmounts()).toEqual([2000, 2000]);
  });

  it('both apply when one is stored between the other’s download and upload', async () => {
    EDITS.moveToRent(second.budget, ids);
    proxy.injectFault(SYNC_PATH, createUploadFault(createDelayFault(first.runSync), 1));

    expect(await syncAndReadFoodAmounts()).toEqual([5000, 5000]);
  });

  it('both apply when that upload is also behind the cursor', async () => {
    insertNotes(second.budget, 1);
    await second.runSync();
    EDITS.moveToRent(second.budget, ids);
    proxy.injectFault(SYNC_PATH, createUploadFault(createDelayFault(first.runSync), 1));

    expect(await syncAndReadFoodAmounts()).toEqual([5000, 5000]);
  });

  it('cause no further message once they are merged', async () => {
    EDITS.moveToRent(second.budget, ids);
    await Promise.all([first.runSync(), second.runSync()]);
    await syncAndReadFoodAmounts();
    const messages = listMessages(first.budget);

    await syncAndReadFoodAmounts();

    expect(listMessages(first.budget)).toEqual(messages);
  });
});

const updateOfficialPurchase = (getFields) => (engine, ids) =>
  engine.callHandler('transactions-batch-update', { updated: [{ id: ids.purchaseId, ...getFields(ids) }] });

/** Each calls the handler that the official screen calls. */
const OFFICIAL_EDITS = {
  makeTransfer: updateOfficialPurchase(({ savingsPayeeId }) => ({ payee: savingsPayeeId })),
  setCategory: updateOfficialPurchase(({ foodId }) => ({ category: foodId })),
  setAmount: updateOfficialPurchase(() => ({ amount: -6000 })),
  deletePurchase: (engine, { purchaseId }) =>
    engine.callHandler('transactions-batch-update', { deleted: [{ id: purchaseId }] }),
  splitPurchase(engine, { purchaseId, checkingId, date, foodId, funId }) {
    const line = { is_child: true, parent_id: purchaseId, account: checkingId, date, cleared: false };
    return engine.callHandler('transactions-batch-update', {
      updated: [{ id: purchaseId, is_parent: true }],
      added: [
        { ...line, id: crypto.randomUUID(), amount: -3000, category: foodId },
        { ...line, id: crypto.randomUUID(), amount: -2000, category: funId },
      ],
    });
  },
  moveToRent: (engine, { month, foodId, rentId }) =>
    engine.callHandler('budget/transfer-category', {
      month,
      amount: 2000,
      from: foodId,
      to: rentId,
      currencyCode: 'USD',
    }),
  closeSavings: (engine, { savingsId, checkingId }) => engine.api.closeAccount(savingsId, checkingId),
  postBill: (engine, { scheduleId }) => engine.callHandler('schedule/post-transaction', { id: scheduleId }),
};

const CLIENT_EDITS = {
  ...EDITS,
  makeAndUndoTransfer: createUndoneEdit(EDITS.makeTransfer),
  postAutomatically(budget, { scheduleId }) {
    writeRow(budget, 'schedules', scheduleId, { posts_transaction: 1 });
    return advanceSchedules(budget);
  },
};

const readBalances = (budget, { checkingId, savingsId }) =>
  [checkingId, savingsId].map((id) => readAccount(budget, id).leafBalance);
const readTotal = ({ database }) => calculateAccountsTotal(listAccounts(database));
const readFoodSpending = (budget, { foodId, month }) => readCategoryMonth(budget, foodId, month).spent;
const countNoteLines = ({ database }, { month }) => getNote(database, getMonthNoteId(month)).split('\n').length;
const readPostings = (budget, { scheduleId }) =>
  listPostedTransactions(budget, scheduleId).map(({ amount, isReconciled }) => [amount, isReconciled]);

const readMoneyTables = (source) =>
  Promise.all(['transactions', 'zero_budgets'].map((table) => source.selectRows(`SELECT * FROM ${table} ORDER BY id`)));

const SYNC_ORDERS = {
  async 'before the client, which merges'(client, uploadOfficialEdit) {
    await uploadOfficialEdit();
    await client.runSync();
  },
  async 'after the client, whose user repairs'(client, uploadOfficialEdit) {
    await scanBrokenRows(client.budget.database);
    await client.runSync();
    await uploadOfficialEdit();
    await client.runSync();
    await repairAllRows(client.budget);
    await client.runSync();
  },
};

describe.each(Object.keys(SYNC_ORDERS))('the official engine uploads %s', (order) => {
  const server = setUpTestServer();

  it.each([
    ['makeTransfer', 'deletePurchase', readBalances, [100000, 5000]],
    ['deletePurchase', 'makeTransfer', readTotal, 105000],
    ['makeTransfer', 'setCategory', (budget, ids) => readTotal(budget) - readFoodSpending(budget, ids), 105000],
    ['makeTransfer', 'setAmount', readBalances, [94000, 11000]],
    ['setAmount', 'makeTransfer', readBalances, [94000, 11000]],
    ['makeAndUndoTransfer', 'makeTransfer', readBalances, [95000, 10000]],
    ['makeTransfer', 'makeTransfer', readBalances, [95000, 10000]],
    ['setAmount', 'splitPurchase', readBalances, [94000, 5000]],
    ['setDate', 'splitPurchase', readFoodSpending, 0],
    ['setAccount', 'splitPurchase', readBalances, [100000, 0]],
    ['splitPurchase', 'splitPurchase', readFoodSpending, -3000],
    ['moveToFun', 'moveToRent', readFoodAmount, 5000],
    ['writeMonthNote', 'moveToRent', countNoteLines, 2],
    ['closeSavings', 'closeSavings', readTotal, 100000],
    ['transferToSavings', 'closeSavings', readTotal, 100000],
    ['postAndReconcileBill', 'postBill', readPostings, [[-7350, true]]],
    ['postAutomatically', 'postBill', readPostings, [[-5000, false]]],
  ])('%s on the client and %s in the engine', async (clientEditName, officialEditName, readValue, expectedValue) => {
    const remoteBudget = await uploadBudget(server);
    const client = await openSyncClient(server, remoteBudget);
    const { budget } = client;
    const ids = { ...insertConflictRows(budget), scheduleId: insertSchedule(budget) };
    await client.runSync();
    const engine = await openInOfficialEngine(server, remoteBudget);
    await CLIENT_EDITS[clientEditName](budget, ids);

    await SYNC_ORDERS[order](client, () => OFFICIAL_EDITS[officialEditName](engine, ids).then(() => engine.api.sync()));
    await engine.api.sync();

    expect(readValue(budget, ids)).toEqual(expectedValue);
    expect(listViolations(budget)).toEqual([]);
    expect(await readMoneyTables(engine)).toEqual(await readMoneyTables(budget.database));
  });
});
